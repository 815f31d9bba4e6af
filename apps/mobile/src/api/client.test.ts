import { useSessionStore } from '../stores/session';
import { apiMock, authMock } from '../testing/apiMock';
import { apiClient } from './client';

const NEW_TOKENS = { accessToken: 'new-access-token', refreshToken: 'refresh-token' };
const UNAUTHENTICATED = { code: 'not_authenticated', detail: 'The token has expired.' };

function acceptOnlyNewToken() {
  apiMock
    .onGet('/profiles')
    .reply(({ headers }) =>
      headers.Authorization === 'Bearer new-access-token' ? [200, []] : [401, UNAUTHENTICATED],
    );
}

test('repeats a request with a new token when the access token has expired', async () => {
  acceptOnlyNewToken();
  authMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  const response = await apiClient.get('/profiles');

  expect(response.status).toBe(200);
});

test('shares one refresh between concurrent requests', async () => {
  useSessionStore.setState({ accessToken: null });
  acceptOnlyNewToken();
  authMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await Promise.all([apiClient.get('/profiles'), apiClient.get('/profiles')]);

  expect(authMock.history.post).toHaveLength(1);
});

test('stops after one refresh when the new token is refused too', async () => {
  apiMock.onGet('/profiles').reply(401, UNAUTHENTICATED);
  authMock.onPost('/auth/refresh').reply(200, NEW_TOKENS);

  await expect(apiClient.get('/profiles')).rejects.toMatchObject({ code: 'not_authenticated' });

  expect(apiMock.history.get).toHaveLength(2);
});

test('ends the session when the server refuses the refresh token', async () => {
  acceptOnlyNewToken();
  authMock.onPost('/auth/refresh').reply(401, UNAUTHENTICATED);

  await expect(apiClient.get('/profiles')).rejects.toThrow();

  expect(useSessionStore.getState().session).toBeNull();
});

test('keeps the session when the refresh response is lost', async () => {
  acceptOnlyNewToken();
  authMock.onPost('/auth/refresh').networkError();

  await expect(apiClient.get('/profiles')).rejects.toMatchObject({ code: 'offline' });

  expect(useSessionStore.getState().session).not.toBeNull();
});

test('discards a token that arrives after another account has signed in', async () => {
  useSessionStore.setState({ accessToken: null });
  authMock.onPost('/auth/refresh').reply(() => {
    const session = { accountId: 'other-account', refreshToken: 'other-refresh-token' };
    useSessionStore.setState({ session, accessToken: 'other-access-token' });
    return [200, NEW_TOKENS];
  });

  await expect(apiClient.get('/profiles')).rejects.toThrow();

  expect(useSessionStore.getState().accessToken).toBe('other-access-token');
});

test('reports a timeout with its own code', async () => {
  apiMock.onGet('/profiles').timeout();

  await expect(apiClient.get('/profiles')).rejects.toMatchObject({ code: 'timeout' });
});

test('names the quota that ran out', async () => {
  apiMock.onPost('/explain').reply(429, { code: 'quota_exceeded', detail: '', quota: 'lookups' });

  await expect(apiClient.post('/explain')).rejects.toMatchObject({ quota: 'lookups' });
});

test('reports the error page of a proxy as an unavailable service', async () => {
  apiMock.onGet('/profiles').reply(502, '<html>Bad Gateway</html>');

  await expect(apiClient.get('/profiles')).rejects.toMatchObject({ code: 'service_unavailable' });
});
