import type { WordEntry } from '../api/types';

/** Return the dictionary form with a noun's article: `das Fenster`, `l’étagère`. */
export function formatHeadword({ article, lemma }: Pick<WordEntry, 'article' | 'lemma'>): string {
  if (!article) return lemma;
  return /['’]$/.test(article) ? article + lemma : `${article} ${lemma}`;
}

/** Return the translation. An entry explained in its own language has only the explanation. */
export function getShortMeaning(entry: Pick<WordEntry, 'translation' | 'explanation'>): string {
  return entry.translation || entry.explanation;
}
