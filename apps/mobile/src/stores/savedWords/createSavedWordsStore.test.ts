import { StorageError } from '../../storage/StorageError';
import { buildWordEntry } from '../../testing/factories';
import { buildNewWord, createTestStore } from '../../testing/savedWordsStore';

describe('saveWord', () => {
  test('keeps the word across a restart', async () => {
    const { store, values } = createTestStore();

    await store.saveWord(buildNewWord('écluse'));

    expect(await createTestStore(values).listLemmas()).toEqual(['écluse']);
  });

  test('saves once on a double tap', async () => {
    const { store, listLemmas } = createTestStore();

    await Promise.all([store.saveWord(buildNewWord('raie')), store.saveWord(buildNewWord('raie'))]);

    expect(await listLemmas()).toEqual(['raie']);
  });

  test('finds the duplicate when the words have not loaded yet', async () => {
    const { store, values } = createTestStore();
    await store.saveWord(buildNewWord('raie'));

    const word = await createTestStore(values).store.saveWord(buildNewWord('raie'));

    expect(word.id).toBe('word-1');
  });

  test('treats two forms of a lemma as one word', async () => {
    const { store, listLemmas } = createTestStore();

    await store.saveWord(buildNewWord('gehen', { lang: 'de', term: 'ging' }));
    await store.saveWord(buildNewWord('gehen', { lang: 'de', term: 'geht' }));

    expect(await listLemmas()).toEqual(['gehen']);
  });

  test.each([
    ['part of speech', { partOfSpeech: 'noun' }],
    ['language', { lang: 'sv' }],
  ])('keeps apart words that differ in %s', async (_, difference) => {
    const { store, listLemmas } = createTestStore();

    await store.saveWord(buildNewWord('essen', { lang: 'de' }));
    await store.saveWord(buildNewWord('Essen', { lang: 'de', ...difference }));

    expect(await listLemmas()).toHaveLength(2);
  });

  test('rejects and shows no word when storage is full', async () => {
    const { store, storage, listLemmas } = createTestStore();
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await expect(store.saveWord(buildNewWord('raie'))).rejects.toThrow(StorageError);
    expect(await listLemmas()).toEqual([]);
  });

  test('loads again after a failed load', async () => {
    const { store, storage, listLemmas } = createTestStore();
    jest.spyOn(storage, 'getAllKeys').mockRejectedValueOnce(new Error('database is locked'));
    await expect(store.getLoadedIndex()).rejects.toThrow(StorageError);

    await store.saveWord(buildNewWord('raie'));

    expect(await listLemmas()).toEqual(['raie']);
  });

  test('writes nothing once the store is closed', async () => {
    const { store, values } = createTestStore();
    await store.close();

    await expect(store.saveWord(buildNewWord('raie'))).rejects.toThrow('closed');
    expect(values.size).toBe(0);
  });
});

test('saveAnotherMeaning adds each explanation once', async () => {
  const { store, listLemmas } = createTestStore();
  await store.saveWord(buildNewWord('Schloss', { explanation: 'A castle.' }));

  await store.saveAnotherMeaning(buildNewWord('Schloss', { explanation: 'A lock.' }));
  await store.saveAnotherMeaning(buildNewWord('Schloss', { explanation: 'A lock.' }));

  expect(await listLemmas()).toEqual(['Schloss', 'Schloss']);
});

test('saveNewTerms skips saved and repeated terms, ignoring case', async () => {
  const { store } = createTestStore();
  await store.saveWord(buildNewWord('Lampe'));

  const words = await store.saveNewTerms(
    ['lampe', 'tasse', 'Tasse', 'bocal'].map((term) => buildNewWord(term)),
  );

  expect(words.map(({ term }) => term)).toEqual(['tasse', 'bocal']);
});

describe('updateWord', () => {
  test('writes only that word’s record', async () => {
    const { store, storage } = createTestStore();
    await store.saveNewTerms([buildNewWord('lampe'), buildNewWord('tasse')]);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await store.updateWord('word-2', { reviewState: 'known' });

    expect(multiSet.mock.calls).toEqual([
      [[[expect.stringMatching(/word-2$/), expect.any(String)]]],
    ]);
  });

  test('does not sync a change of imagePath', async () => {
    const { store } = createTestStore();
    await store.saveWord(buildNewWord('lampe'));
    await store.sync();

    await store.updateWord('word-1', { imagePath: 'images/1.jpg' });

    expect(store.state.getState().pendingChangeCount).toBe(0);
  });

  test('deletes the file of a replaced image', async () => {
    const { store, deleteFile } = createTestStore();
    await store.saveWord(buildNewWord('lampe'));
    await store.updateWord('word-1', { imageId: 'image-1', imagePath: 'images/1.jpg' });

    await store.updateWord('word-1', { imageId: 'image-2' });

    expect(deleteFile.mock.calls).toEqual([['images/1.jpg']]);
  });
});

describe('the index', () => {
  test.each([
    ['tr', 'ışık', 'ışığı', 'IŞIK', 1],
    ['tr', 'ışık', 'ışığı', 'Işığı', 1],
    ['sv', 'får', 'fåren', 'far', 0],
    ['de', 'Maße', 'Maßen', 'Masse', 0],
  ])('in %s, with %s saved as %s, finds "%s" %i times', async (lang, lemma, term, query, count) => {
    const { store } = createTestStore();
    await store.saveWord(buildNewWord(lemma, { lang, term }));

    const index = await store.getLoadedIndex();

    expect(index.findByTerm(lang, query)).toHaveLength(count);
  });

  test('does not match an entry’s lemma against a page form', async () => {
    const { store } = createTestStore();
    await store.saveWord(buildNewWord('finden', { lang: 'de', term: 'fanden' }));

    const index = await store.getLoadedIndex();

    expect(index.findByEntry(buildWordEntry({ lang: 'de', lemma: 'fanden' }))).toEqual([]);
  });
});
