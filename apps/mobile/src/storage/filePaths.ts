// Paths are relative to the documents directory, which moves when iOS updates the app.
import type { ProfileScope } from './keys';

export function getDirectoryPath(scope: { accountId: string; profileId?: string }): string {
  return scope.profileId ? `${scope.accountId}/${scope.profileId}` : scope.accountId;
}

export function getScenePhotoPath(scope: ProfileScope, sceneId: string): string {
  return `${getDirectoryPath(scope)}/scenes/${sceneId}.jpg`;
}

export function getWordImagePath(scope: ProfileScope, imageId: string): string {
  return `${getDirectoryPath(scope)}/images/${imageId}.jpg`;
}
