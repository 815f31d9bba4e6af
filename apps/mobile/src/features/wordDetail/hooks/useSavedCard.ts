import { useWordIndex, type SavedWord } from '../../../stores/savedWords';
import type { DisplayedWord } from '../displayedWord';

type SavedCard = {
  /** The saved word with the entry's language, lemma and part of speech. */
  card: SavedWord | undefined;
  /** True when `card` has another explanation than the displayed one. */
  isOtherMeaning: boolean;
};

export function useSavedCard({ entry, savedWordId }: DisplayedWord): SavedCard {
  const cards = useWordIndex().findByEntry(entry);
  const exactCard =
    cards.find(({ id }) => id === savedWordId) ??
    cards.find(({ explanation }) => explanation === entry.explanation);
  return { card: exactCard ?? cards[0], isOtherMeaning: !exactCard && cards.length > 0 };
}
