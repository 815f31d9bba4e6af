import type { SyncedWord, SyncRequest, SyncResponse, WordEntry } from '../api/types';
import { createSavedWordsStore } from '../stores/savedWords/createSavedWordsStore';
import type { NewWord } from '../stores/savedWords/types';
import { buildSyncedWord, buildWordEntry, PROFILE_SCOPE } from './factories';
import { createMemoryStorage } from './memoryStorage';

export function buildNewWord(lemma: string, overrides: Partial<WordEntry> = {}): NewWord {
  return { entry: buildWordEntry({ term: lemma, lemma, ...overrides }), sourceType: 'lookup' };
}

export function buildWordChange(id: string, overrides: Partial<SyncedWord> = {}) {
  return { id, word: buildSyncedWord({ term: id, lemma: id, ...overrides }) };
}

export function buildSyncResponse(overrides: Partial<SyncResponse> = {}): SyncResponse {
  return { cursor: 1, hasMore: false, isReset: false, changes: [], rejected: [], ...overrides };
}

/** Create a store over `values`. A second store over the same values is a restart. */
export function createTestStore(values = new Map<string, string>()) {
  let idCount = values.size;
  const storage = createMemoryStorage(values);
  const sendSyncRequest = jest.fn(async (_request: SyncRequest) => buildSyncResponse());
  const deleteFile = jest.fn(async (_path: string) => undefined);
  const store = createSavedWordsStore({
    scope: PROFILE_SCOPE,
    storage,
    sendSyncRequest,
    deleteFile,
    createId: () => `word-${++idCount}`,
  });

  async function listLemmas() {
    await store.getLoadedIndex();
    return store.state.getState().words.map(({ lemma }) => lemma);
  }

  return { store, values, storage, sendSyncRequest, deleteFile, listLemmas };
}
