import AsyncStorage from '@react-native-async-storage/async-storage';

import type { WordEntry } from '../api/types';
import type { WordSelection } from '../routes';
import { buildStorageKey } from '../storage/keys';
import { buildCacheKey, type CacheRecord, type DeferredLookup } from '../stores/lookups';
import { apiMock } from './apiMock';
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

/** Return the JSON bodies that the app has posted to `path`, oldest first. */
export function listPostedBodies(path: string) {
  return apiMock.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}

/** Keep posts to `path` pending. The returned function answers them with `body`. */
export function holdPostResponse(path: string, status = 200) {
  let respond!: (body: object) => void;
  const body = new Promise<object>((resolve) => (respond = resolve));
  apiMock.onPost(path).reply(async () => [status, await body]);
  return respond;
}
