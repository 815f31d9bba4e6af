import type { StoreApi } from 'zustand/vanilla';

import type { SavedWordsState } from './state';
import type { WordRepository } from './wordRepository';

/** One deletion at a time is pending. Screens use `useDeleteWord`, which offers Undo. */
export type WordDeletion = {
  /**
   * Hide the word without changing its record, and commit the deletion that was pending.
   * Resolves to false if the word is already hidden or deleted.
   */
  beginDeletion(id: string): Promise<boolean>;
  undoDeletion(): Promise<void>;
  /** Write the pending deletion's tombstone. If that fails, the word is shown again. */
  commitDeletion(): Promise<void>;
};

export function createWordDeletion(
  state: StoreApi<SavedWordsState>,
  repository: WordRepository,
): WordDeletion {
  async function writeTombstone(): Promise<void> {
    const id = state.getState().pendingDeletionId;
    if (!id) return;
    try {
      await repository.writeLocalChanges([{ id, word: null, imagePath: null, isDirty: true }]);
    } finally {
      repository.setPendingDeletion(null);
    }
  }

  return {
    beginDeletion: (id) =>
      repository.runExclusive(async () => {
        if (!state.getState().index.getWord(id)) return false;
        await writeTombstone();
        repository.setPendingDeletion(id);
        return true;
      }),
    undoDeletion: () => repository.runExclusive(() => repository.setPendingDeletion(null)),
    async commitDeletion() {
      if (state.getState().pendingDeletionId) await repository.runExclusive(writeTombstone);
    },
  };
}
