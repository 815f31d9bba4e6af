import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SavedWord } from './types';
import { createWordIndex, type WordIndex } from './wordIndex';

export type SavedWordsState = {
  status: 'loading' | 'ready' | 'failed';
  loadError: unknown;
  /** Newest first, without the word of `pendingDeletionId`. */
  words: readonly SavedWord[];
  index: WordIndex;
  /** The deleted word that Undo can still bring back. */
  pendingDeletionId: string | null;
  /** Increases with each stored change that the server has to receive. */
  localRevision: number;
  /** Dirty records, the rejected ones included. */
  pendingChangeCount: number;
  rejectedWordIds: readonly string[];
  consecutiveSyncFailureCount: number;
  /** True while the server may hold words that this device has never pulled. */
  isRestoring: boolean;
};

export function createSavedWordsState(): StoreApi<SavedWordsState> {
  return createStore<SavedWordsState>(() => ({
    status: 'loading',
    loadError: null,
    ...createWordIndex().takeSnapshot(),
    pendingDeletionId: null,
    localRevision: 0,
    pendingChangeCount: 0,
    rejectedWordIds: [],
    consecutiveSyncFailureCount: 0,
    isRestoring: false,
  }));
}
