// Runs in the preview and in Node, for the Playwright suite.
import { create, type AxiosInstance } from 'axios';

import type {
  Account,
  Plan,
  Profile,
  ProfileRequest,
  QuotaCounts,
  Scene,
  SessionTokens,
  SyncedWord,
  TutorTurn,
} from '../../../../apps/mobile/src/api/types';

export type DevAccountChanges = { plan?: Plan; usage?: Partial<QuotaCounts> };

const SYNC_BATCH_SIZE = 200;

const DEFAULT_PROFILE: ProfileRequest = {
  name: 'Elif',
  ageBand: 'adult',
  readingLang: 'fr',
  explainLang: 'en',
  level: 'B1',
};

/** Arranges and reads one account's data through the server's HTTP API. */
export class TestAccountApi {
  /** Sends this account's access token. */
  readonly client: AxiosInstance;
  readonly tokens: SessionTokens;

  private constructor(apiUrl: string, tokens: SessionTokens) {
    const headers = { Authorization: `Bearer ${tokens.accessToken}` };
    this.client = create({ baseURL: apiUrl, headers });
    this.tokens = tokens;
  }

  /** Signs in without a code, and creates the account if it does not exist. */
  static async signIn(apiUrl: string, email: string): Promise<TestAccountApi> {
    const client = create({ baseURL: apiUrl });
    const response = await client.post<SessionTokens>('/dev/sessions', { email });
    return new TestAccountApi(apiUrl, response.data);
  }

  async getAccount(): Promise<Account> {
    return (await this.client.get<Account>('/account')).data;
  }

  async changeAccount(changes: DevAccountChanges): Promise<void> {
    await this.client.patch('/dev/account', changes);
  }

  async listProfiles(): Promise<Profile[]> {
    return (await this.client.get<Profile[]>('/profiles')).data;
  }

  async createProfile(fields: Partial<ProfileRequest> = {}): Promise<Profile> {
    return (await this.client.post<Profile>('/profiles', { ...DEFAULT_PROFILE, ...fields })).data;
  }

  async saveWords(profile: Profile, words: SyncedWord[]): Promise<void> {
    for (let startIndex = 0; startIndex < words.length; startIndex += SYNC_BATCH_SIZE) {
      const changes = words
        .slice(startIndex, startIndex + SYNC_BATCH_SIZE)
        .map((word) => ({ id: crypto.randomUUID(), word }));
      const { data } = await this.client.post<{ rejected: unknown[] }>(
        `/profiles/${profile.id}/words/sync`,
        { cursor: 0, changes },
      );
      if (data.rejected.length > 0) {
        throw new Error(`The server rejected words: ${JSON.stringify(data.rejected)}`);
      }
    }
  }

  async createScene(
    profile: Profile,
    photo: Blob,
    id: string = crypto.randomUUID(),
  ): Promise<Scene> {
    const form = new FormData();
    form.append('requestId', id);
    form.append('profileId', profile.id);
    form.append('lang', profile.readingLang);
    form.append('photo', photo, 'photo.jpg');
    return (await this.client.post<Scene>('/scenes/analyse', form)).data;
  }

  /** Sends a reply in the scene's newest conversation. */
  async sendReply(scene: Scene, text: string): Promise<TutorTurn> {
    const path = `/conversations/${scene.conversations[0]?.id}/messages`;
    const body = { requestId: crypto.randomUUID(), text };
    return (await this.client.post<TutorTurn>(path, body)).data;
  }
}
