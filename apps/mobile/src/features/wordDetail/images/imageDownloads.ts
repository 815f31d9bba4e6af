import { focusManager, onlineManager } from '@tanstack/react-query';

import { invalidateAccount } from '../../../api/account';
import { ApiError, hasErrorCode } from '../../../api/ApiError';
import { downloadImage, fetchImageStatus } from '../../../api/images';
import type { Files } from '../../../ports';
import { getWordImagePath } from '../../../storage/filePaths';
import type { ProfileScope } from '../../../storage/keys';
import type { SavedWordsStore } from '../../../stores/savedWords';
import { setImageRequestState, useImageRequestStates } from './imageRequests';

const MAX_CONCURRENT_DOWNLOADS = 3;
const POLL_INTERVAL_MS = 1_500;
const RETRY_DELAY_MS = 30_000;

type Dependencies = { store: SavedWordsStore; scope: ProfileScope; files: Files };

/**
 * Poll and download the image of every saved word that has an `imageId` and no file.
 * Returns the function that stops it.
 */
export function startImageDownloads({ store, scope, files }: Dependencies): () => void {
  const activeWordIds = new Set<string>();
  const timersByWordId = new Map<string, ReturnType<typeof setTimeout>>();
  let isStopped = false;

  function isCurrentImage(wordId: string, imageId: string): boolean {
    return !isStopped && store.state.getState().index.getWord(wordId)?.imageId === imageId;
  }

  async function storeImage(wordId: string, imageId: string): Promise<void> {
    const imagePath = getWordImagePath(scope, imageId);
    await downloadImage(files, imageId, imagePath);
    if (isCurrentImage(wordId, imageId)) await store.updateWord(wordId, { imagePath });
    else await files.delete(imagePath);
    setImageRequestState(wordId, undefined);
  }

  async function discardImage(wordId: string, error: ApiError): Promise<void> {
    await store.updateWord(wordId, { imageId: null });
    setImageRequestState(wordId, { status: 'failed', error });
    // The server has refunded the image.
    void invalidateAccount(scope.accountId);
  }

  async function checkImage(wordId: string, imageId: string): Promise<void> {
    const status = await fetchImageStatus(imageId);
    if (!isCurrentImage(wordId, imageId)) return;
    if (status === 'pending') setImageRequestState(wordId, undefined);
    if (status === 'ready') await storeImage(wordId, imageId);
    if (status === 'refused') await discardImage(wordId, new ApiError('content_refused'));
    if (status === 'failed') await discardImage(wordId, new ApiError('provider_error'));
  }

  function publishError(wordId: string, error: unknown): void {
    const state = useImageRequestStates.getState()[wordId];
    if (state?.status === 'sending' || state?.status === 'failed') return;
    // After a 404 the id stays on the word: another phone may be about to send its request.
    if (hasErrorCode(error, 'not_found')) setImageRequestState(wordId, { status: 'failed', error });
    else setImageRequestState(wordId, { status: 'downloadFailed' });
  }

  async function runCheck(wordId: string, imageId: string): Promise<void> {
    activeWordIds.add(wordId);
    let delayMs = POLL_INTERVAL_MS;
    try {
      await checkImage(wordId, imageId);
    } catch (error) {
      publishError(wordId, error);
      delayMs = RETRY_DELAY_MS;
    }
    activeWordIds.delete(wordId);
    if (isStopped) return;
    const timer = setTimeout(() => {
      timersByWordId.delete(wordId);
      startChecks();
    }, delayMs);
    timersByWordId.set(wordId, timer);
    startChecks();
  }

  function startChecks(): void {
    if (!onlineManager.isOnline() || !focusManager.isFocused()) return;
    const requestStates = useImageRequestStates.getState();
    for (const { id, imageId, imagePath } of store.state.getState().words) {
      if (activeWordIds.size === MAX_CONCURRENT_DOWNLOADS) return;
      if (imageId === null || imagePath !== null) continue;
      const isWaiting = timersByWordId.has(id) || requestStates[id]?.status === 'sending';
      if (!isWaiting && !activeWordIds.has(id)) void runCheck(id, imageId);
    }
  }

  function clearTimers(): void {
    timersByWordId.forEach((timer) => clearTimeout(timer));
    timersByWordId.clear();
  }

  function restartChecks(): void {
    clearTimers();
    startChecks();
  }

  const unsubscribers = [
    store.state.subscribe(startChecks),
    useImageRequestStates.subscribe((_states, previousStates) => {
      const wasSending = Object.values(previousStates).some((state) => state?.status === 'sending');
      if (wasSending) restartChecks();
    }),
    onlineManager.subscribe(restartChecks),
    focusManager.subscribe(restartChecks),
  ];
  startChecks();

  return () => {
    isStopped = true;
    clearTimers();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
