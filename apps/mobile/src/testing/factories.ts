import type { Account, Profile, SyncedWord, WordEntry } from '../api/types';

export const ACCOUNT_ID = '0b9a6c52-3f0e-4d0a-9a41-6d1f2c7e8a01';
export const PROFILE_ID = '7c1d4e90-52b8-4f6c-8e37-9a0b3d5f6c02';
export const PROFILE_SCOPE = { accountId: ACCOUNT_ID, profileId: PROFILE_ID };

export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: ACCOUNT_ID,
    email: 'reader@example.com',
    plan: 'free',
    planExpiresAt: null,
    timeZone: 'UTC',
    limits: { lookups: 20, scenes: 3, turns: 40, suggestions: 10, images: 2 },
    usage: { lookups: 0, scenes: 0, turns: 0, suggestions: 0, images: 0 },
    resetsAt: '2100-01-01T00:00:00Z',
    profileLimit: 1,
    proLimits: { lookups: 300, scenes: 30, turns: 500, suggestions: 150, images: 30 },
    proProfileLimit: 5,
    aiProviderName: 'Example AI',
    hasAiConsent: true,
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    name: 'Elif',
    ageBand: 'adult',
    readingLang: 'fr',
    explainLang: 'en',
    level: 'B1',
    createdAt: '2027-01-01T09:00:00Z',
    isReadOnly: false,
    ...overrides,
  };
}

export function buildWordEntry(overrides: Partial<WordEntry> = {}): WordEntry {
  return {
    term: 'mijotée',
    lemma: 'mijoter',
    lang: 'fr',
    explainLang: 'en',
    article: null,
    gender: null,
    partOfSpeech: 'verb',
    ipa: 'mi.ʒɔ.te',
    explanation: 'To cook something slowly over low heat.',
    translation: 'to simmer',
    examples: [
      {
        text: 'Laisse mijoter la soupe.',
        wordForm: 'mijoter',
        translation: 'Let the soup simmer.',
      },
      { text: 'Le ragoût mijote.', wordForm: 'mijote', translation: 'The stew is simmering.' },
    ],
    contextTranslation: null,
    correctedTerm: null,
    ...overrides,
  };
}

export function buildSyncedWord(overrides: Partial<SyncedWord> = {}): SyncedWord {
  return {
    ...buildWordEntry(),
    context: null,
    sourceType: 'lookup',
    sceneId: null,
    sceneBox: null,
    imageId: null,
    reviewState: 'new',
    nextReviewAt: '2025-01-05T09:00:00.000Z',
    createdAt: '2025-01-05T09:00:00.000Z',
    ...overrides,
  };
}

export function buildChildProfile(overrides: Partial<Profile> = {}): Profile {
  const id = '5e2f8a14-6c3d-4b7a-9f10-2d8e4c6b1a03';
  return buildProfile({ id, name: 'Deniz', ageBand: 'child6_9', level: 'A1', ...overrides });
}

export function buildProAccount(overrides: Partial<Account> = {}): Account {
  const { proLimits, proProfileLimit } = buildAccount();
  return buildAccount({
    plan: 'pro',
    limits: proLimits,
    profileLimit: proProfileLimit,
    ...overrides,
  });
}
