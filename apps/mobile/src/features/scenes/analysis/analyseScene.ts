import { sendAiRequest } from '../../../api/aiRequest';
import { hasErrorCode, type ApiErrorCode } from '../../../api/ApiError';
import { requireConnection } from '../../../api/connection';
import { cacheScene, fetchScene, postSceneAnalysis } from '../../../api/scenes';
import type { Scene } from '../../../api/types';
import type { Ports } from '../../../ports';
import type { ProfileScope } from '../../../storage/keys';
import { readStoredValue } from '../../../storage/storedValue';
import {
  deleteScenePhoto,
  getPhotoSendTimes,
  recordPhotoSendTime,
  storeScenePhoto,
} from '../../../stores/scenePhotos';
import type { Language } from '../../../text/types';

export type AnalysisRequest = {
  ports: Pick<Ports, 'files' | 'photos'>;
  scope: ProfileScope;
  /** The request id, which the scene takes as its id. */
  sceneId: string;
  lang: Language;
  /** A temporary file, which is left in place. */
  photoUri: string;
};

/** After these errors the server may have created the scene, or may still create it. */
const UNKNOWN_OUTCOME_CODES: ApiErrorCode[] = [
  'offline',
  'timeout',
  'request_in_progress',
  'server_error',
  'service_unavailable',
];

const runningSceneIds = new Set<string>();

export function isAnalysisRunning(sceneId: string): boolean {
  return runningSceneIds.has(sceneId);
}

async function uploadPhoto(request: AnalysisRequest): Promise<Scene> {
  const { ports, scope, sceneId, lang, photoUri } = request;
  const copy = await ports.photos.createUploadCopy(photoUri);
  try {
    await storeScenePhoto(ports.files, scope, sceneId, photoUri);
    const { profileId } = scope;
    return await postSceneAnalysis({ requestId: sceneId, profileId, lang, photo: copy.formPart });
  } finally {
    // The system clears temporary files, so a failure here must not hide the result.
    await ports.photos.discard(copy.uri).catch(() => undefined);
  }
}

async function requestScene(request: AnalysisRequest): Promise<Scene> {
  const { ports, scope, sceneId } = request;
  const hasUnresolvedUpload = sceneId in (await readStoredValue(getPhotoSendTimes(scope)));
  const existingScene = hasUnresolvedUpload ? await fetchScene(sceneId) : null;
  if (existingScene) return existingScene;
  try {
    return await sendAiRequest(() => uploadPhoto(request));
  } catch (error) {
    // A refusal of this upload says nothing about an earlier one that may still be running.
    if (hasUnresolvedUpload || hasErrorCode(error, ...UNKNOWN_OUTCOME_CODES)) {
      await recordPhotoSendTime(scope, sceneId);
    } else {
      await deleteScenePhoto(ports.files, scope, sceneId);
    }
    throw error;
  }
}

/**
 * Store the photo, have a small copy analysed, and add the scene to the cached list. When the
 * outcome is unknown the photo stays, and a retry or `reconcilePhoto` resolves it.
 */
export async function analyseScene(request: AnalysisRequest): Promise<void> {
  requireConnection();
  runningSceneIds.add(request.sceneId);
  try {
    await cacheScene(request.scope, await requestScene(request));
  } finally {
    runningSceneIds.delete(request.sceneId);
  }
}
