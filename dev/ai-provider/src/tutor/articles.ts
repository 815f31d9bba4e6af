import type { ConceptWord } from '../../../samples/concepts';
import type { Language } from '../../../samples/types';

type Gender = NonNullable<ConceptWord['gender']>;

/** By gender: an article that the gender never takes, and the one that replaces it. */
const REPLACEMENTS: Partial<Record<Language, Partial<Record<Gender, Record<string, string>>>>> = {
  fr: {
    masculine: { la: 'le', une: 'un', ma: 'mon', ta: 'ton', cette: 'ce' },
    feminine: { le: 'la', un: 'une', mon: 'ma', ton: 'ta', ce: 'cette' },
  },
  es: {
    masculine: { la: 'el', una: 'un', esta: 'este', otra: 'otro' },
    feminine: { el: 'la', un: 'una', este: 'esta', otro: 'otra' },
  },
  de: {
    masculine: { die: 'der', das: 'der', eine: 'ein', meine: 'mein' },
    feminine: { das: 'die', den: 'die', dem: 'der', ein: 'eine', einen: 'eine', mein: 'meine' },
    neuter: { der: 'das', die: 'das', den: 'das', eine: 'ein', einen: 'ein', meine: 'mein' },
  },
  sv: {
    common: { ett: 'en', mitt: 'min', ditt: 'din' },
    neuter: { en: 'ett', min: 'mitt', din: 'ditt' },
  },
};
const FRENCH_BEFORE_VOWEL: Record<string, string> = { le: 'l’', la: 'l’', ma: 'mon', ta: 'ton' };
const GERMAN_ACCUSATIVES: Record<string, string> = { der: 'den', ein: 'einen', mein: 'meinen' };

function getOwnValue(record: Record<string, string> | undefined, key: string): string | undefined {
  return record && Object.hasOwn(record, key) ? record[key] : undefined;
}

/**
 * Return the article that should replace the lowercase `article` before `noun`, and why.
 * `precedingWord` stands before the article; it tells a German subject from an object.
 */
export function findArticleReplacement(
  article: string,
  noun: ConceptWord,
  lang: Language,
  precedingWord: string | undefined,
): { article: string; reason: 'gender' | 'initialSound' } | undefined {
  if (lang === 'en' && article === 'an') return { article: 'a', reason: 'initialSound' };
  if (noun.article === 'l’' && !['un', 'une'].includes(article)) {
    const elidedArticle = getOwnValue(FRENCH_BEFORE_VOWEL, article);
    return elidedArticle ? { article: elidedArticle, reason: 'initialSound' } : undefined;
  }
  // These German nouns do not change in the plural, which takes "die" and "meine".
  if (lang === 'de' && /e[lnr]$/.test(noun.term) && ['die', 'meine'].includes(article))
    return undefined;

  const replacement = noun.gender && getOwnValue(REPLACEMENTS[lang]?.[noun.gender], article);
  if (!replacement) return undefined;
  const isGermanObject = lang === 'de' && precedingWord !== undefined && precedingWord !== 'ist';
  const accusative =
    isGermanObject && noun.gender === 'masculine' ? GERMAN_ACCUSATIVES[replacement] : undefined;
  return { article: accusative ?? replacement, reason: 'gender' };
}
