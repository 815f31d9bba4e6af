// Nothing imported from here may import React Native: tests and benchmarks run it in plain Node.
import type { StoreApi } from 'zustand/vanilla';

import type { SyncedWord, SyncRequest, SyncResponse } from '../../api/types';
import type { ProfileScope } from '../../storage/keys';
import { createSavedWordsState, type SavedWordsState } from './state';
import type { KeyValueStorage, NewWord, SavedWord, WordUpdate } from './types';
import { createWordDeletion, type WordDeletion } from './wordDeletion';
import { createSavedWord, getTermKey, type WordIndex } from './wordIndex';
import { createWordRepository } from './wordRepository';
import { createWordStorage } from './wordStorage';
import { createWordSync, type WordSync } from './wordSync';

export type SavedWordsDependencies = {
  scope: ProfileScope;
  storage: KeyValueStorage;
  sendSyncRequest: (request: SyncRequest) => Promise<SyncResponse>;
  deleteFile: (path: string) => Promise<void>;
  createId: () => string;
};

/** Each method waits for the words to load, and rejects with StorageError if storage fails. */
export type SavedWordsStore = WordDeletion &
  WordSync & {
    state: StoreApi<SavedWordsState>;
    getLoadedIndex(): Promise<WordIndex>;
    /** Save a word, or return the one with the same language, lemma and part of speech. */
    saveWord(newWord: NewWord): Promise<SavedWord>;
    /** Like `saveWord`, but only a word with the same explanation counts as a duplicate. */
    saveAnotherMeaning(newWord: NewWord): Promise<SavedWord>;
    /** Save the words whose term is not yet saved in their language, and return those. */
    saveNewTerms(newWords: NewWord[]): Promise<SavedWord[]>;
    /** Does nothing for a deleted word. A new `imageId` deletes the previous image's file. */
    updateWord(id: string, update: WordUpdate): Promise<void>;
    /** Resolve once nothing more will be written. A pending deletion is undone. */
    close(): Promise<void>;
  };

function createSyncedWord(newWord: NewWord, now: Date): SyncedWord {
  return {
    ...newWord.entry,
    context: newWord.context ?? null,
    sourceType: newWord.sourceType,
    sceneId: newWord.sceneId ?? null,
    sceneBox: newWord.sceneBox ?? null,
    imageId: null,
    reviewState: 'new',
    nextReviewAt: now.toISOString(),
    createdAt: now.toISOString(),
  };
}

export function createSavedWordsStore(dependencies: SavedWordsDependencies): SavedWordsStore {
  const { scope, sendSyncRequest, deleteFile, createId } = dependencies;
  const state = createSavedWordsState();
  const storage = createWordStorage(dependencies.storage, scope);
  const repository = createWordRepository({ state, storage, deleteFile });
  const deletion = createWordDeletion(state, repository);

  async function insertWords(newWords: NewWord[]): Promise<SavedWord[]> {
    const now = new Date();
    const records = newWords.map((newWord) => ({
      id: createId(),
      word: createSyncedWord(newWord, now),
      imagePath: null,
      isDirty: true,
    }));
    await repository.writeLocalChanges(records);
    return records.map(({ id, word }) => createSavedWord(id, word, null));
  }

  /** The duplicate check and the write share the lock, so a double tap saves once. */
  async function runSave<Result>(save: (index: WordIndex) => Promise<Result>): Promise<Result> {
    // Otherwise Undo could restore a duplicate of the word being saved.
    await deletion.commitDeletion();
    return repository.runExclusive(() => save(state.getState().index));
  }

  function saveUnlessDuplicate(
    newWord: NewWord,
    isDuplicate: (word: SavedWord) => boolean,
  ): Promise<SavedWord> {
    return runSave(async (index) => {
      const duplicate = index.findByEntry(newWord.entry).find(isDuplicate);
      return duplicate ?? ((await insertWords([newWord]))[0] as SavedWord);
    });
  }

  return {
    state,
    ...deletion,
    ...createWordSync({ state, repository, sendSyncRequest }),

    getLoadedIndex: () => repository.runExclusive(() => state.getState().index),

    saveWord: (newWord) => saveUnlessDuplicate(newWord, () => true),

    saveAnotherMeaning: (newWord) =>
      saveUnlessDuplicate(newWord, (word) => word.explanation === newWord.entry.explanation),

    saveNewTerms: (newWords) =>
      runSave((index) => {
        const termKeys = newWords.map(({ entry }) => getTermKey(entry.lang, entry.term));
        return insertWords(
          newWords.filter(
            ({ entry }, listIndex) =>
              termKeys.indexOf(getTermKey(entry.lang, entry.term)) === listIndex &&
              index.findByTerm(entry.lang, entry.term).length === 0 &&
              index.findByEntry(entry).length === 0,
          ),
        );
      }),

    updateWord: (id, { imagePath, ...syncedFields }) =>
      repository.runExclusive(async () => {
        const record = repository.getRecord(id);
        if (!record?.word) return;
        const hasSyncedFields = Object.keys(syncedFields).length > 0;
        const word = hasSyncedFields ? { ...record.word, ...syncedFields } : record.word;
        const currentImagePath = word.imageId === record.word.imageId ? record.imagePath : null;
        await repository.writeLocalChanges([
          {
            id,
            word,
            imagePath: imagePath === undefined ? currentImagePath : imagePath,
            isDirty: record.isDirty || hasSyncedFields,
          },
        ]);
      }),

    async close() {
      if (state.getState().pendingDeletionId) await deletion.undoDeletion();
      await repository.close();
    },
  };
}
