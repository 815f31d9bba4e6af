import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getCachedAccount, invalidateAccount } from '../../../api/account';
import {
  createProfile,
  deleteProfile,
  invalidateProfiles,
  updateProfile,
} from '../../../api/profiles';
import type { Profile, ProfileRequest } from '../../../api/types';
import { usePorts } from '../../../ports';
import {
  isAdult,
  openProfile,
  setActiveProfileId,
  useOptionalActiveProfile,
} from '../../../stores/activeProfile';
import { eraseLocalData } from '../../../stores/localData';
import { useParentPinStore } from '../../../stores/parentPin';
import { openPrompt } from '../../../stores/prompts';
import { useAccountId } from '../../../stores/session';

/** Resolve to false if no PIN was set. Declining AI consent does not stop the save. */
async function prepareForNonAdultProfile(): Promise<boolean> {
  const hasPin = useParentPinStore.getState().pin !== null;
  if (!hasPin && !(await openPrompt('ParentPinSetup', {}))) return false;
  if (getCachedAccount()?.hasAiConsent === false) {
    await openPrompt('AiConsent', { isPinVerified: true });
  }
  return true;
}

/** Update `profileId` or, without it, create a profile. The result is null if it was cancelled. */
export function useSaveProfile(options: {
  profileId: string | undefined;
  isFirstProfile: boolean;
}): UseMutationResult<Profile | null, Error, ProfileRequest> {
  const { profileId, isFirstProfile } = options;
  const { secureStorage } = usePorts();
  const accountId = useAccountId();
  const activeProfileId = useOptionalActiveProfile()?.id;
  return useMutation({
    mutationFn: async (request) => {
      if (!isAdult(request) && !(await prepareForNonAdultProfile())) return null;
      const profile = await (profileId
        ? updateProfile(profileId, request)
        : createProfile(request));
      // Reopening the active profile releases the parent lock if it has become adult.
      if (isFirstProfile || profile.id === activeProfileId)
        await openProfile(secureStorage, profile);
      return profile;
    },
    // The plan may have changed, or the profile was created and only the response was lost.
    onError: () => {
      void invalidateProfiles(accountId);
      void invalidateAccount(accountId);
    },
  });
}

export function useDeleteProfile(): UseMutationResult<void, Error, string> {
  const { files } = usePorts();
  const accountId = useAccountId();
  const activeProfileId = useOptionalActiveProfile()?.id;
  return useMutation({
    mutationFn: async (profileId) => {
      await deleteProfile(profileId);
      await eraseLocalData(files, { accountId, profileId });
      if (profileId === activeProfileId) await setActiveProfileId(accountId, null);
    },
  });
}
