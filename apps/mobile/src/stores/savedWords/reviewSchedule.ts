import dayjs from 'dayjs';

import type { Review, ReviewState, SavedWord } from './types';

export type ReviewAnswer = 'knewIt' | 'again';

type Step = { reviewState: ReviewState; intervalDays: number };

const AGAIN_STEP: Step = { reviewState: 'learning', intervalDays: 1 };

const KNEW_IT_STEPS: Record<ReviewState, Step> = {
  new: { reviewState: 'learning', intervalDays: 1 },
  learning: { reviewState: 'known', intervalDays: 3 },
  known: { reviewState: 'known', intervalDays: 7 },
};

/**
 * `nextReviewAt` is local noon of the due day. Only its calendar day counts, and noon stays on
 * that day when the device's time zone moves by less than 12 hours.
 */
export function scheduleReview(reviewState: ReviewState, answer: ReviewAnswer, now: Date): Review {
  const step = answer === 'again' ? AGAIN_STEP : KNEW_IT_STEPS[reviewState];
  const dueDay = dayjs(now).add(step.intervalDays, 'day').startOf('day');
  return { reviewState: step.reviewState, nextReviewAt: dueDay.hour(12).toISOString() };
}

/** Return the last millisecond of the local day that contains `now`. */
export function getEndOfDay(now: Date): number {
  return dayjs(now).endOf('day').valueOf();
}

/** A word is due from the start of its local day; a new word is due at once. */
export function isDue(word: SavedWord, endOfDay: number): boolean {
  return word.nextReviewTime <= endOfDay || word.reviewState === 'new';
}

export type ReviewCounts = Record<ReviewState, number> & {
  due: number;
  /** The earliest review among the words that are not due, or null if there are none. */
  nextDueTime: number | null;
};

export function countReviews(words: readonly SavedWord[], endOfDay: number): ReviewCounts {
  const counts = { new: 0, learning: 0, known: 0, due: 0 };
  let nextDueTime = Infinity;
  for (const word of words) {
    counts[word.reviewState]++;
    if (isDue(word, endOfDay)) counts.due++;
    else if (word.nextReviewTime < nextDueTime) nextDueTime = word.nextReviewTime;
  }
  return { ...counts, nextDueTime: nextDueTime === Infinity ? null : nextDueTime };
}
