import type { WordEntry } from '../../api/types';
import type { ProfileScope } from '../../storage/keys';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../storage/storedValue';
import { useProfileScope } from '../activeProfile';
import { insertRecord, type CacheRecord } from './cacheRecords';

const getStoredRecords = defineStoredValue<CacheRecord[]>('wordCache', []);

/** Return the active profile's records, most recently used first, or undefined while they load. */
export function useWordCache(): CacheRecord[] | undefined {
  return useStoredValue(getStoredRecords(useProfileScope()));
}

/** Store `record` as the most recent lookup. */
export function storeCacheRecord(
  scope: ProfileScope,
  record: Omit<CacheRecord, 'isRecent'>,
): Promise<void> {
  return updateStoredValue(getStoredRecords(scope), (records) =>
    insertRecord(records, { ...record, isRecent: true }),
  );
}

export function evictCachedEntry(scope: ProfileScope, entry: WordEntry): Promise<void> {
  return updateStoredValue(getStoredRecords(scope), (records) =>
    records.filter(
      ({ payload }) => payload.lemma !== entry.lemma || payload.explanation !== entry.explanation,
    ),
  );
}

export function clearRecentLookups(scope: ProfileScope): Promise<void> {
  return updateStoredValue(getStoredRecords(scope), (records) =>
    records.map((record) => ({ ...record, isRecent: false })),
  );
}
