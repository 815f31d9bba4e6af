import * as Haptics from 'expo-haptics';
import { useRef, useState } from 'react';

import { showErrorSnackbar } from '../../../components';
import { useActiveProfile } from '../../../stores/activeProfile';
import {
  scheduleReview,
  useSavedWordsStore,
  type Review,
  type ReviewAnswer,
  type SavedWord,
} from '../../../stores/savedWords';
import { listAnsweredWords, type ReviewSession } from '../reviewSession';
import { selectReviewWords } from '../selectReviewWords';

type ReviewSessionControls = {
  session: ReviewSession;
  /** Resolves to false, and stays on the word, if the answer could not be stored. */
  submitAnswer: (answer: ReviewAnswer) => Promise<boolean>;
  undoAnswer: () => Promise<void>;
  startNextSession: () => void;
  repeatMissedWords: () => void;
};

function playAnswerFeedback(answer: ReviewAnswer): Promise<void> {
  return answer === 'knewIt'
    ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}

export function useReviewSession(initialWords: readonly SavedWord[]): ReviewSessionControls {
  const store = useSavedWordsStore();
  const isScheduled = !useActiveProfile().isReadOnly;
  const [session, setSession] = useState<ReviewSession>({
    words: initialWords,
    answers: [],
    isScheduled,
  });
  const isWriting = useRef(false);
  const { words, answers } = session;

  /** The session moves on only after the write, and ignores other input until then. */
  async function storeReview(id: string, review: Review, nextAnswers: ReviewAnswer[]) {
    if (isWriting.current) return false;
    isWriting.current = true;
    try {
      if (session.isScheduled) await store.updateWord(id, review);
      setSession({ ...session, answers: nextAnswers });
      return true;
    } catch (error) {
      showErrorSnackbar(error);
      return false;
    } finally {
      isWriting.current = false;
    }
  }

  return {
    session,

    async submitAnswer(answer) {
      const word = words[answers.length];
      if (!word) return false;
      void playAnswerFeedback(answer);
      const review = scheduleReview(word.reviewState, answer, new Date());
      return storeReview(word.id, review, [...answers, answer]);
    },

    async undoAnswer() {
      const word = words[answers.length - 1];
      if (!word) return;
      const { id, reviewState, nextReviewAt } = word;
      await storeReview(id, { reviewState, nextReviewAt }, answers.slice(0, -1));
    },

    startNextSession() {
      const nextWords = selectReviewWords(store.state.getState().words, new Date());
      setSession({ words: nextWords, answers: [], isScheduled });
    },

    repeatMissedWords() {
      setSession({ words: listAnsweredWords(session, 'again'), answers: [], isScheduled: false });
    },
  };
}
