import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WordEntry } from '../api/types';
import type { WordSelection } from '../routes';
import { buildStorageKey } from '../storage/keys';
import { buildCacheKey, type CacheRecord, type DeferredLookup } from '../stores/lookups';
import { buildProfile, buildWordEntry, PROFILE_SCOPE } from './factories';

export const MENU_ITEM = 'Joue de bœuf mijotée';

/** By default `mijotée`, tapped in `MENU_ITEM`. */
export function buildSelection(overrides: Partial<WordSelection> = {}): WordSelection {
  return {
    term: 'mijotée',
    lang: 'fr',
    sourceType: 'scan',
    context: { text: MENU_ITEM, startIndex: 13 },
    ...overrides,
  };
}

export function buildTypedSelection(term: string): WordSelection {
  return { term, lang: 'fr', sourceType: 'lookup' };
}

export function buildCacheRecord(
  selection = buildSelection(),
  entry: Partial<WordEntry> = {},
): CacheRecord {
  return {
    key: buildCacheKey(selection, buildProfile()),
    payload: buildWordEntry({ term: selection.term, ...entry }),
    fetchedAt: '2027-01-05T09:00:00.000Z',
    selection,
    isRecent: true,
  };
}

async function readStoredList<Item>(name: string): Promise<Item[]> {
  return JSON.parse((await AsyncStorage.getItem(buildStorageKey(PROFILE_SCOPE, name))) ?? '[]');
}

export function readCacheRecords() {
  return readStoredList<CacheRecord>('wordCache');
}

export function readDeferredLookups() {
  return readStoredList<DeferredLookup>('deferredLookups');
}
