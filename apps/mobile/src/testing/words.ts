import AsyncStorage from '@react-native-async-storage/async-storage';

import type { ProfileScope } from '../storage/keys';
import type { SavedWord, WordRecord } from '../stores/savedWords/types';
import { createSavedWord } from '../stores/savedWords/wordIndex';
import { createWordStorage } from '../stores/savedWords/wordStorage';
import { buildSyncedWord, PROFILE_SCOPE } from './factories';

/** Store synced words before rendering. Their ids default to `word-1`, `word-2` and so on. */
export async function storeSavedWords(scope: ProfileScope, words: Partial<SavedWord>[]) {
  const storage = createWordStorage(AsyncStorage, scope);
  await storage.writeRecords(
    words.map(({ id, imagePath = null, ...overrides }, index) => ({
      id: id ?? `word-${index + 1}`,
      word: buildSyncedWord(overrides),
      imagePath,
      isDirty: false,
    })),
  );
  await storage.writeCursor(words.length);
}

export async function readWordRecords(scope: ProfileScope = PROFILE_SCOPE) {
  const records: WordRecord[] = [];
  await createWordStorage(AsyncStorage, scope).readRecords((record) => records.push(record));
  return records;
}

export function buildSavedWord({ id = 'word-1', ...overrides }: Partial<SavedWord> = {}) {
  return createSavedWord(id, buildSyncedWord(overrides), null);
}
