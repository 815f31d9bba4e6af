import type { WordEntry } from '../../api/types';

type Gender = NonNullable<WordEntry['gender']>;

const GENDERS_BY_ARTICLE: Partial<Record<string, Gender>> = {
  der: 'masculine',
  die: 'feminine',
  das: 'neuter',
  le: 'masculine',
  el: 'masculine',
  la: 'feminine',
  en: 'common',
  ett: 'neuter',
};

/** Return the gender when the article does not show it: `l’étagère`, `el agua`. */
export function getHiddenGender(entry: Pick<WordEntry, 'article' | 'gender'>): Gender | null {
  return GENDERS_BY_ARTICLE[entry.article ?? ''] === entry.gender ? null : entry.gender;
}
