import { buildNewWord, buildSyncResponse, createTestStore } from '../../testing/savedWordsStore';

async function createStoreWithDeletedWord() {
  const testStore = createTestStore();
  await testStore.store.saveWord(buildNewWord('raie'));
  await testStore.store.updateWord('word-1', { imageId: 'image-1', imagePath: 'images/1.jpg' });
  await testStore.store.sync();
  await testStore.store.beginDeletion('word-1');
  return testStore;
}

test('hides the word at once', async () => {
  const { listLemmas } = await createStoreWithDeletedWord();

  expect(await listLemmas()).toEqual([]);
});

test('a commit after Undo keeps the word', async () => {
  const { store, listLemmas } = await createStoreWithDeletedWord();

  await store.undoDeletion();
  await store.commitDeletion();

  expect(await listLemmas()).toEqual(['raie']);
});

test('sends nothing while Undo is offered', async () => {
  const { store, sendSyncRequest } = await createStoreWithDeletedWord();

  await store.sync();

  expect(sendSyncRequest).toHaveBeenLastCalledWith({ cursor: 1, changes: [] });
});

test('sends a tombstone once the deletion is committed', async () => {
  const { store, sendSyncRequest } = await createStoreWithDeletedWord();

  await store.commitDeletion();
  await store.sync();

  expect(sendSyncRequest.mock.lastCall[0].changes).toEqual([{ id: 'word-1', word: null }]);
});

test('deletes the image file with the word', async () => {
  const { store, deleteFile } = await createStoreWithDeletedWord();

  await store.commitDeletion();

  expect(deleteFile.mock.calls).toEqual([['images/1.jpg']]);
});

test('a second deletion ends the first one’s Undo', async () => {
  const { store, listLemmas } = createTestStore();
  await store.saveNewTerms([buildNewWord('raie'), buildNewWord('tasse')]);

  await store.beginDeletion('word-1');
  await store.beginDeletion('word-2');
  await store.undoDeletion();

  expect(await listLemmas()).toEqual(['tasse']);
});

test('Undo makes no duplicate of a word that was saved again', async () => {
  const { store, listLemmas } = await createStoreWithDeletedWord();

  await store.saveWord(buildNewWord('raie'));
  await store.undoDeletion();

  expect(await listLemmas()).toEqual(['raie']);
});

test('Undo does not revive a word that another device deleted', async () => {
  const { store, sendSyncRequest, listLemmas } = await createStoreWithDeletedWord();
  sendSyncRequest.mockResolvedValue(buildSyncResponse({ changes: [{ id: 'word-1', word: null }] }));

  await store.sync();
  await store.undoDeletion();

  expect(await listLemmas()).toEqual([]);
});

test('shows the word again when the tombstone cannot be stored', async () => {
  const { store, storage, listLemmas } = await createStoreWithDeletedWord();
  jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

  await expect(store.commitDeletion()).rejects.toThrow('Storage');

  expect(await listLemmas()).toEqual(['raie']);
});
