import type { StoreApi } from 'zustand/vanilla';

import type { SyncRequest, SyncResponse, WordChange } from '../../api/types';
import { mergeSyncResponse } from './mergeSyncResponse';
import type { SavedWordsState } from './state';
import type { WordRepository } from './wordRepository';

/** The server's limit on the changes in one request. */
const MAX_CHANGE_COUNT = 200;

export type SyncOptions = {
  /** Only pull: the server refuses the changes of a read-only profile. */
  isReadOnly?: boolean;
  /** Also send the changes that the server has rejected. */
  shouldRetryRejected?: boolean;
};

export type WordSync = {
  /** Push and pull until nothing is left. A call during a sync joins that sync. */
  sync(options?: SyncOptions): Promise<void>;
};

type Dependencies = {
  state: StoreApi<SavedWordsState>;
  repository: WordRepository;
  sendSyncRequest: (request: SyncRequest) => Promise<SyncResponse>;
};

export function createWordSync({ state, repository, sendSyncRequest }: Dependencies): WordSync {
  // A rejected change is held back until its word changes, so it never occupies a batch.
  const rejectedWordsById = new Map<string, WordChange['word']>();
  let runningSync: Promise<void> | undefined;

  function isRejected({ id, word }: WordChange): boolean {
    return rejectedWordsById.get(id) === word;
  }

  function buildRequest(isReadOnly: boolean): SyncRequest {
    const changes = (isReadOnly ? [] : repository.listDirtyRecords())
      .filter((record) => !isRejected(record))
      .slice(0, MAX_CHANGE_COUNT)
      .map(({ id, word }) => ({ id, word }));
    return { cursor: repository.getCursor(), changes };
  }

  async function applyResponse(request: SyncRequest, response: SyncResponse): Promise<void> {
    if (response.isReset) {
      // The server went back to a backup, so it may lack anything that it had acknowledged.
      const cleanRecords = repository.listRecords().filter(({ isDirty }) => !isDirty);
      await repository.writeRecords(cleanRecords.map((record) => ({ ...record, isDirty: true })));
    }
    // The cursor is stored last: after a crash in between, the page is pulled again.
    await repository.writeRecords(
      mergeSyncResponse(repository.getRecord, request.changes, response),
    );
    await repository.writeCursor(response.cursor);
    if (!response.hasMore) await repository.finishRestore();

    const rejectedIds = new Set(response.rejected.map(({ id }) => id));
    for (const { id, word } of request.changes) {
      if (rejectedIds.has(id)) rejectedWordsById.set(id, word);
    }
    const rejectedWordIds = repository
      .listDirtyRecords()
      .filter(isRejected)
      .map(({ id }) => id);
    state.setState({ rejectedWordIds, consecutiveSyncFailureCount: 0 });
  }

  async function exchangeChanges(isReadOnly: boolean): Promise<void> {
    let request = await repository.runExclusive(() => buildRequest(isReadOnly));
    let response: SyncResponse;
    do {
      // The request runs outside the lock, so that saving never waits for the network.
      response = await sendSyncRequest(request);
      request = await repository.runExclusive(async () => {
        await applyResponse(request, response);
        return buildRequest(isReadOnly);
      });
    } while (response.hasMore || request.changes.length > 0);
  }

  async function runSync(isReadOnly: boolean): Promise<void> {
    try {
      await exchangeChanges(isReadOnly);
    } catch (error) {
      state.setState(({ consecutiveSyncFailureCount }) => ({
        consecutiveSyncFailureCount: consecutiveSyncFailureCount + 1,
      }));
      throw error;
    } finally {
      runningSync = undefined;
    }
  }

  return {
    sync({ isReadOnly = false, shouldRetryRejected = false } = {}) {
      if (shouldRetryRejected) rejectedWordsById.clear();
      runningSync ??= runSync(isReadOnly);
      return runningSync;
    },
  };
}
