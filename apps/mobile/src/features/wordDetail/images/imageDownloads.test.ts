import { onlineManager } from '@tanstack/react-query';

import { openSavedWordsStore } from '../../../stores/savedWords/registry';
import { apiMock } from '../../../testing/apiMock';
import { ACCOUNT_ID, PROFILE_ID, PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { startImageDownloads } from './imageDownloads';
import { useImageRequestStates } from './imageRequests';

const IMAGE_PATH = `${ACCOUNT_ID}/${PROFILE_ID}/images/image-1.jpg`;

let files;
let stopDownloads;

beforeEach(() => {
  jest.useFakeTimers();
  useImageRequestStates.setState({}, true);
  files = createFakePorts().files;
});

afterEach(() => {
  stopDownloads();
  jest.useRealTimers();
});

async function startWithImages(imageCount) {
  const words = Array.from({ length: imageCount }, (_, index) => ({
    imageId: `image-${index + 1}`,
  }));
  await storeSavedWords(PROFILE_SCOPE, words);
  const store = openSavedWordsStore(PROFILE_SCOPE, files);
  stopDownloads = startImageDownloads({ store, scope: PROFILE_SCOPE, files });
  void store.getLoadedIndex();
  await jest.advanceTimersByTimeAsync(100);
  return store;
}

async function readImagePaths() {
  return (await readWordRecords()).map(({ imagePath }) => imagePath);
}

function mockStatus(status) {
  apiMock.onGet(/^\/images\//).reply(200, { status });
}

test('polls a pending job until its image is stored', async () => {
  mockStatus('pending');
  await startWithImages(1);

  mockStatus('ready');
  await jest.advanceTimersByTimeAsync(1_500);

  expect(await readImagePaths()).toEqual([IMAGE_PATH]);
});

test('downloads the images of all restored words', async () => {
  mockStatus('ready');

  await startWithImages(10);

  expect(await readImagePaths()).not.toContain(null);
});

test('runs at most three downloads at a time', async () => {
  mockStatus('ready');
  files.download.mockReturnValue(new Promise(() => undefined));

  await startWithImages(10);

  expect(files.download).toHaveBeenCalledTimes(3);
});

test('repeats a failed download after 30 seconds', async () => {
  mockStatus('ready');
  files.download.mockRejectedValueOnce(new Error('No space left on device'));
  await startWithImages(1);
  expect(await readImagePaths()).toEqual([null]);

  await jest.advanceTimersByTimeAsync(30_000);

  expect(await readImagePaths()).toEqual([IMAGE_PATH]);
});

test('waits for a connection', async () => {
  mockStatus('ready');
  onlineManager.setOnline(false);
  await startWithImages(1);
  expect(apiMock.history.get).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(100);

  expect(await readImagePaths()).toEqual([IMAGE_PATH]);
});

test('deletes the file of a word that was deleted during the download', async () => {
  mockStatus('ready');
  let finishDownload;
  files.download.mockReturnValue(new Promise((resolve) => (finishDownload = resolve)));
  const store = await startWithImages(1);

  await store.beginDeletion('word-1');
  finishDownload();
  await jest.advanceTimersByTimeAsync(100);

  expect(files.delete).toHaveBeenCalledWith(IMAGE_PATH);
});
