import { screen } from '@testing-library/react-native';

import { queryClient } from '../../../api/queryClient';
import { cacheScene } from '../../../api/scenes';
import { apiMock } from '../../../testing/apiMock';
import { PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { renderScreen } from '../../../testing/renderScreen';
import { buildScene, mockScenes, SCENE_ID, storeTestPhoto } from '../../../testing/scenes';
import { SceneList } from './SceneList';

async function storeSceneAndRestart() {
  await cacheScene(PROFILE_SCOPE, buildScene());
  queryClient.clear();
}

test('a row shows the date, the word count and the last message', async () => {
  const ports = createFakePorts();
  await storeTestPhoto(ports.files);
  mockScenes();

  renderScreen(<SceneList />, { ports });

  expect(await screen.findByText('8 January 2025 · 3 words')).toBeVisible();
  expect(screen.getByText('Demande à ta collègue d’allumer la lampe.')).toBeVisible();
});

test('a row says when the photo is missing', async () => {
  mockScenes();

  renderScreen(<SceneList />);

  expect(await screen.findByText('Photo isn’t on this phone')).toBeVisible();
});

test('a row opens its scene', async () => {
  mockScenes();
  const { user, navigationActions } = renderScreen(<SceneList />);

  await user.press(await screen.findByRole('button', { name: /Au bureau/ }));

  expect(navigationActions).toMatchObject([{ name: 'Scene', params: { sceneId: SCENE_ID } }]);
});

test('a row resumes a conversation in progress above its scene', async () => {
  const conversations = [{ ...buildScene().conversations[0], turnCount: 1 }];
  mockScenes([buildScene({ conversations })]);
  const { user, navigationActions } = renderScreen(<SceneList />);

  await user.press(await screen.findByRole('button', { name: /Au bureau/ }));

  expect(navigationActions).toMatchObject([{ name: 'Scene' }, { name: 'Tutor' }]);
});

test('shows a spinner while the scenes load', async () => {
  apiMock.onGet('/scenes').reply(() => new Promise(() => undefined));

  renderScreen(<SceneList />);

  expect(await screen.findByRole('progressbar')).toBeVisible();
});

test('the empty state leads to the camera', async () => {
  mockScenes([]);
  const { user, navigationActions } = renderScreen(<SceneList />);

  await user.press(await screen.findByRole('button', { name: 'Photograph a scene' }));

  expect(navigationActions).toMatchObject([{ name: 'Home', params: { screen: 'SceneCapture' } }]);
});

test('Retry loads the scenes after a failure', async () => {
  apiMock.onGet('/scenes').replyOnce(503, { code: 'service_unavailable' });
  mockScenes();
  const { user } = renderScreen(<SceneList />);

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Au bureau')).toBeVisible();
});

test('shows the stored scenes on a cold start offline', async () => {
  await storeSceneAndRestart();

  renderScreen(<SceneList />, { isOnline: false });

  expect(await screen.findByText('Au bureau')).toBeVisible();
  expect(screen.getByText("You're offline")).toBeVisible();
});

test('keeps the stored scenes when a refresh fails', async () => {
  await storeSceneAndRestart();
  apiMock.onGet('/scenes').reply(503, { code: 'service_unavailable' });

  renderScreen(<SceneList />);

  expect(await screen.findByText('Your newest scenes may be missing here.')).toBeVisible();
  expect(screen.getByText('Au bureau')).toBeVisible();
});
