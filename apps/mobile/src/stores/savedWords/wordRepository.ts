import type { StoreApi } from 'zustand/vanilla';

import type { SavedWordsState } from './state';
import type { WordRecord } from './types';
import { createSavedWord, createWordIndex } from './wordIndex';
import { isSyncedTombstone, splitIntoBatches, type WordStorage } from './wordStorage';

type Dependencies = {
  state: StoreApi<SavedWordsState>;
  storage: WordStorage;
  deleteFile: (path: string) => Promise<void>;
};

/** A profile's records, in storage and in memory. Call the other methods inside `runExclusive`. */
export type WordRepository = {
  /** Run `task` once the records have loaded and every earlier task has settled. */
  runExclusive<Result>(task: () => Result | Promise<Result>): Promise<Result>;
  /** Reject all later tasks, and resolve when the running one has settled. */
  close(): Promise<void>;
  getRecord(id: string): WordRecord | undefined;
  listRecords(): WordRecord[];
  listDirtyRecords(): WordRecord[];
  /** Store `records`, and only then show them. */
  writeRecords(records: WordRecord[]): Promise<void>;
  /** Like `writeRecords`, and signal that there is something to sync. */
  writeLocalChanges(records: WordRecord[]): Promise<void>;
  /** Hide the word `id` without changing its record, and show the word that was hidden before. */
  setPendingDeletion(id: string | null): void;
  getCursor(): number;
  writeCursor(cursor: number): Promise<void>;
  /** Call after a pull has reached its end: removes corrupt records that it did not replace. */
  finishRestore(): Promise<void>;
};

export function createWordRepository({ state, storage, deleteFile }: Dependencies): WordRepository {
  const recordsById = new Map<string, WordRecord>();
  const dirtyRecordsById = new Map<string, WordRecord>();
  const index = createWordIndex();
  let hiddenId: string | null = null;
  let corruptIds: string[] = [];
  let cursor: number | null = null;
  let lastTask: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  function indexRecord(id: string): void {
    const record = recordsById.get(id);
    if (!record?.word || id === hiddenId) index.removeWord(id);
    else index.setWord(createSavedWord(id, record.word, record.imagePath));
  }

  function cacheRecord(record: WordRecord): void {
    if (isSyncedTombstone(record)) recordsById.delete(record.id);
    else recordsById.set(record.id, record);
    if (record.isDirty) dirtyRecordsById.set(record.id, record);
    else dirtyRecordsById.delete(record.id);
    indexRecord(record.id);
  }

  function publishWords(otherState?: Partial<SavedWordsState>): void {
    const pendingChangeCount = dirtyRecordsById.size;
    state.setState({ ...index.takeSnapshot(), pendingChangeCount, ...otherState });
  }

  async function loadRecords(): Promise<void> {
    state.setState({ status: 'loading', loadError: null });
    try {
      corruptIds = await storage.readRecords(cacheRecord);
      // A pull from the start restores the corrupt records.
      cursor = corruptIds.length > 0 ? null : await storage.readCursor();
    } catch (error) {
      state.setState({ status: 'failed', loadError: error });
      throw error;
    }
    publishWords({ status: 'ready', isRestoring: cursor === null });
  }

  async function writeBatch(records: WordRecord[]): Promise<void> {
    const unusedImagePaths = records.flatMap(({ id, imagePath }) => {
      const previousPath = recordsById.get(id)?.imagePath;
      return previousPath && previousPath !== imagePath ? [previousPath] : [];
    });
    await storage.writeRecords(records);
    records.forEach(cacheRecord);
    publishWords();
    // The change is stored; a file that stays behind is removed with the profile's directory.
    await Promise.allSettled(unusedImagePaths.map((path) => deleteFile(path)));
  }

  async function writeRecords(records: WordRecord[]): Promise<void> {
    for (const batch of splitIntoBatches(records)) await writeBatch(batch);
  }

  return {
    runExclusive(task) {
      const result = lastTask.then(async () => {
        if (isClosed) throw new Error('The saved words store is closed');
        if (state.getState().status !== 'ready') await loadRecords();
        return task();
      });
      // The caller receives the failure through `result`.
      lastTask = result.catch(() => undefined);
      return result;
    },

    async close() {
      isClosed = true;
      await lastTask;
    },

    getRecord: (id) => recordsById.get(id),
    listRecords: () => [...recordsById.values()],
    listDirtyRecords: () => [...dirtyRecordsById.values()],

    writeRecords,

    async writeLocalChanges(records) {
      await writeRecords(records);
      if (records.some(({ isDirty }) => isDirty)) {
        state.setState(({ localRevision }) => ({ localRevision: localRevision + 1 }));
      }
    },

    setPendingDeletion(id) {
      const previousId = hiddenId;
      hiddenId = id;
      if (previousId) indexRecord(previousId);
      if (hiddenId) indexRecord(hiddenId);
      publishWords({ pendingDeletionId: id });
    },

    getCursor: () => cursor ?? 0,

    async writeCursor(nextCursor) {
      if (nextCursor !== cursor) await storage.writeCursor(nextCursor);
      cursor = nextCursor;
    },

    async finishRestore() {
      const lostIds = corruptIds.filter((id) => !recordsById.has(id));
      await storage.writeRecords(
        lostIds.map((id) => ({ id, word: null, imagePath: null, isDirty: false })),
      );
      corruptIds = [];
      state.setState({ isRestoring: false });
    },
  };
}
