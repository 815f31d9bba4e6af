// The parent PIN belongs to the session: signing in again clears it, as "Forgot PIN?" does.
import { create } from 'zustand';

import type { SecureStorage } from '../ports';
import type { ParentPinReason } from '../routes';
import { StorageError } from '../storage/StorageError';
import { openPrompt } from './prompts';

type ParentPinState = {
  pin: string | null;
  /** True from opening a non-adult profile until an adult profile is opened with the PIN. */
  isLocked: boolean;
  failedAttemptCount: number;
  /** When the last block started, in milliseconds since the epoch. */
  blockedAt: number | null;
};

export const PARENT_PIN_KEY = 'wordglass.v1.parentPin';
export const PIN_LENGTH = 4;
export const MAX_FAILED_ATTEMPTS = 5;
const BLOCK_DURATION_MS = 60_000;

const NO_FAILURES = { failedAttemptCount: 0, blockedAt: null };
const INITIAL_STATE: ParentPinState = { pin: null, isLocked: false, ...NO_FAILURES };

export const useParentPinStore = create<ParentPinState>(() => INITIAL_STATE);

async function writeState(storage: SecureStorage, changes: Partial<ParentPinState>): Promise<void> {
  const json = JSON.stringify({ ...useParentPinStore.getState(), ...changes });
  await storage.setItem(PARENT_PIN_KEY, json).catch((cause: unknown) => {
    throw new StorageError(PARENT_PIN_KEY, cause);
  });
}

/** Apply a change that restricts access: it takes effect even if it cannot be stored. */
function applyThenStore(storage: SecureStorage, changes: Partial<ParentPinState>): Promise<void> {
  useParentPinStore.setState(changes);
  return writeState(storage, changes);
}

/** Apply a change that grants access: it takes effect only once it is stored. */
async function storeThenApply(
  storage: SecureStorage,
  changes: Partial<ParentPinState>,
): Promise<void> {
  await writeState(storage, changes);
  useParentPinStore.setState(changes);
}

export async function loadParentPin(storage: SecureStorage): Promise<void> {
  try {
    const json = await storage.getItem(PARENT_PIN_KEY);
    useParentPinStore.setState(json ? (JSON.parse(json) as ParentPinState) : INITIAL_STATE);
  } catch {
    // An unreadable record fails closed: no PIN matches, and "Forgot PIN?" replaces the record.
    useParentPinStore.setState({ ...INITIAL_STATE, isLocked: true });
  }
}

export function clearParentPin(storage: SecureStorage): Promise<void> {
  useParentPinStore.setState(INITIAL_STATE);
  return storage.deleteItem(PARENT_PIN_KEY);
}

export function setParentPin(storage: SecureStorage, pin: string): Promise<void> {
  return storeThenApply(storage, { pin, ...NO_FAILURES });
}

export async function engageParentLock(storage: SecureStorage): Promise<void> {
  if (!useParentPinStore.getState().isLocked) await applyThenStore(storage, { isLocked: true });
}

export async function releaseParentLock(storage: SecureStorage): Promise<void> {
  if (useParentPinStore.getState().isLocked) await storeThenApply(storage, { isLocked: false });
}

export function getBlockedSeconds(blockedAt: number | null, now: number): number {
  // A `blockedAt` in the future means that the clock was corrected; it must not block for days.
  if (blockedAt === null || blockedAt > now) return 0;
  return Math.max(0, Math.ceil((blockedAt + BLOCK_DURATION_MS - now) / 1000));
}

/** Check `candidate`. A failure is stored before it is reported, so a restart cannot undo it. */
export async function verifyParentPin(
  storage: SecureStorage,
  candidate: string,
  now: number,
): Promise<boolean> {
  const { pin, failedAttemptCount, blockedAt } = useParentPinStore.getState();
  if (getBlockedSeconds(blockedAt, now) > 0) return false;
  if (candidate === pin) {
    if (failedAttemptCount > 0) await storeThenApply(storage, NO_FAILURES);
    return true;
  }
  await applyThenStore(
    storage,
    failedAttemptCount + 1 < MAX_FAILED_ATTEMPTS
      ? { failedAttemptCount: failedAttemptCount + 1 }
      : { failedAttemptCount: 0, blockedAt: now },
  );
  return false;
}

/** Run `action`, after asking for the PIN if the app is locked. The lock stays engaged. */
export async function runWithParentPin(
  reason: ParentPinReason,
  action: () => unknown,
): Promise<void> {
  const { isLocked } = useParentPinStore.getState();
  if (!isLocked || (await openPrompt('ParentPin', { reason }))) await action();
}
