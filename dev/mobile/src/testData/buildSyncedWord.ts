import type { SyncedWord, WordEntry } from '../../../../apps/mobile/src/api/types';

/** Completes `word` as a new word that was saved just now and is due. */
export function buildSyncedWord(word: WordEntry & Partial<SyncedWord>): SyncedWord {
  const now = new Date().toISOString();
  return {
    context: null,
    sourceType: 'lookup',
    sceneId: null,
    sceneBox: null,
    imageId: null,
    reviewState: 'new',
    nextReviewAt: now,
    createdAt: now,
    ...word,
  };
}
