import { getEndOfDay, isDue } from '../../stores/savedWords/reviewSchedule';
import type { ReviewState, SavedWord } from '../../stores/savedWords/types';

const MAX_WORD_COUNT = 10;
const STATE_ORDER: ReviewState[] = ['learning', 'new', 'known'];

function takeEarliest(words: readonly SavedWord[], count: number): SavedWord[] {
  // A typed array sorts natively; a comparator over 10,000 words takes longer than a frame.
  const sortedTimes = new Float64Array(words.map((word) => word.nextReviewTime)).sort();
  const latestTime = sortedTimes[count - 1] ?? Infinity;
  return words
    .filter((word) => word.nextReviewTime <= latestTime)
    .sort((left, right) => left.nextReviewTime - right.nextReviewTime)
    .slice(0, count);
}

/** Return up to 10 due words, by state and then longest overdue; with none due, the next ones. */
export function selectReviewWords(words: readonly SavedWord[], now: Date): SavedWord[] {
  const endOfDay = getEndOfDay(now);
  const dueWords = words.filter((word) => isDue(word, endOfDay));
  if (dueWords.length === 0) return takeEarliest(words, MAX_WORD_COUNT);

  const selectedWords: SavedWord[] = [];
  for (const reviewState of STATE_ORDER) {
    const remainingCount = MAX_WORD_COUNT - selectedWords.length;
    if (remainingCount === 0) break;
    const stateWords = dueWords.filter((word) => word.reviewState === reviewState);
    selectedWords.push(...takeEarliest(stateWords, remainingCount));
  }
  return selectedWords;
}
