import { create } from 'zustand';

import { ApiError } from '../api/ApiError';

export type Session = { accountId: string; refreshToken: string };

type SessionState = {
  /** Undefined until secure storage has been read; null when signed out. */
  session: Session | null | undefined;
  accessToken: string | null;
  /** Whether the last session ended because its account was deleted. */
  isAccountDeleted: boolean;
};

export const useSessionStore = create<SessionState>(() => ({
  session: undefined,
  accessToken: null,
  isAccountDeleted: false,
}));

/** End the session on this phone. `useStoredSession` then removes what it stored. */
export function clearSession(cause: { isAccountDeleted: boolean }): void {
  useSessionStore.setState({ session: null, accessToken: null, ...cause });
}

/** Return the session, or throw `not_authenticated` when signed out. */
export function getSession(): Session {
  const { session } = useSessionStore.getState();
  if (!session) throw new ApiError('not_authenticated');
  return session;
}

/** For components under the signed-in navigator. */
export function useAccountId(): string {
  const accountId = useSessionStore((state) => state.session?.accountId);
  if (!accountId) throw new Error('useAccountId was called without a session');
  return accountId;
}
