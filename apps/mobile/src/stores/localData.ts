import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../api/queryClient';
import type { Files } from '../ports';
import { getDirectoryPath } from '../storage/filePaths';
import { evictStoredValues } from '../storage/storedValue';
import { closeSavedWordsStores } from './savedWords/registry';

/** Remove the records and queries of an account, profile or scene. Their keys contain its UUID. */
export async function eraseRecords(ownerId: string): Promise<void> {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(ownerId) });
  evictStoredValues(ownerId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(ownerId)));
}

/** Remove every record, query and file of a deleted profile or, without `profileId`, account. */
export async function eraseLocalData(
  files: Files,
  scope: { accountId: string; profileId?: string },
): Promise<void> {
  const ownerId = scope.profileId ?? scope.accountId;
  await closeSavedWordsStores(ownerId);
  await eraseRecords(ownerId);
  await files.delete(getDirectoryPath(scope));
}
