import { getSearchKey } from '../../../../apps/mobile/src/text/termKeys';
import type { ConceptWord } from '../../../samples/concepts';
import type { Language } from '../../../samples/types';

// Matched against search keys, so Turkish ı and ü appear as i and u.
const NOUN_SUFFIXES: Record<Language, RegExp> = {
  en: /^(e?s)?$/,
  fr: /^[sx]?$/,
  es: /^(e?s)?$/,
  de: /^(e?[nrs]?|ern)$/,
  sv: /^(e?[nt]|[aeo]r(na)?)?$/,
  tr: /^(l[ae]r)?([iu]?[mn]|s[iu])?([yn]?[aeiu]|n?[dt][ae]n?|y?l[ae]|n?[iu]n)?$/,
};
const TURKISH_SOFT_CONSONANTS: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

function listStems({ term, example, answer }: ConceptWord, lang: Language): string[] {
  const stems = [term, example.wordForm, answer.wordForm];
  if (lang === 'sv') stems.push(term.replace(/[ae]$/, ''));
  if (lang === 'tr')
    stems.push(term.replace(/[kpt]$/, (last) => TURKISH_SOFT_CONSONANTS[last] ?? last));
  return stems.map(getSearchKey);
}

/** Return whether `word` is a regular inflection of `conceptWord`, ignoring case and accents. */
export function isInflection(word: string, conceptWord: ConceptWord, lang: Language): boolean {
  const key = getSearchKey(word);
  return listStems(conceptWord, lang).some(
    (stem) => key.startsWith(stem) && NOUN_SUFFIXES[lang].test(key.slice(stem.length)),
  );
}
