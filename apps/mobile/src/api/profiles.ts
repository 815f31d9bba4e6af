import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import { getSession, useAccountId } from '../stores/session';
import { hasErrorCode } from './ApiError';
import { apiClient } from './client';
import { queryClient, queryPersister, setPersistedQueryData } from './queryClient';
import type { Profile, ProfileRequest } from './types';

export function getProfilesKey(accountId: string): QueryKey {
  return [accountId, 'profiles'];
}

async function fetchProfiles(): Promise<Profile[]> {
  const response = await apiClient.get<Profile[]>('/profiles');
  return response.data;
}

export function useProfiles(): UseQueryResult<Profile[]> {
  return useQuery({
    queryKey: getProfilesKey(useAccountId()),
    queryFn: fetchProfiles,
    persister: queryPersister.persisterFn,
  });
}

export function invalidateProfiles(accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getProfilesKey(accountId) });
}

export async function createProfile(request: ProfileRequest): Promise<Profile> {
  const { accountId } = getSession();
  const { data: profile } = await apiClient.post<Profile>('/profiles', request);
  await setPersistedQueryData<Profile[]>(getProfilesKey(accountId), (profiles = []) => [
    ...profiles.filter(({ id }) => id !== profile.id),
    profile,
  ]);
  return profile;
}

export async function updateProfile(profileId: string, request: ProfileRequest): Promise<Profile> {
  const { accountId } = getSession();
  const { data: profile } = await apiClient.patch<Profile>(`/profiles/${profileId}`, request);
  await setPersistedQueryData<Profile[]>(getProfilesKey(accountId), (profiles) =>
    profiles?.map((other) => (other.id === profileId ? profile : other)),
  );
  return profile;
}

export async function deleteProfile(profileId: string): Promise<void> {
  const { accountId } = getSession();
  await apiClient.delete(`/profiles/${profileId}`).catch((error: unknown) => {
    if (!hasErrorCode(error, 'profile_deleted')) throw error;
  });
  await setPersistedQueryData<Profile[]>(getProfilesKey(accountId), (profiles) =>
    profiles?.filter(({ id }) => id !== profileId),
  );
  // Deleting a profile can make a read-only one writable.
  void invalidateProfiles(accountId);
}
