import { focusManager, onlineManager } from '@tanstack/react-query';

import type { SavedWordsStore } from './createSavedWordsStore';

/** Long enough for quick answers to share one request. */
export const CHANGE_DELAY_MS = 2_000;
export const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;

/**
 * Call `sync` now, after a change, when the app enters or leaves the foreground, on reconnect,
 * and with exponential backoff while it resolves to false. Returns the function that stops this.
 */
export function startAutoSync(store: SavedWordsStore, sync: () => Promise<boolean>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryDelay = FIRST_RETRY_DELAY_MS;
  let isStopped = false;

  function scheduleSync(delay: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runSync(), delay);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    if (isStopped || !onlineManager.isOnline()) return;
    if (await sync()) {
      retryDelay = FIRST_RETRY_DELAY_MS;
    } else {
      scheduleSync(retryDelay);
      retryDelay = Math.min(retryDelay * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function handleFocusChange(isFocused: boolean): Promise<void> {
    // The system may end a background app before Undo expires, and the word would return.
    // If the commit fails, the word is in the list again when the reader comes back.
    if (!isFocused) await store.commitDeletion().catch(() => undefined);
    if (isFocused || store.state.getState().pendingChangeCount > 0) await runSync();
  }

  const unsubscribeFunctions = [
    store.state.subscribe((state, previousState) => {
      if (state.localRevision !== previousState.localRevision) scheduleSync(CHANGE_DELAY_MS);
    }),
    focusManager.subscribe((isFocused) => void handleFocusChange(isFocused)),
    onlineManager.subscribe(() => void runSync()),
  ];
  void runSync();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  };
}
