import { buildStorageKey, type ProfileScope } from '../../storage/keys';
import { StorageError } from '../../storage/StorageError';
import { parseRecord } from './parseRecord';
import type { KeyValueStorage, WordRecord } from './types';

/** Records handled between two storage calls; one batch must fit in a frame on Hermes. */
const BATCH_SIZE = 50;
const CURSOR_NAME = 'wordCursor';

export type WordStorage = {
  /** Pass each readable record to `onRecord`, and return the ids of the corrupt ones. */
  readRecords(onRecord: (record: WordRecord) => void): Promise<string[]>;
  /** Store one batch. A tombstone that is no longer dirty removes its key. */
  writeRecords(records: WordRecord[]): Promise<void>;
  readCursor(): Promise<number | null>;
  writeCursor(cursor: number): Promise<void>;
};

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, batchIndex) =>
    items.slice(batchIndex * BATCH_SIZE, (batchIndex + 1) * BATCH_SIZE),
  );
}

export function getRecordKey(scope: ProfileScope, wordId: string): string {
  return buildStorageKey(scope, `word:${wordId}`);
}

export function isSyncedTombstone(record: WordRecord): boolean {
  return record.word === null && !record.isDirty;
}

/** Return the ids of the account's profiles that have synced on this device. */
export async function listStoredProfileIds(
  storage: KeyValueStorage,
  accountId: string,
): Promise<string[]> {
  const prefix = `${buildStorageKey({}, accountId)}:`;
  const suffix = `:${CURSOR_NAME}`;
  return (await storage.getAllKeys())
    .filter((key) => key.endsWith(suffix) && key.startsWith(prefix))
    .map((key) => key.slice(prefix.length, -suffix.length));
}

/** Every method rejects with StorageError. */
export function createWordStorage(storage: KeyValueStorage, scope: ProfileScope): WordStorage {
  const recordPrefix = getRecordKey(scope, '');
  const cursorKey = buildStorageKey(scope, CURSOR_NAME);

  function throwStorageError(cause: unknown): never {
    throw new StorageError(buildStorageKey(scope, 'word*'), cause);
  }

  return {
    async readRecords(onRecord) {
      const keys = await storage.getAllKeys().catch(throwStorageError);
      const corruptIds: string[] = [];
      for (const batch of splitIntoBatches(keys.filter((key) => key.startsWith(recordPrefix)))) {
        for (const [key, json] of await storage.multiGet(batch).catch(throwStorageError)) {
          const id = key.slice(recordPrefix.length);
          const record = parseRecord(id, json ?? '');
          if (record) onRecord(record);
          else corruptIds.push(id);
        }
      }
      return corruptIds;
    },

    async writeRecords(records) {
      const removedKeys = records.filter(isSyncedTombstone).map(({ id }) => recordPrefix + id);
      const entries = records
        .filter((record) => !isSyncedTombstone(record))
        .map((record): [string, string] => [recordPrefix + record.id, JSON.stringify(record)]);
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys).catch(throwStorageError);
      if (entries.length > 0) await storage.multiSet(entries).catch(throwStorageError);
    },

    async readCursor() {
      const [entry] = await storage.multiGet([cursorKey]).catch(throwStorageError);
      const text = entry?.[1] ?? '';
      return /^\d+$/.test(text) ? Number(text) : null;
    },

    writeCursor: (cursor) =>
      storage.multiSet([[cursorKey, String(cursor)]]).catch(throwStorageError),
  };
}
