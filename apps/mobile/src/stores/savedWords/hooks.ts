import { focusManager } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { usePorts } from '../../ports';
import { useProfileScope } from '../activeProfile';
import type { SavedWordsStore } from './createSavedWordsStore';
import { openSavedWordsStore } from './registry';
import { countReviews, getEndOfDay, type ReviewCounts } from './reviewSchedule';
import type { SavedWordsState } from './state';
import type { SavedWord } from './types';
import type { WordIndex } from './wordIndex';

const DAY_CHECK_INTERVAL_MS = 60_000;

/** Return the active profile's store, whose identity is stable. */
export function useSavedWordsStore(): SavedWordsStore {
  const scope = useProfileScope();
  const { files } = usePorts();
  return useMemo(() => openSavedWordsStore(scope, files), [scope, files]);
}

export function useSavedWordsState<Value>(select: (state: SavedWordsState) => Value): Value {
  return useStore(useSavedWordsStore().state, select);
}

export function useSavedWordsStatus(): SavedWordsState['status'] {
  return useSavedWordsState((state) => state.status);
}

/** Newest first; empty until the words have loaded. */
export function useSavedWords(): readonly SavedWord[] {
  return useSavedWordsState((state) => state.words);
}

export function useSavedWord(id: string | undefined): SavedWord | undefined {
  return useSavedWordsState((state) => (id === undefined ? undefined : state.index.getWord(id)));
}

/** The result has a new identity after every change, so it can be a memo's dependency. */
export function useWordIndex(): WordIndex {
  return useSavedWordsState((state) => state.index);
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, DAY_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribeFromFocus();
  };
}

/** The counts follow the words, midnight and the time zone. */
export function useReviewCounts(): ReviewCounts {
  const words = useSavedWords();
  const endOfDay = useSyncExternalStore(subscribeToClock, () => getEndOfDay(new Date()));
  return useMemo(() => countReviews(words, endOfDay), [words, endOfDay]);
}
