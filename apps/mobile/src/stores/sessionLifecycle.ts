import { useEffect } from 'react';

import { storeAccount } from '../api/account';
import { fetchTokenAccount, revokeRefreshToken } from '../api/auth';
import { queryClient } from '../api/queryClient';
import type { SessionTokens } from '../api/types';
import { usePorts, type Ports, type SecureStorage } from '../ports';
import { setActiveProfileId } from './activeProfile';
import { eraseLocalData } from './localData';
import { clearParentPin, loadParentPin } from './parentPin';
import { closeSavedWordsStores } from './savedWords/registry';
import { clearSession, getSession, useSessionStore, type Session } from './session';

export const SESSION_KEY = 'wordglass.v1.session';

export async function startSession(storage: SecureStorage, tokens: SessionTokens): Promise<void> {
  const account = await fetchTokenAccount(tokens);
  const session: Session = { accountId: account.id, refreshToken: tokens.refreshToken };
  await storeAccount(account);
  await setActiveProfileId(account.id, null);
  await clearParentPin(storage);
  await storage.setItem(SESSION_KEY, JSON.stringify(session));
  useSessionStore.setState({ session, accessToken: tokens.accessToken });
}

/** Sign out. The account's local data stays, since scene photos exist nowhere else. */
export function endSession(): void {
  // Offline, the token cannot be revoked; it is still removed from the phone.
  revokeRefreshToken(getSession().refreshToken).catch(() => undefined);
  clearSession({ isAccountDeleted: false });
}

async function readSession(storage: SecureStorage): Promise<Session | null> {
  try {
    const json = await storage.getItem(SESSION_KEY);
    return json ? (JSON.parse(json) as Session) : null;
  } catch {
    // The keystore loses its keys when a phone is restored; signing in again replaces the entry.
    return null;
  }
}

async function restoreSession(storage: SecureStorage): Promise<void> {
  const session = await readSession(storage);
  if (session) await loadParentPin(storage);
  useSessionStore.setState({ session });
}

async function removeSession(
  { files, secureStorage }: Ports,
  { accountId }: Session,
): Promise<void> {
  queryClient.clear();
  // The session outlives the erasure, so an interrupted one is repeated at the next launch.
  if (useSessionStore.getState().isAccountDeleted) await eraseLocalData(files, { accountId });
  else void closeSavedWordsStores();
  // In this order, an interruption cannot leave a session without its PIN.
  await secureStorage.deleteItem(SESSION_KEY);
  await clearParentPin(secureStorage);
}

/** Restore the session at launch, and remove it from secure storage when it ends. */
export function useStoredSession(): Session | null | undefined {
  const ports = usePorts();
  useEffect(() => {
    void restoreSession(ports.secureStorage);
    return useSessionStore.subscribe((state, previousState) => {
      if (!state.session && previousState.session) void removeSession(ports, previousState.session);
    });
  }, [ports]);
  return useSessionStore((state) => state.session);
}
