import { randomUUID } from 'node:crypto';

import type { SyncRequest, SyncResponse } from '../../apps/mobile/src/api/types';
import {
  createSavedWordsStore,
  type SavedWordsStore,
} from '../../apps/mobile/src/stores/savedWords/createSavedWordsStore';
import { createMemoryStorage } from '../../apps/mobile/src/testing/memoryStorage';
import type { TestAccount } from './accounts';

export const SYNC_OUTCOMES = ['delivered', 'requestLost', 'responseLost', 'cursorLost'] as const;
type SyncOutcome = (typeof SYNC_OUTCOMES)[number];

class SimulatedFailure extends Error {}

/** The app's saved words store for an account's first profile, syncing with the real server. */
export class SimulatedPhone {
  store: SavedWordsStore;
  private readonly storedValues = new Map<string, string>();
  private outcome: SyncOutcome = 'delivered';
  private runWhileInFlight?: () => Promise<void>;

  constructor(private readonly account: TestAccount) {
    this.store = this.createStore();
  }

  /** Drops everything that is not in storage. */
  restart() {
    this.store = this.createStore();
  }

  async listWords() {
    await this.store.getLoadedIndex();
    return this.store.state.getState().words;
  }

  /** `runWhileInFlight` runs after the server has answered and before the store sees the answer. */
  async sync(outcome: SyncOutcome = 'delivered', runWhileInFlight?: () => Promise<void>) {
    this.outcome = outcome;
    this.runWhileInFlight = runWhileInFlight;
    await this.store.sync().catch((error: Error) => {
      if (!((error.cause ?? error) instanceof SimulatedFailure)) throw error;
    });
  }

  private async sendSyncRequest(request: SyncRequest) {
    if (this.outcome === 'requestLost') throw new SimulatedFailure();
    const path = `/profiles/${this.account.profiles[0].id}/words/sync`;
    const response = await this.account.api.client.post<SyncResponse>(path, request);
    await this.runWhileInFlight?.();
    this.runWhileInFlight = undefined;
    if (this.outcome === 'responseLost') throw new SimulatedFailure();
    return response.data;
  }

  private createStore() {
    const storage = createMemoryStorage(this.storedValues);
    return createSavedWordsStore({
      scope: { accountId: this.account.id, profileId: this.account.profiles[0].id },
      storage: {
        ...storage,
        multiSet: (entries) =>
          this.outcome === 'cursorLost' && entries[0][0].endsWith('wordCursor')
            ? Promise.reject(new SimulatedFailure())
            : storage.multiSet(entries),
      },
      sendSyncRequest: (request) => this.sendSyncRequest(request),
      deleteFile: async () => undefined,
      createId: randomUUID,
    });
  }
}
