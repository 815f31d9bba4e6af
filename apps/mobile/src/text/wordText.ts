import type { AgeBand, WordEntry } from '../api/types';

const AGE_BANDS_WITH_IPA: AgeBand[] = ['teen14_17', 'adult'];

const GENDERS_BY_ARTICLE: Partial<Record<string, WordEntry['gender']>> = {
  der: 'masculine',
  die: 'feminine',
  das: 'neuter',
  le: 'masculine',
  el: 'masculine',
  la: 'feminine',
  en: 'common',
  ett: 'neuter',
};

/** Return the dictionary form with a noun's article: `das Fenster`, `l’étagère`. */
export function formatHeadword({ article, lemma }: Pick<WordEntry, 'article' | 'lemma'>): string {
  if (!article) return lemma;
  return /['’]$/.test(article) ? article + lemma : `${article} ${lemma}`;
}

/** Return the translation. An entry explained in its own language has only the explanation. */
export function getShortMeaning(entry: Pick<WordEntry, 'translation' | 'explanation'>): string {
  return entry.translation || entry.explanation;
}

/** Return the gender when the article does not show it: `l’étagère`, `el agua`. */
export function getHiddenGender(entry: Pick<WordEntry, 'article' | 'gender'>): WordEntry['gender'] {
  return GENDERS_BY_ARTICLE[entry.article ?? ''] === entry.gender ? null : entry.gender;
}

/** Return the IPA between slashes, or null without one and for a reader under 14. */
export function formatIpa({ ipa }: Pick<WordEntry, 'ipa'>, ageBand: AgeBand): string | null {
  return ipa && AGE_BANDS_WITH_IPA.includes(ageBand) ? `/${ipa}/` : null;
}
