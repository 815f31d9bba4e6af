export type ProfileScope = { accountId: string; profileId: string };

/** The owner of stored data: a profile, an account or, with neither id, the device. */
export type StorageScope = Partial<ProfileScope>;

/** Starts every key. A change to a stored format needs a new version and a migration. */
export const STORAGE_PREFIX = 'wordglass:v1';

export function buildStorageKey({ accountId, profileId }: StorageScope, name: string): string {
  return [STORAGE_PREFIX, accountId, profileId, name].filter(Boolean).join(':');
}
