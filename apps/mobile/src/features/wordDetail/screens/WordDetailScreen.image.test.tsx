import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import { buildWordEntry, PROFILE_SCOPE } from '../../../testing/factories';
import { buildSelection } from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { useWordImageDownloads } from '../hooks/useWordImageDownloads';
import { useImageRequestStates } from '../images/imageRequests';
import { WordDetailScreen } from './WordDetailScreen';

const IMAGE_STATUS_URL = /^\/images\//;

beforeEach(() => useImageRequestStates.setState({}, true));

function ScreenWithDownloads() {
  useWordImageDownloads();
  return <WordDetailScreen />;
}

async function renderSavedWord(word = {}, options = {}) {
  await storeSavedWords(PROFILE_SCOPE, [word]);
  return renderScreen(<ScreenWithDownloads />, { params: { savedWordId: 'word-1' }, ...options });
}

async function pressGenerate(user) {
  await user.press(await screen.findByRole('button', { name: 'Generate image' }));
}

function mockImageJob(status) {
  apiMock.onPost('/image').reply(202, { status: 'pending' });
  apiMock.onGet(IMAGE_STATUS_URL).reply(200, { status });
}

async function readImageId() {
  return (await readWordRecords())[0].word.imageId;
}

test('saves an unsaved word with the id of the image that it requests', async () => {
  mockImageJob('pending');
  apiMock.onPost('/explain').reply(200, buildWordEntry());
  const params = { selection: buildSelection() };
  const { user } = renderScreen(<ScreenWithDownloads />, { params });

  await pressGenerate(user);

  await waitFor(async () =>
    expect(listPostedBodies('/image')).toMatchObject([
      { requestId: await readImageId(), term: 'mijoter', lang: 'fr' },
    ]),
  );
});

test('shows the image once its job is done', async () => {
  mockImageJob('ready');
  const { user } = await renderSavedWord();

  await pressGenerate(user);

  expect(await screen.findByLabelText('Image for “mijoter”')).toBeVisible();
});

test('shows the progress of a job from before a restart', async () => {
  mockImageJob('pending');

  await renderSavedWord({ imageId: 'image-1' });

  expect(await screen.findByText('Creating your image…')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Generate image' })).toBeNull();
});

test.each([
  ['refused', 'Image not available for this word'],
  ['failed', 'The image couldn’t be created'],
])('a %s job says "%s" and clears the image id', async (status, title) => {
  mockImageJob(status);
  const { user } = await renderSavedWord();

  await pressGenerate(user);

  expect(await screen.findByText(title)).toBeVisible();
  expect(await readImageId()).toBeNull();
});

test('a spent quota is named and clears the image id', async () => {
  const error = { code: 'quota_exceeded', quota: 'images', resetsAt: '2100-01-01T00:00:00Z' };
  apiMock.onPost('/image').reply(429, error);
  const { user } = await renderSavedWord();

  await pressGenerate(user);

  expect(await screen.findByText('No images left today')).toBeVisible();
  expect(await readImageId()).toBeNull();
});

test('does not repeat a failure when the word is reopened', async () => {
  const { user } = await renderSavedWord({}, { isOnline: false });
  await pressGenerate(user);
  await screen.findByText("You're offline");
  screen.unmount();

  await renderSavedWord();

  await screen.findByRole('button', { name: 'Generate image' });
  expect(screen.queryByText("You're offline")).toBeNull();
});

test('says that generating needs a connection', async () => {
  const { user } = await renderSavedWord({}, { isOnline: false });

  await pressGenerate(user);

  expect(await screen.findByText("You're offline")).toBeVisible();
});

test('finds the image although the response to its request was lost', async () => {
  apiMock.onPost('/image').timeout();
  apiMock.onGet(IMAGE_STATUS_URL).reply(200, { status: 'ready' });
  const { user } = await renderSavedWord();

  await pressGenerate(user);

  expect(await screen.findByLabelText('Image for “mijoter”')).toBeVisible();
});

test('repeats a request that never arrived with the same id', async () => {
  apiMock.onGet(IMAGE_STATUS_URL).reply(404, { code: 'not_found' });
  apiMock.onPost('/image').reply(202, { status: 'pending' });
  const { user } = await renderSavedWord({ imageId: 'image-1' });

  await pressGenerate(user);

  await waitFor(() => expect(listPostedBodies('/image')).toMatchObject([{ requestId: 'image-1' }]));
});

test('downloads an image again when its file is missing', async () => {
  mockImageJob('ready');

  await renderSavedWord({ imageId: 'image-1', imagePath: 'missing.jpg' });

  expect(await screen.findByLabelText('Image for “mijoter”')).toBeVisible();
});

test('the flag on an image opens its report', async () => {
  mockImageJob('ready');
  const { user, navigationActions } = await renderSavedWord({ imageId: 'image-1' });

  await user.press(await screen.findByRole('button', { name: 'Report this image' }));

  expect(navigationActions).toMatchObject([
    { name: 'Report', params: { contentType: 'image', imageId: 'image-1' } },
  ]);
});
