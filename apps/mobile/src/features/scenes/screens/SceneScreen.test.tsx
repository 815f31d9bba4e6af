import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '../../../testing/apiMock';
import { buildProfile, PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { renderScreen } from '../../../testing/renderScreen';
import { buildScene, mockScenes, SCENE_ID, storeTestPhoto } from '../../../testing/scenes';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { SceneScreen } from './SceneScreen';

const SCENE = buildScene();
const [LAMP, NOTEBOOK, PLANT] = SCENE.objects;
const params = { sceneId: SCENE_ID };

async function renderScene({ scene = SCENE, hasPhoto = true, ...options } = {}) {
  const ports = createFakePorts();
  if (hasPhoto) await storeTestPhoto(ports.files);
  mockScenes([scene]);
  const result = renderScreen(<SceneScreen />, { params, ports, ...options });
  await screen.findByRole('heading', { name: scene.title });

  return result;
}

test('a chip opens its word with the entry of the analysis', async () => {
  const { user, navigationActions } = await renderScene();

  await user.press(screen.getAllByRole('button', { name: 'la lampe' })[0]);

  const sceneWord = { entry: LAMP.entry, sceneId: SCENE_ID, sceneBox: LAMP.box };
  expect(navigationActions).toMatchObject([{ name: 'WordDetail', params: { sceneWord } }]);
});

test('a toggle saves the word with its crop', async () => {
  const { user } = await renderScene();

  await user.press(screen.getByRole('checkbox', { name: 'Save la lampe' }));

  await screen.findByRole('button', { name: 'la lampe, saved' });
  expect(await readWordRecords()).toMatchObject([
    { word: { term: 'lampe', sourceType: 'scene', sceneId: SCENE_ID, sceneBox: LAMP.box } },
  ]);
});

test('a toggle deletes a saved word, with Undo', async () => {
  await storeSavedWords(PROFILE_SCOPE, [LAMP.entry]);
  const { user } = await renderScene();

  await user.press(await screen.findByRole('checkbox', { name: 'Save la lampe', checked: true }));

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Save la lampe' })).not.toBeChecked();
});

test('Save all words skips a saved term in any case and counts the rest', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'LAMPE', lemma: 'LAMPE' }]);
  const { pressButton } = await renderScene();

  await pressButton('Save all words');

  expect(await screen.findByText('2 words added to your Library')).toBeOnTheScreen();
});

test('offers flashcards once every word is saved', async () => {
  await storeSavedWords(PROFILE_SCOPE, [LAMP.entry, NOTEBOOK.entry, PLANT.entry]);
  const { pressButton, navigationActions } = await renderScene();

  await pressButton('Flashcards');

  expect(navigationActions).toMatchObject([{ name: 'Practice', params }]);
});

test('offers to continue a conversation that has a reply', async () => {
  const conversations = [{ ...SCENE.conversations[0], turnCount: 1 }];
  const { pressButton, navigationActions } = await renderScene({
    scene: buildScene({ conversations }),
  });

  await pressButton(/Continue the conversation/);

  expect(navigationActions).toMatchObject([{ name: 'Tutor', params }]);
});

test('without its photo, a scene shows a placeholder', async () => {
  await renderScene({ hasPhoto: false });

  expect(await screen.findByText('Photo isn’t on this phone')).toBeVisible();
});

test('without its photo, a scene still opens the tutor', async () => {
  const { pressButton, navigationActions } = await renderScene({ hasPhoto: false });

  await pressButton('Practise');

  expect(navigationActions).toMatchObject([{ name: 'Tutor', params }]);
});

test('an unreadable photo shows the placeholder', async () => {
  await renderScene();

  fireEvent(await screen.findByTestId('scene-photo'), 'error', { nativeEvent: {} });

  expect(screen.getByText('Photo isn’t on this phone')).toBeVisible();
});

test('removes a wrong word after a confirmation', async () => {
  apiMock
    .onPatch(`/scenes/${SCENE_ID}`, { removedObjectIds: [PLANT.id] })
    .reply(200, buildScene({ objects: [LAMP, NOTEBOOK] }));
  const { pressButton } = await renderScene();

  await pressButton('More options');
  await pressButton('Remove a wrong word');
  await pressButton('Remove la plante');
  await pressButton('Remove');

  expect(await screen.findByText('Scene saved · 2 words')).toBeVisible();
  await waitFor(() => expect(screen.queryByText('la plante')).toBeNull());
});

test('the last word cannot be removed', async () => {
  const { pressButton } = await renderScene({ scene: buildScene({ objects: [LAMP] }) });

  await pressButton('More options');

  expect(await screen.findByRole('button', { name: 'Remove a wrong word' })).toBeDisabled();
});

test('a read-only profile cannot save words', async () => {
  await renderScene({ profile: buildProfile({ isReadOnly: true }) });

  expect(screen.getByText('This profile is read-only')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save all words' })).toBeDisabled();
  expect(screen.getByRole('checkbox', { name: 'Save la lampe' })).toBeDisabled();
});

test('says so when the scene was deleted elsewhere', async () => {
  mockScenes([]);

  renderScreen(<SceneScreen />, { params });

  expect(await screen.findByText('This is no longer here')).toBeVisible();
});

test('says so when the scene is not stored and the device is offline', async () => {
  renderScreen(<SceneScreen />, { params, isOnline: false });

  expect(await screen.findByText("You're offline")).toBeVisible();
});
