import { useWordIndex, type SavedWord } from '../../../stores/savedWords';
import type { DisplayedWord } from '../displayedWord';

type SavedMatch = {
  /** The saved word with the entry's language, lemma and part of speech. */
  savedWord: SavedWord | undefined;
  /** True when `savedWord` has another explanation than the displayed one. */
  isOtherMeaning: boolean;
};

export function useSavedMatch({ entry, savedWordId }: DisplayedWord): SavedMatch {
  const savedWords = useWordIndex().findByEntry(entry);
  const exactMatch =
    savedWords.find(({ id }) => id === savedWordId) ??
    savedWords.find(({ explanation }) => explanation === entry.explanation);
  return {
    savedWord: exactMatch ?? savedWords[0],
    isOtherMeaning: !exactMatch && savedWords.length > 0,
  };
}
