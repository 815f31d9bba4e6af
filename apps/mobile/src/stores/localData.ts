import AsyncStorage from '@react-native-async-storage/async-storage';

import { queryClient } from '../api/queryClient';
import type { Ports } from '../ports';
import { getDirectoryPath } from '../storage/filePaths';
import { evictStoredValues } from '../storage/storedValue';
import { closeSavedWordsStores } from './savedWords/registry';

/** Remove every record, query and file of a deleted profile or, without `profileId`, account. */
export async function eraseLocalData(
  files: Ports['files'],
  scope: { accountId: string; profileId?: string },
): Promise<void> {
  // Every storage key and query key contains its owner's id, which is a UUID.
  const ownerId = scope.profileId ?? scope.accountId;
  await closeSavedWordsStores(ownerId);
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(ownerId) });
  evictStoredValues(ownerId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.includes(ownerId)));
  await files.delete(getDirectoryPath(scope));
}
