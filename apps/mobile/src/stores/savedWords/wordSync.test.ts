import { PROFILE_SCOPE } from '../../testing/factories';
import {
  buildNewWord,
  buildSyncResponse,
  buildWordChange,
  createTestStore,
} from '../../testing/savedWordsStore';
import { getRecordKey } from './wordStorage';

function listSentIds(sendSyncRequest) {
  return sendSyncRequest.mock.calls.map(([request]) => request.changes.map(({ id }) => id));
}

describe('pushing', () => {
  test('with nothing to do, makes one request and writes nothing', async () => {
    const { store, storage, sendSyncRequest } = createTestStore();
    await store.saveWord(buildNewWord('raie'));
    await store.sync();
    sendSyncRequest.mockClear();
    const multiSet = jest.spyOn(storage, 'multiSet');

    await store.sync();

    expect(sendSyncRequest.mock.calls).toEqual([[{ cursor: 1, changes: [] }]]);
    expect(multiSet).not.toHaveBeenCalled();
  });

  test('sends at most 200 changes a request', async () => {
    const { store, sendSyncRequest } = createTestStore();
    await store.saveNewTerms(Array.from({ length: 201 }, (_, index) => buildNewWord(`w${index}`)));

    await store.sync();

    expect(listSentIds(sendSyncRequest).map((ids) => ids.length)).toEqual([200, 1]);
  });

  test('repeats a change whose response was lost', async () => {
    const { store, sendSyncRequest } = createTestStore();
    await store.saveWord(buildNewWord('raie'));
    sendSyncRequest.mockRejectedValueOnce(new Error('timeout'));

    await expect(store.sync()).rejects.toThrow('timeout');
    await store.sync();

    expect(listSentIds(sendSyncRequest)).toEqual([['word-1'], ['word-1']]);
  });

  test('keeps and sends an answer given while a request was in flight', async () => {
    const { store, sendSyncRequest } = createTestStore();
    await store.saveWord(buildNewWord('raie'));
    sendSyncRequest.mockImplementationOnce(async ({ changes }) => {
      await store.updateWord('word-1', { reviewState: 'learning' });
      return buildSyncResponse({ changes });
    });

    await store.sync();

    expect(sendSyncRequest.mock.lastCall[0].changes).toMatchObject([
      { word: { reviewState: 'learning' } },
    ]);
  });

  test('sends nothing for a read-only profile', async () => {
    const { store, sendSyncRequest } = createTestStore();
    await store.saveWord(buildNewWord('raie'));

    await store.sync({ isReadOnly: true });

    expect(listSentIds(sendSyncRequest)).toEqual([[]]);
  });

  test('uploads every word again when the server has been reset', async () => {
    const { store, sendSyncRequest } = createTestStore();
    await store.saveWord(buildNewWord('raie'));
    await store.sync();
    sendSyncRequest.mockResolvedValueOnce(buildSyncResponse({ cursor: 0, isReset: true }));

    await store.sync();

    expect(listSentIds(sendSyncRequest)).toEqual([['word-1'], [], ['word-1']]);
  });
});

describe('a rejected change', () => {
  async function createStoreWithRejectedChange() {
    const testStore = createTestStore();
    const { store, sendSyncRequest } = testStore;
    await store.saveNewTerms([buildNewWord('raie'), buildNewWord('tasse')]);
    sendSyncRequest.mockResolvedValueOnce(buildSyncResponse({ rejected: [{ id: 'word-1' }] }));
    await store.sync();
    sendSyncRequest.mockClear();
    return testStore;
  }

  test('is the only change left pending', async () => {
    const { store } = await createStoreWithRejectedChange();

    expect(store.state.getState()).toMatchObject({
      pendingChangeCount: 1,
      rejectedWordIds: ['word-1'],
    });
  });

  test('does not block later changes', async () => {
    const { store, sendSyncRequest } = await createStoreWithRejectedChange();
    await store.saveWord(buildNewWord('bocal'));

    await store.sync();

    expect(listSentIds(sendSyncRequest)).toEqual([['word-3']]);
  });

  test('is sent again on request', async () => {
    const { store } = await createStoreWithRejectedChange();

    await store.sync({ shouldRetryRejected: true });

    expect(store.state.getState()).toMatchObject({ pendingChangeCount: 0, rejectedWordIds: [] });
  });
});

describe('pulling', () => {
  test('follows every page and lists the newest word first', async () => {
    const { store, sendSyncRequest, listLemmas } = createTestStore();
    const older = buildWordChange('raie', { createdAt: '2025-01-01T10:00:00+02:00' });
    const newer = buildWordChange('tasse', { createdAt: '2025-01-01T09:00:00Z' });
    sendSyncRequest
      .mockResolvedValueOnce(buildSyncResponse({ changes: [older], hasMore: true }))
      .mockResolvedValueOnce(buildSyncResponse({ changes: [newer], cursor: 2 }));

    await store.sync();

    expect(await listLemmas()).toEqual(['tasse', 'raie']);
  });

  test('keeps the cursor when the page cannot be stored', async () => {
    const { store, storage, sendSyncRequest } = createTestStore();
    sendSyncRequest.mockResolvedValue(buildSyncResponse({ changes: [buildWordChange('raie')] }));
    jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk is full'));

    await expect(store.sync()).rejects.toThrow('Storage');
    await store.sync();

    expect(sendSyncRequest.mock.lastCall[0].cursor).toBe(0);
  });
});

describe.each([
  ['truncated JSON', '{"id":"word-1","word":{"te'],
  ['a missing field', '{"id":"word-1","word":{"term":"raie"}}'],
  ['a value that is no record', 'null'],
])('a record with %s', (_, json) => {
  async function restartWithCorruptRecord() {
    const { store, values } = createTestStore();
    await store.saveNewTerms([buildNewWord('raie'), buildNewWord('tasse')]);
    await store.sync();
    values.set(getRecordKey(PROFILE_SCOPE, 'word-1'), json);
    return createTestStore(values);
  }

  test('costs no other word', async () => {
    const { listLemmas } = await restartWithCorruptRecord();

    expect(await listLemmas()).toEqual(['tasse']);
  });

  test('is restored by a pull from the start', async () => {
    const { store, sendSyncRequest, listLemmas } = await restartWithCorruptRecord();
    const change = buildWordChange('word-1', { lemma: 'raie' });
    sendSyncRequest.mockImplementation(async ({ cursor }) =>
      buildSyncResponse({ changes: cursor === 0 ? [change] : [] }),
    );

    await store.sync();

    expect(await listLemmas()).toEqual(['tasse', 'raie']);
  });

  test('causes one full pull only, if the server lacks it', async () => {
    const { store, values } = await restartWithCorruptRecord();
    await store.sync();
    const restarted = createTestStore(values);

    await restarted.store.sync();

    expect(restarted.sendSyncRequest).toHaveBeenCalledWith({ cursor: 1, changes: [] });
  });
});
