import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect } from 'react';

import { hasErrorCode } from '../../api/ApiError';
import { invalidateProfiles, useProfiles } from '../../api/profiles';
import type { Profile } from '../../api/types';
import { usePorts, type Files } from '../../ports';
import type { ProfileScope } from '../../storage/keys';
import { useActiveProfile, useActiveProfileId, useProfileScope } from '../activeProfile';
import { eraseLocalData } from '../localData';
import { useAccountId } from '../session';
import { startAutoSync } from './autoSync';
import { findOpenStore, openSavedWordsStore } from './registry';
import { listStoredProfileIds } from './wordStorage';
import type { SyncOptions } from './wordSync';

/** Resolve to false if the sync has to be repeated. The store's state records each failure. */
async function syncProfile(
  files: Files,
  scope: ProfileScope,
  options: SyncOptions,
): Promise<boolean> {
  try {
    await openSavedWordsStore(scope, files).sync(options);
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'profile_deleted', 'profile_read_only')) {
      void invalidateProfiles(scope.accountId);
    }
    if (!hasErrorCode(error, 'profile_deleted')) return false;
    await eraseLocalData(files, scope);
    return true;
  }
}

/** A stale list proves nothing, so each profile that it lacks is checked for the server's 410. */
async function eraseDeletedProfiles(
  files: Files,
  accountId: string,
  profiles: Profile[],
): Promise<void> {
  for (const profileId of await listStoredProfileIds(AsyncStorage, accountId)) {
    if (profiles.some(({ id }) => id === profileId)) continue;
    await syncProfile(files, { accountId, profileId }, { isReadOnly: true });
  }
}

/** Mount once under the signed-in navigator: syncs the active profile and any used before it. */
export function useWordSync(): void {
  const { files } = usePorts();
  const accountId = useAccountId();
  const activeProfileId = useActiveProfileId();
  const { data: profiles } = useProfiles();

  useEffect(() => {
    const stopFunctions = (profiles ?? [])
      .filter(({ id }) => id === activeProfileId || findOpenStore(id))
      .map(({ id, isReadOnly }) => {
        const scope = { accountId, profileId: id };
        const store = openSavedWordsStore(scope, files);
        return startAutoSync(store, () => syncProfile(files, scope, { isReadOnly }));
      });
    return () => stopFunctions.forEach((stop) => stop());
  }, [files, accountId, activeProfileId, profiles]);

  useEffect(() => {
    // The check is repeated at the next launch, and until then the data is unreachable.
    if (profiles) eraseDeletedProfiles(files, accountId, profiles).catch(() => undefined);
  }, [files, accountId, profiles]);
}

/** Return a function that syncs the active profile at once, rejected changes included. */
export function useSyncNow(): () => Promise<boolean> {
  const { files } = usePorts();
  const scope = useProfileScope();
  const { isReadOnly } = useActiveProfile();
  return () => syncProfile(files, scope, { isReadOnly, shouldRetryRejected: true });
}

/** For sign-out: return a function that syncs `profiles` and counts the changes still unsent. */
export function useSyncAllProfiles(): (profiles: Profile[]) => Promise<number> {
  const { files } = usePorts();
  const accountId = useAccountId();

  async function syncAndCountChanges({ id, isReadOnly }: Profile): Promise<number> {
    const scope = { accountId, profileId: id };
    const store = openSavedWordsStore(scope, files);
    await store.commitDeletion();
    await store.getLoadedIndex();
    if (store.state.getState().pendingChangeCount > 0) {
      await syncProfile(files, scope, { isReadOnly, shouldRetryRejected: true });
    }
    return findOpenStore(id)?.state.getState().pendingChangeCount ?? 0;
  }

  return async (profiles) => {
    const changeCounts = await Promise.all(profiles.map(syncAndCountChanges));
    return changeCounts.reduce((total, changeCount) => total + changeCount, 0);
  };
}
