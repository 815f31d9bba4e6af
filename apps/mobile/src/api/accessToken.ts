import { clearSession, getSession, useSessionStore } from '../stores/session';
import { ApiError, hasErrorCode } from './ApiError';
import { refreshTokens } from './auth';

const pendingRefreshes = new Map<string, Promise<string>>();

async function requestAccessToken(refreshToken: string): Promise<string> {
  const isCurrentSession = () => useSessionStore.getState().session?.refreshToken === refreshToken;
  try {
    const { accessToken } = await refreshTokens(refreshToken);
    if (!isCurrentSession()) throw new ApiError('not_authenticated');
    useSessionStore.setState({ accessToken });
    return accessToken;
  } catch (error) {
    // Only the server's refusal ends the session; a network failure never does.
    if (hasErrorCode(error, 'not_authenticated', 'account_deleted') && isCurrentSession()) {
      clearSession({ isAccountDeleted: error.code === 'account_deleted' });
    }
    throw error;
  } finally {
    pendingRefreshes.delete(refreshToken);
  }
}

/** Replace the access token. Concurrent callers share one request. */
export async function refreshAccessToken(): Promise<string> {
  const { refreshToken } = getSession();
  const refresh = pendingRefreshes.get(refreshToken) ?? requestAccessToken(refreshToken);
  pendingRefreshes.set(refreshToken, refresh);
  return refresh;
}

/** Return the access token, which is kept in memory only and so is missing after a cold start. */
export async function getAccessToken(): Promise<string> {
  return useSessionStore.getState().accessToken ?? refreshAccessToken();
}
