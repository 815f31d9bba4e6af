import { act, screen, waitFor } from '@testing-library/react-native';

import { cacheScene } from '../../../api/scenes';
import { apiMock } from '../../../testing/apiMock';
import { buildAccount, buildProfile, PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts, FAKE_PHOTO } from '../../../testing/fakePorts';
import { renderScreen } from '../../../testing/renderScreen';
import { buildScene, mockScenes } from '../../../testing/scenes';
import { SceneCaptureScreen } from './SceneCaptureScreen';

async function takePhoto(options?) {
  mockScenes([]);
  const result = renderScreen(<SceneCaptureScreen />, options);

  await result.pressButton('Take photo');
  await screen.findByRole('button', { name: 'Analyse' });
  return result;
}

function listSentValues(name) {
  return apiMock.history.post.map(({ data }) => data.get(name));
}

function replyWithScene({ data }) {
  return [201, buildScene({ id: data.get('requestId') })];
}

test('opens the scene once it is analysed', async () => {
  apiMock.onPost('/scenes/analyse').reply(replyWithScene);
  const { pressButton, navigationActions } = await takePhoto();

  await pressButton('Analyse');

  await screen.findByRole('button', { name: 'Take photo' });
  const [sceneId] = listSentValues('requestId');
  expect(navigationActions).toMatchObject([{ name: 'Scene', params: { sceneId } }]);
});

test('shows the progress while the photo is analysed', async () => {
  apiMock.onPost('/scenes/analyse').reply(() => new Promise(() => undefined));
  const { pressButton } = await takePhoto();

  await pressButton('Analyse');

  expect(await screen.findByText('Finding the words…')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Analyse' })).toBeNull();
});

test('Retake discards the photo and returns to the camera', async () => {
  const { pressButton, ports } = await takePhoto();

  await pressButton('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  expect(ports.photos.discard).toHaveBeenCalledWith(FAKE_PHOTO.uri);
});

test('keeps the photo on screen when the device is offline', async () => {
  const { pressButton } = await takePhoto({ isOnline: false });

  await pressButton('Analyse');

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByLabelText('Your photo')).toBeVisible();
});

test.each([
  [504, { code: 'provider_timeout' }, 'That took too long', 'Retry'],
  [502, { code: 'provider_error' }, 'Something went wrong, try again', 'Retry'],
  [403, { code: 'profile_read_only' }, 'This profile is read-only', 'See plans'],
  [
    429,
    { code: 'quota_exceeded', quota: 'scenes', resetsAt: '2100-01-01T00:00:00Z' },
    'No scenes left today',
    'See plans',
  ],
])('explains %i %j and offers the next step', async (status, body, title, actionLabel) => {
  apiMock.onPost('/scenes/analyse').reply(status, body);
  const { pressButton } = await takePhoto();

  await pressButton('Analyse');

  expect(await screen.findByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: actionLabel })).toBeVisible();
});

test.each([
  [422, 'no_objects_found', /Try a brighter photo/],
  [422, 'content_refused', /This photo can’t be analysed/],
  [400, 'invalid_input', /This photo can’t be analysed/],
])('offers only another photo after %i %s', async (status, code, message) => {
  apiMock.onPost('/scenes/analyse').reply(status, { code });
  const { pressButton } = await takePhoto();

  await pressButton('Analyse');

  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryByRole('button', { name: /Analyse|Retry/ })).toBeNull();
});

test('Retry reuses the request id', async () => {
  apiMock.onPost('/scenes/analyse').reply(502, { code: 'provider_error' });
  const { pressButton } = await takePhoto();
  await pressButton('Analyse');

  await pressButton('Retry');

  await waitFor(() => expect(apiMock.history.post).toHaveLength(2));
  expect(new Set(listSentValues('requestId')).size).toBe(1);
});

test('another language gets another request id', async () => {
  apiMock.onPost('/scenes/analyse').reply(502, { code: 'provider_error' });
  const { user, pressButton } = await takePhoto();
  await pressButton('Analyse');
  await screen.findByRole('button', { name: 'Retry' });

  await pressButton('Language: French');
  await user.press(await screen.findByRole('radio', { name: 'German' }));
  await pressButton('Retry');

  await waitFor(() => expect(listSentValues('lang')).toEqual(['fr', 'de']));
  expect(new Set(listSentValues('requestId')).size).toBe(2);
});

test('opens the scene of a lost response when it reaches the list', async () => {
  apiMock.onPost('/scenes/analyse').timeout();
  const { pressButton, navigationActions } = await takePhoto();
  await pressButton('Analyse');
  await screen.findByText('That took too long');

  await act(() => cacheScene(PROFILE_SCOPE, buildScene({ id: listSentValues('requestId')[0] })));

  await waitFor(() => expect(navigationActions).toMatchObject([{ name: 'Scene' }]));
});

test('asks for consent before the photo is stored or sent', async () => {
  const account = buildAccount({ hasAiConsent: false });
  const { pressButton, navigationActions, ports } = await takePhoto({ account });

  await pressButton('Analyse');

  await waitFor(() => expect(navigationActions).toMatchObject([{ name: 'AiConsent' }]));
  expect(ports.files.storePhoto).not.toHaveBeenCalled();
  expect(apiMock.history.post).toEqual([]);
});

test('offers the photo library when the camera is denied', async () => {
  const getPermission = async () => ({ status: 'denied', canAskAgain: false });

  renderScreen(<SceneCaptureScreen />, { ports: createFakePorts({ camera: { getPermission } }) });

  expect(await screen.findByText('Name the things around you')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Import from photos' })).toBeVisible();
});

test('a read-only profile gets no camera', async () => {
  renderScreen(<SceneCaptureScreen />, { profile: buildProfile({ isReadOnly: true }) });

  expect(await screen.findByText('This profile is read-only')).toBeVisible();
  expect(screen.queryByTestId('camera-preview')).toBeNull();
});
