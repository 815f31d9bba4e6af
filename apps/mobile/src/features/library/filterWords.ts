import type { ReviewState, SavedWord, SourceType } from '../../stores/savedWords/types';
import { getSearchKey } from '../../text/termKeys';
import type { Language } from '../../text/types';

export type WordFilters = { reviewState?: ReviewState; sourceType?: SourceType; lang?: Language };

export function filterWords(
  words: readonly SavedWord[],
  query: string,
  { reviewState, sourceType, lang }: WordFilters,
): readonly SavedWord[] {
  const queryKey = getSearchKey(query.trim());
  if (!queryKey && !reviewState && !sourceType && !lang) return words;
  return words.filter(
    (word) =>
      (!reviewState || word.reviewState === reviewState) &&
      (!sourceType || word.sourceType === sourceType) &&
      (!lang || word.lang === lang) &&
      word.searchKey.includes(queryKey),
  );
}
