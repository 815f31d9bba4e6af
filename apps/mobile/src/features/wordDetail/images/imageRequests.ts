import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import { hasErrorCode } from '../../../api/ApiError';
import { requireConnection } from '../../../api/connection';
import { requestImage } from '../../../api/images';
import type { SavedWord, SavedWordsStore } from '../../../stores/savedWords';

export type ImageRequestState =
  { status: 'sending' } | { status: 'downloadFailed' } | { status: 'failed'; error: unknown };

/** By word id, in memory only. A word with an `imageId`, no file and no state is in progress. */
export const useImageRequestStates = create<Record<string, ImageRequestState | undefined>>(
  () => ({}),
);

export function setImageRequestState(wordId: string, state: ImageRequestState | undefined): void {
  if (useImageRequestStates.getState()[wordId] === state) return;
  useImageRequestStates.setState({ [wordId]: state });
}

/** Drop a failure that has been shown, unless its request may still produce an image. */
export function dismissImageFailure(store: SavedWordsStore, wordId: string): void {
  const hasFailed = useImageRequestStates.getState()[wordId]?.status === 'failed';
  const hasImageId = Boolean(store.state.getState().index.getWord(wordId)?.imageId);
  if (hasFailed && !hasImageId) setImageRequestState(wordId, undefined);
}

async function sendImageRequest(store: SavedWordsStore, profileId: string, word: SavedWord) {
  requireConnection();
  // The id is stored first, so that the image is found even if the response is lost.
  const imageId = word.imageId ?? randomUUID();
  await store.updateWord(word.id, { imageId });
  try {
    const { lemma: term, lang, explanation } = word;
    await requestImage({ requestId: imageId, profileId, term, lang, explanation });
  } catch (error) {
    if (hasErrorCode(error, 'request_in_progress')) return;
    const mayHaveStarted = hasErrorCode(error, 'offline', 'timeout', 'service_unavailable');
    if (!mayHaveStarted) await store.updateWord(word.id, { imageId: null });
    throw error;
  }
}

/** Start generating `word`'s image. The outcome is published in `useImageRequestStates`. */
export async function generateWordImage(
  store: SavedWordsStore,
  profileId: string,
  word: SavedWord,
): Promise<void> {
  if (useImageRequestStates.getState()[word.id]?.status === 'sending') return;
  setImageRequestState(word.id, { status: 'sending' });
  try {
    await sendImageRequest(store, profileId, word);
    setImageRequestState(word.id, undefined);
  } catch (error) {
    setImageRequestState(word.id, { status: 'failed', error });
  }
}
