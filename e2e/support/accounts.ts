import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type {
  Plan,
  Profile,
  ProfileRequest,
  QuotaCounts,
  Scene,
  SyncedWord,
} from '../../apps/mobile/src/api/types';
import { buildWordEntry } from '../../apps/mobile/src/testing/factories';
import { buildSyncedWord } from '../../dev/mobile/src/testData/buildSyncedWord';
import { TestAccountApi } from '../../dev/mobile/src/testData/TestAccountApi';
import {
  samplePages,
  sampleScenes,
  type SamplePageId,
  type SampleSceneId,
} from '../../dev/samples';
import { API_URL } from './environment';

export type AccountOptions = {
  plan?: Plan;
  /** Defaults to one adult, Elif, who reads French at B1 with English explanations. */
  profiles?: Partial<ProfileRequest>[];
  /** Today's counts. The default is zero, whatever the other options spent. */
  usage?: Partial<QuotaCounts>;
  hasAiConsent?: boolean;
  /** The first profile's saved words. A missing field is taken from `buildWordEntry()`. */
  words?: Partial<SyncedWord>[];
  /** Samples that the first profile has analysed. */
  scenes?: SampleSceneId[];
};

export type TestAccount = {
  id: string;
  email: string;
  api: TestAccountApi;
  profiles: Profile[];
  scenes: (Scene & { sampleId: SampleSceneId })[];
};

const NO_USAGE = { lookups: 0, scenes: 0, turns: 0, suggestions: 0, images: 0 };

export function createEmailAddress() {
  return `reader-${randomUUID().slice(0, 8)}@example.com`;
}

export function getSamplePath(sampleId: SamplePageId | SampleSceneId) {
  const sample = [...samplePages, ...sampleScenes].find(({ id }) => id === sampleId)!;
  return path.join(__dirname, '../../dev/samples/images', sample.fileName);
}

/** Creates an account that no other test uses. */
export async function createAccount(options: AccountOptions = {}): Promise<TestAccount> {
  const { plan = 'free', hasAiConsent = true, words = [] } = options;
  const email = createEmailAddress();
  const api = await TestAccountApi.signIn(API_URL, email);

  // The data is created on Pro, so a free account with several profiles is a downgraded one.
  await api.changeAccount({ plan: 'pro' });
  const profiles = [];
  for (const fields of options.profiles ?? [{}]) profiles.push(await api.createProfile(fields));
  await api.saveWords(
    profiles[0],
    words.map((word) => buildSyncedWord({ ...buildWordEntry(), ...word })),
  );
  const scenes = [];
  for (const sampleId of options.scenes ?? []) {
    const photo = new Blob([await readFile(getSamplePath(sampleId))], { type: 'image/jpeg' });
    scenes.push({ ...(await api.createScene(profiles[0], photo)), sampleId });
  }

  await api.changeAccount({ plan, usage: { ...NO_USAGE, ...options.usage } });
  if (!hasAiConsent) await api.client.patch('/account', { aiConsentProvider: null });
  const { id } = await api.getAccount();
  return { id, email, api, profiles, scenes };
}
