import { create } from 'zustand';

import { ApiError } from '../api/ApiError';

export type Session = { accountId: string; refreshToken: string };

type SessionState = {
  /** Undefined until secure storage has been read; null when signed out. */
  session: Session | null | undefined;
  accessToken: string | null;
};

export const useSessionStore = create<SessionState>(() => ({
  session: undefined,
  accessToken: null,
}));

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
