import { cacheScene, fetchScene } from '../../../api/scenes';
import type { Files } from '../../../ports';
import type { ProfileScope } from '../../../storage/keys';
import { readStoredValue } from '../../../storage/storedValue';
import { deleteScenePhoto, getPhotoSendTimes } from '../../../stores/scenePhotos';
import { isAnalysisRunning } from './analyseScene';

/** Covers the 30 s upload timeout and the 60 s after which the server abandons an analysis. */
export const ANALYSIS_EXPIRY_MS = 120_000;

/**
 * Resolve a stored photo whose scene is not in the cached list: cache the scene if the server has
 * it, and delete the photo once no analysis can still create it.
 */
export async function reconcilePhoto(
  files: Files,
  scope: ProfileScope,
  sceneId: string,
): Promise<void> {
  if (isAnalysisRunning(sceneId)) return;
  // Taken before the request: a 404 from before the expiry proves nothing, however late it arrives.
  const requestTime = Date.now();
  const scene = await fetchScene(sceneId);
  const sendTime = (await readStoredValue(getPhotoSendTimes(scope)))[sceneId];
  if (sendTime === undefined || isAnalysisRunning(sceneId)) return;

  if (scene) await cacheScene(scope, scene);
  else if (requestTime - sendTime > ANALYSIS_EXPIRY_MS) {
    await deleteScenePhoto(files, scope, sceneId);
  }
}
