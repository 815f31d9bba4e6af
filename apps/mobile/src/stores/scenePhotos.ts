// A photo is recorded before it is written and until it is deleted, so that one whose scene was
// never created, or was deleted on another phone, can be found later.
import { useFileUri, type Files } from '../ports';
import { getScenePhotoPath } from '../storage/filePaths';
import type { ProfileScope } from '../storage/keys';
import { StorageError } from '../storage/StorageError';
import { defineStoredValue, updateStoredValue } from '../storage/storedValue';
import { useProfileScope } from './activeProfile';

/** By scene id, when each stored photo was last sent, in milliseconds since the epoch. */
export const getPhotoSendTimes = defineStoredValue<Record<string, number>>('scenePhotos', {});

export function recordPhotoSendTime(scope: ProfileScope, sceneId: string): Promise<void> {
  return updateStoredValue(getPhotoSendTimes(scope), (sendTimes) => ({
    ...sendTimes,
    [sceneId]: Date.now(),
  }));
}

export async function storeScenePhoto(
  files: Files,
  scope: ProfileScope,
  sceneId: string,
  sourceUri: string,
): Promise<void> {
  const path = getScenePhotoPath(scope, sceneId);
  await recordPhotoSendTime(scope, sceneId);
  await files.storePhoto(sourceUri, path).catch((cause: unknown) => {
    throw new StorageError(path, cause);
  });
}

export async function deleteScenePhoto(
  files: Files,
  scope: ProfileScope,
  sceneId: string,
): Promise<void> {
  await files.delete(getScenePhotoPath(scope, sceneId));
  await updateStoredValue(getPhotoSendTimes(scope), (sendTimes) =>
    Object.fromEntries(Object.entries(sendTimes).filter(([id]) => id !== sceneId)),
  );
}

/** Return the photo's URI: undefined while it is resolved, and null when the phone lacks it. */
export function useScenePhotoUri(sceneId: string): string | null | undefined {
  return useFileUri(getScenePhotoPath(useProfileScope(), sceneId));
}
