import { Asset } from 'expo-asset';

import { getScenePhotoPath } from '../../../../apps/mobile/src/storage/filePaths';
import type { ProfileScope } from '../../../../apps/mobile/src/storage/keys';
import type { SamplePageId, SampleSceneId } from '../../../samples';
import { sampleImageAssets } from '../../../samples/imageAssets';
import { files } from '../ports/files';

export type ScenePhoto = ProfileScope & { sceneId: string; sampleId: SampleSceneId };

export function getSampleUri(id: SamplePageId | SampleSceneId): string {
  return Asset.fromModule(sampleImageAssets[id]).uri;
}

/** Stores the photo of a scene that was created through the API, as the app would have. */
export function storeSamplePhoto({ sampleId, sceneId, ...scope }: ScenePhoto): Promise<void> {
  return files.storePhoto(getSampleUri(sampleId), getScenePhotoPath(scope, sceneId));
}
