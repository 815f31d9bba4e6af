// The calls that need no session, or that bring their own token.
import { create } from 'axios';

import { convertAxiosError } from './ApiError';
import { API_URL, REQUEST_TIMEOUT_MS } from './config';
import type { Account, SessionTokens } from './types';

export const authClient = create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });
authClient.interceptors.response.use(undefined, (error) => {
  throw convertAxiosError(error);
});

export async function exchangeAuthorizationCode(request: {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}): Promise<SessionTokens> {
  const response = await authClient.post<SessionTokens>('/auth/session', request);
  return response.data;
}

export async function refreshTokens(refreshToken: string): Promise<SessionTokens> {
  const response = await authClient.post<SessionTokens>('/auth/refresh', { refreshToken });
  return response.data;
}

export async function revokeRefreshToken(refreshToken: string): Promise<void> {
  await authClient.post('/auth/revoke', { refreshToken });
}

export async function fetchTokenAccount({ accessToken }: SessionTokens): Promise<Account> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  const response = await authClient.get<Account>('/account', { headers });
  return response.data;
}
