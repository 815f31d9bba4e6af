import type { WordSelection } from '../../routes';
import type { SavedWord, WordIndex } from '../savedWords';
import { findRecord, type Audience, type CacheRecord } from './cacheRecords';

/** An entry on the phone that answers a selection without a request. */
export type LocalMatch =
  | { type: 'saved'; word: SavedWord }
  | { type: 'cached'; record: CacheRecord }
  | { type: 'savedInOtherContext'; word: SavedWord };

export type LocalSources = { wordIndex: WordIndex; records: CacheRecord[]; audience: Audience };

/** An entry written for the selection's own sentence comes before one saved from another. */
export function findLocalMatch(
  selection: WordSelection,
  { wordIndex, records, audience }: LocalSources,
): LocalMatch | undefined {
  const savedWords = wordIndex.findByTerm(selection.lang, selection.term);
  const sameContextWord = savedWords.find((word) =>
    selection.context
      ? word.context === selection.context.text
      : word.context === null && [word.term, word.lemma].includes(selection.term),
  );
  if (sameContextWord) return { type: 'saved', word: sameContextWord };

  const record = findRecord(records, selection, audience);
  if (record) return { type: 'cached', record };

  return savedWords[0] && { type: 'savedInOtherContext', word: savedWords[0] };
}
