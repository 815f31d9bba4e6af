// One persisted query holds all of a profile's scenes, so every listed scene also opens offline.
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { UploadCopy } from '../ports';
import type { ProfileScope } from '../storage/keys';
import { isAdult, useActiveProfile, useProfileScope } from '../stores/activeProfile';
import type { Language } from '../text/types';
import { hasErrorCode } from './ApiError';
import { apiClient } from './client';
import { queryClient, queryPersister, setPersistedQueryData } from './queryClient';
import type { components } from './schema';
import type { Scene } from './types';

export type SceneChanges = components['schemas']['PatchedSceneUpdateRequest'];

type AnalysisRequest = {
  requestId: string;
  profileId: string;
  lang: Language;
  photo: UploadCopy['formPart'];
};

function getScenesKey({ accountId, profileId }: ProfileScope): QueryKey {
  return [accountId, profileId, 'scenes'];
}

async function fetchScenes(profileId: string): Promise<Scene[]> {
  const response = await apiClient.get<Scene[]>('/scenes', { params: { profileId } });
  return response.data;
}

function useScenesQuery<Data>(select?: (scenes: Scene[]) => Data): UseQueryResult<Data> {
  const scope = useProfileScope();
  return useQuery({
    queryKey: getScenesKey(scope),
    queryFn: () => fetchScenes(scope.profileId),
    persister: queryPersister.persisterFn,
    enabled: isAdult(useActiveProfile()),
    select,
  });
}

/** The active profile's scenes, most recently updated first. */
export function useScenes(): UseQueryResult<Scene[]> {
  return useScenesQuery<Scene[]>();
}

/** `data` is null when the active profile has no scene with `sceneId`. */
export function useScene(sceneId: string): UseQueryResult<Scene | null> {
  return useScenesQuery(
    useCallback((scenes: Scene[]) => scenes.find(({ id }) => id === sceneId) ?? null, [sceneId]),
  );
}

export function invalidateScenes(scope: ProfileScope): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getScenesKey(scope) });
}

function sortScenes(scenes: Scene[]): Scene[] {
  return scenes.sort((left, right) => Date.parse(right.updatedAt) - Date.parse(left.updatedAt));
}

/** Insert or replace a scene that the server returned. */
export async function cacheScene(scope: ProfileScope, scene: Scene): Promise<void> {
  const isListLoaded = queryClient.getQueryData(getScenesKey(scope)) !== undefined;
  await setPersistedQueryData<Scene[]>(getScenesKey(scope), (scenes = []) =>
    sortScenes([scene, ...scenes.filter(({ id }) => id !== scene.id)]),
  );
  if (!isListLoaded) void invalidateScenes(scope);
}

/** Apply a change that the server has already made, such as a tutor turn. */
export function updateCachedScene(
  scope: ProfileScope,
  sceneId: string,
  getNextScene: (scene: Scene) => Scene,
): Promise<void> {
  return setPersistedQueryData<Scene[]>(
    getScenesKey(scope),
    (scenes) =>
      scenes &&
      sortScenes(scenes.map((scene) => (scene.id === sceneId ? getNextScene(scene) : scene))),
  );
}

export function evictCachedScene(scope: ProfileScope, sceneId: string): Promise<void> {
  return setPersistedQueryData<Scene[]>(getScenesKey(scope), (scenes) =>
    scenes?.filter(({ id }) => id !== sceneId),
  );
}

function ignoreNotFound(error: unknown): null {
  if (hasErrorCode(error, 'not_found')) return null;
  throw error;
}

/** Resolve to null when the server has no scene with `sceneId`. */
export async function fetchScene(sceneId: string): Promise<Scene | null> {
  const response = await apiClient.get<Scene>(`/scenes/${sceneId}`).catch(ignoreNotFound);
  return response?.data ?? null;
}

/** A metered call: run it inside `sendAiRequest`. The scene takes `requestId` as its id. */
export async function postSceneAnalysis({ photo, ...fields }: AnalysisRequest): Promise<Scene> {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  // React Native's FormData takes a file descriptor where the DOM types allow only a Blob.
  form.append('photo', photo as Blob);
  const response = await apiClient.post<Scene>('/scenes/analyse', form);
  return response.data;
}

export async function updateScene(
  scope: ProfileScope,
  sceneId: string,
  changes: SceneChanges,
): Promise<void> {
  const response = await apiClient.patch<Scene>(`/scenes/${sceneId}`, changes);
  await cacheScene(scope, response.data);
}

/** Delete the scene on the server. One that is already deleted counts as a success. */
export async function deleteScene(sceneId: string): Promise<void> {
  await apiClient.delete(`/scenes/${sceneId}`).catch(ignoreNotFound);
}
