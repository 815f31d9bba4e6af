import { createContext, use, useMemo } from 'react';

import type { Profile } from '../api/types';
import type { SecureStorage } from '../ports';
import type { ProfileScope } from '../storage/keys';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../storage/storedValue';
import { releaseParentLock } from './parentPin';
import { getSession, useAccountId } from './session';

const getStoredProfileId = defineStoredValue<string | null>('activeProfileId', null);

export const ActiveProfileContext = createContext<Profile | null>(null);

/** Changing the id restarts navigation: at Home, or for null at the profile picker. */
export function setActiveProfileId(accountId: string, profileId: string | null): Promise<void> {
  return updateStoredValue(getStoredProfileId({ accountId }), () => profileId);
}

/** Make `profile` active. An adult profile releases the parent lock, so ask for the PIN first. */
export async function openProfile(storage: SecureStorage, profile: Profile): Promise<void> {
  if (isAdult(profile)) await releaseParentLock(storage);
  await setActiveProfileId(getSession().accountId, profile.id);
}

/** Return the last active profile's id, or undefined until it has been read. */
export function useActiveProfileId(): string | null | undefined {
  return useStoredValue(getStoredProfileId({ accountId: useAccountId() }));
}

/** For screens that also open before a profile has been picked. */
export function useOptionalActiveProfile(): Profile | null {
  return use(ActiveProfileContext);
}

export function useActiveProfile(): Profile {
  const profile = useOptionalActiveProfile();
  if (!profile) throw new Error('useActiveProfile was called without an active profile');
  return profile;
}

export function useProfileScope(): ProfileScope {
  const accountId = useAccountId();
  const profileId = useActiveProfile().id;
  return useMemo(() => ({ accountId, profileId }), [accountId, profileId]);
}

export function isAdult(profile: Pick<Profile, 'ageBand'>): boolean {
  return profile.ageBand === 'adult';
}
