import type { Scene, SceneObject } from '../api/types';
import type { Files } from '../ports';
import { storeScenePhoto } from '../stores/scenePhotos';
import { apiMock } from './apiMock';
import { buildWordEntry, PROFILE_ID, PROFILE_SCOPE } from './factories';

export const SCENE_ID = 'scene-1';

/** Builds a French noun whose id is `object-<term>`. */
export function buildSceneObject(article: string, term: string, translation: string): SceneObject {
  return {
    id: `object-${term}`,
    label: `${article} ${term}`,
    term,
    box: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 },
    entry: buildWordEntry({ term, lemma: term, article, translation, partOfSpeech: 'noun' }),
  };
}

export function buildScene(overrides: Partial<Scene> = {}): Scene {
  const createdAt = '2025-01-08T12:00:00Z';
  return {
    id: SCENE_ID,
    profileId: PROFILE_ID,
    title: 'Au bureau',
    lang: 'fr',
    objects: [
      buildSceneObject('la', 'lampe', 'lamp'),
      buildSceneObject('le', 'carnet', 'notebook'),
      buildSceneObject('la', 'plante', 'plant'),
    ],
    conversations: [{ id: 'conversation-1', status: 'active', turnCount: 0, createdAt }],
    lastMessageText: 'Demande à ta collègue d’allumer la lampe.',
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function mockScenes(scenes: Scene[] = [buildScene()]) {
  apiMock.onGet('/scenes').reply(200, scenes);
}

export function storeTestPhoto(files: Files, sceneId = SCENE_ID) {
  return storeScenePhoto(files, PROFILE_SCOPE, sceneId, 'file:///cache/upright.jpg');
}
