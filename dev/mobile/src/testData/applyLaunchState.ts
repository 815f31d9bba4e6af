import type { SessionTokens } from '../../../../apps/mobile/src/api/types';
import { setActiveProfileId } from '../../../../apps/mobile/src/stores/activeProfile';
import { setParentPin } from '../../../../apps/mobile/src/stores/parentPin';
import { getSession } from '../../../../apps/mobile/src/stores/session';
import { startSession } from '../../../../apps/mobile/src/stores/sessionLifecycle';
import { setDevControls, type DevControls } from '../controls/devControls';
import { secureStorage } from '../ports/secureStorage';
import { storeSamplePhoto, type ScenePhoto } from './sampleImages';

/** The state that a Playwright test starts in, passed as JSON in the `launchState` parameter. */
export type LaunchState = {
  tokens: SessionTokens;
  activeProfileId: string | null;
  parentPin: string | null;
  controls: Partial<DevControls>;
  scenePhotos: ScenePhoto[];
};

export async function applyLaunchState(): Promise<void> {
  const json = new URLSearchParams(location.search).get('launchState');
  if (json === null) return;

  const { tokens, activeProfileId, parentPin, controls, scenePhotos } = JSON.parse(
    json,
  ) as LaunchState;
  setDevControls(controls);
  await startSession(secureStorage, tokens);
  await setActiveProfileId(getSession().accountId, activeProfileId);
  if (parentPin) await setParentPin(secureStorage, parentPin);
  await Promise.all(scenePhotos.map(storeSamplePhoto));
  // A reload must behave like a restart of the app, and not apply the state again.
  history.replaceState(null, '', '/');
}
