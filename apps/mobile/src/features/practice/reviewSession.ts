import type { ReviewAnswer, SavedWord } from '../../stores/savedWords';

export type ReviewSession = {
  /** As they were when the session started, which is the state that Undo restores. */
  words: readonly SavedWord[];
  /** `answers[index]` belongs to `words[index]`. */
  answers: readonly ReviewAnswer[];
  /** False when answers leave the schedule alone: in a repeat, and for a read-only profile. */
  isScheduled: boolean;
};

export function listAnsweredWords(session: ReviewSession, answer: ReviewAnswer): SavedWord[] {
  return session.words.filter((_, index) => session.answers[index] === answer);
}

export function countNewlyKnownWords(session: ReviewSession): number {
  if (!session.isScheduled) return 0;
  return listAnsweredWords(session, 'knewIt').filter((word) => word.reviewState === 'learning')
    .length;
}
