import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { syncWords } from '../../api/words';
import type { Files } from '../../ports';
import type { ProfileScope } from '../../storage/keys';
import { createSavedWordsStore, type SavedWordsStore } from './createSavedWordsStore';

// Two stores for one profile would overwrite each other's records.
const openStores = new Map<string, { scope: ProfileScope; store: SavedWordsStore }>();

export function findOpenStore(profileId: string): SavedWordsStore | undefined {
  return openStores.get(profileId)?.store;
}

/** Start loading the words. A failure reaches the screens as the status `failed`. */
export function loadSavedWords(store: SavedWordsStore): void {
  store.getLoadedIndex().catch(() => undefined);
}

/** Return the profile's store. The first call creates it and starts loading its words. */
export function openSavedWordsStore(scope: ProfileScope, files: Files): SavedWordsStore {
  const openStore = findOpenStore(scope.profileId);
  if (openStore) return openStore;
  const store = createSavedWordsStore({
    scope,
    storage: AsyncStorage,
    sendSyncRequest: (request) => syncWords(scope.profileId, request),
    deleteFile: (path) => files.delete(path),
    createId: randomUUID,
  });
  openStores.set(scope.profileId, { scope, store });
  loadSavedWords(store);
  return store;
}

/** Close the stores of the account or profile `ownerId` or, without it, every store. */
export async function closeSavedWordsStores(ownerId?: string): Promise<void> {
  const entries = [...openStores.values()].filter(
    ({ scope }) => !ownerId || ownerId === scope.accountId || ownerId === scope.profileId,
  );
  entries.forEach(({ scope }) => openStores.delete(scope.profileId));
  await Promise.all(entries.map(({ store }) => store.close()));
}
