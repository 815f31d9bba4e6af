import { API_URL } from '../../../../apps/mobile/src/api/config';
import type { SessionTokens } from '../../../../apps/mobile/src/api/types';
import { signInToProFamily } from './proFamily';
import { TestAccountApi } from './TestAccountApi';

export type TestLogin = { title: string; description: string; signIn(): Promise<SessionTokens> };

async function signInToNewAccount(): Promise<SessionTokens> {
  const api = await TestAccountApi.signIn(API_URL, `new-${Date.now()}@example.com`);
  // A test login comes with AI consent, which a real new account lacks.
  await api.client.patch('/account', { aiConsentProvider: null });
  return api.tokens;
}

async function signInToFreeAccount(): Promise<SessionTokens> {
  const api = await TestAccountApi.signIn(API_URL, 'free@example.com');
  if ((await api.listProfiles()).length === 0) await api.createProfile({ name: 'Sam' });
  return api.tokens;
}

export const TEST_LOGINS: TestLogin[] = [
  {
    title: 'Free account',
    description: 'One reader who is learning French',
    signIn: signInToFreeAccount,
  },
  {
    title: 'Pro family',
    description: 'Words, scenes and a child, so you set a PIN',
    signIn: signInToProFamily,
  },
  {
    title: 'New account',
    description: 'Starts empty every time',
    signIn: signInToNewAccount,
  },
];
