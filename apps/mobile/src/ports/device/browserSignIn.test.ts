import { createHash } from 'node:crypto';

import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';

import { authMock } from '../../testing/apiMock';
import { createBrowserSignIn } from './browserSignIn';

jest.mock('expo-web-browser', () => ({
  ...jest.requireActual('expo-web-browser'),
  openAuthSessionAsync: jest.fn(),
}));

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };
const browserSignIn = createBrowserSignIn('wordglass://auth');
const openBrowser = jest.mocked(openAuthSessionAsync);

function getAuthorizeParameters() {
  return new URLSearchParams(openBrowser.mock.lastCall?.[0].split('?')[1]);
}

function mockRedirect(parameters: Record<string, string>) {
  openBrowser.mockImplementation(async () => {
    const state = getAuthorizeParameters().get('state') ?? '';
    const query = new URLSearchParams({ state, ...parameters });
    return { type: 'success', url: `wordglass://auth?${query}` };
  });
}

beforeEach(() => {
  openBrowser.mockReset();
  authMock.onGet('/health').reply(200);
  authMock.onPost('/auth/session').reply(200, TOKENS);
  mockRedirect({ code: 'code' });
});

test('returns the tokens that the code is exchanged for', async () => {
  expect(await browserSignIn.requestTokens({ language: 'en' })).toEqual(TOKENS);
});

test('proves the code with the verifier of its challenge', async () => {
  await browserSignIn.requestTokens({ language: 'en' });

  const { codeVerifier } = JSON.parse(authMock.history.post[0].data);
  const expectedChallenge = createHash('sha256').update(codeVerifier).digest('base64url');
  expect(getAuthorizeParameters().get('code_challenge')).toBe(expectedChallenge);
});

test('passes the language and the login hint to the page', async () => {
  await browserSignIn.requestTokens({ language: 'tr', loginHint: 'elif+app@example.com' });

  expect(Object.fromEntries(getAuthorizeParameters())).toMatchObject({
    ui_locales: 'tr',
    login_hint: 'elif+app@example.com',
  });
});

test.each([WebBrowserResultType.CANCEL, WebBrowserResultType.DISMISS])(
  'returns null on %s',
  async (type) => {
    openBrowser.mockResolvedValue({ type });

    expect(await browserSignIn.requestTokens({ language: 'en' })).toBeNull();
  },
);

test.each([
  ['the state of another request', { code: 'code', state: 'other' }, 'state_mismatch'],
  ['an error', { error: 'access_denied' }, 'access_denied'],
  ['no code', {}, 'code is missing'],
])('rejects a redirect with %s', async (_name, parameters, expectedMessage) => {
  mockRedirect(parameters);

  await expect(browserSignIn.requestTokens({ language: 'en' })).rejects.toThrow(expectedMessage);
});

test('rejects without opening the browser when the server is unreachable', async () => {
  authMock.onGet('/health').networkError();

  await expect(browserSignIn.requestTokens({ language: 'en' })).rejects.toThrow();
  expect(openBrowser).not.toHaveBeenCalled();
});
