import { screen, waitFor } from '@testing-library/react-native';

import { getScenePhotoPath } from '../../storage/filePaths';
import { apiMock } from '../../testing/apiMock';
import { buildProfile, PROFILE_SCOPE } from '../../testing/factories';
import { renderScreen } from '../../testing/renderScreen';
import { buildScene, SCENE_ID } from '../../testing/scenes';
import { SceneMenu } from './SceneMenu';

const SCENE_PATH = `/scenes/${SCENE_ID}`;

async function openMenu(options?) {
  const result = renderScreen(<SceneMenu scene={buildScene()} />, options);
  const { pressButton } = result;

  async function renameScene(title) {
    await pressButton('Rename scene');
    await result.user.paste(await screen.findByLabelText('Name'), title);
    await pressButton('Save');
  }
  async function deleteScene() {
    await pressButton('Delete scene');
    await pressButton('Delete');
  }
  await pressButton('More options');
  return { ...result, renameScene, deleteScene };
}

test('sends the trimmed name', async () => {
  apiMock.onPatch(SCENE_PATH).reply(200, buildScene({ title: 'Chez moi' }));
  const { renameScene } = await openMenu();

  await renameScene(' Chez moi ');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect(apiMock.history.patch).toMatchObject([{ data: '{"title":"Chez moi"}' }]);
});

test('refuses a blank name', async () => {
  const { renameScene } = await openMenu();

  await renameScene('  ');

  expect(screen.getByText('Give the scene a name.')).toBeOnTheScreen();
  expect(apiMock.history.patch).toEqual([]);
});

test('keeps the typed name when the device is offline', async () => {
  const { renameScene } = await openMenu({ isOnline: false });

  await renameScene('Chez moi');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chez moi');
});

test.each([
  ['deletes the scene', 204, undefined],
  ['has already deleted the scene', 404, { code: 'not_found' }],
])('deletes the photo when the server %s', async (_, status, body) => {
  apiMock.onDelete(SCENE_PATH).reply(status, body);
  const { deleteScene, ports } = await openMenu();

  await deleteScene();

  const photoPath = getScenePhotoPath(PROFILE_SCOPE, SCENE_ID);
  await waitFor(() => expect(ports.files.delete).toHaveBeenCalledWith(photoPath));
});

test('keeps the photo when the scene could not be deleted', async () => {
  const { deleteScene, ports } = await openMenu({ isOnline: false });

  await deleteScene();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(ports.files.delete).not.toHaveBeenCalled();
});

test('a read-only profile can neither rename nor delete', async () => {
  await openMenu({ profile: buildProfile({ isReadOnly: true }) });

  expect(await screen.findByRole('button', { name: 'Rename scene' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete scene' })).toBeDisabled();
});
