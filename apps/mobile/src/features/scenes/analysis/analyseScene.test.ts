import { onlineManager } from '@tanstack/react-query';

import { getScenePhotoPath } from '../../../storage/filePaths';
import { StorageError } from '../../../storage/StorageError';
import { apiMock } from '../../../testing/apiMock';
import { PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts, FAKE_PHOTO } from '../../../testing/fakePorts';
import { buildScene, SCENE_ID } from '../../../testing/scenes';
import { analyseScene } from './analyseScene';
import { ANALYSIS_EXPIRY_MS, reconcilePhoto } from './reconcilePhoto';

const SCENE_PATH = `/scenes/${SCENE_ID}`;
let ports;

beforeEach(() => {
  ports = createFakePorts();
});
afterEach(() => jest.restoreAllMocks());

function runAnalysis() {
  const request = { ports, scope: PROFILE_SCOPE, sceneId: SCENE_ID, photoUri: FAKE_PHOTO.uri };
  return analyseScene({ ...request, lang: 'fr' });
}

function runReconciliation() {
  return reconcilePhoto(ports.files, PROFILE_SCOPE, SCENE_ID);
}

async function isPhotoStored() {
  return (await ports.files.resolveUri(getScenePhotoPath(PROFILE_SCOPE, SCENE_ID))) !== null;
}

async function simulateLostResponse() {
  apiMock.onPost('/scenes/analyse').timeoutOnce();
  await expect(runAnalysis()).rejects.toMatchObject({ code: 'timeout' });
}

function advancePastExpiry() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ANALYSIS_EXPIRY_MS + 1);
}

describe('analyseScene', () => {
  test('stores the photo before it sends anything', async () => {
    let wasPhotoStored;
    apiMock.onPost('/scenes/analyse').reply(async () => {
      wasPhotoStored = await isPhotoStored();
      return [201, buildScene()];
    });

    await runAnalysis();

    expect(wasPhotoStored).toBe(true);
  });

  test('sends the small copy', async () => {
    const append = jest.spyOn(FormData.prototype, 'append');
    apiMock.onPost('/scenes/analyse').reply(201, buildScene());

    await runAnalysis();

    const copy = expect.objectContaining({ uri: 'file:///cache/upload.jpg' });
    expect(append).toHaveBeenCalledWith('photo', copy);
  });

  test('discards the small copy', async () => {
    apiMock.onPost('/scenes/analyse').reply(201, buildScene());

    await runAnalysis();

    expect(ports.photos.discard.mock.calls).toEqual([['file:///cache/upload.jpg']]);
  });

  test('sends nothing when the photo cannot be stored', async () => {
    ports.files.storePhoto.mockRejectedValue(new Error('No space left on device'));

    await expect(runAnalysis()).rejects.toBeInstanceOf(StorageError);

    expect(apiMock.history.post).toEqual([]);
  });

  test('stores nothing while offline', async () => {
    onlineManager.setOnline(false);

    await expect(runAnalysis()).rejects.toMatchObject({ code: 'offline' });

    expect(await isPhotoStored()).toBe(false);
  });

  test.each([
    [422, 'no_objects_found', false],
    [429, 'quota_exceeded', false],
    [502, 'provider_error', false],
    [409, 'request_in_progress', true],
    [503, 'service_unavailable', true],
  ])('after %i %s, keeps the photo: %s', async (status, code, expected) => {
    apiMock.onPost('/scenes/analyse').reply(status, { code });

    await expect(runAnalysis()).rejects.toMatchObject({ code });

    expect(await isPhotoStored()).toBe(expected);
  });

  test('does not send the photo again when the lost request succeeded', async () => {
    await simulateLostResponse();
    apiMock.onGet(SCENE_PATH).reply(200, buildScene());

    await runAnalysis();

    expect(apiMock.history.post).toHaveLength(1);
  });

  test('keeps the photo when a retry is refused while the first request may still run', async () => {
    await simulateLostResponse();
    apiMock.onGet(SCENE_PATH).reply(404, { code: 'not_found' });
    apiMock.onPost('/scenes/analyse').reply(429, { code: 'throttled' });

    await expect(runAnalysis()).rejects.toMatchObject({ code: 'throttled' });

    expect(await isPhotoStored()).toBe(true);
  });
});

describe('reconcilePhoto', () => {
  test('keeps the photo while the server can still create its scene', async () => {
    await simulateLostResponse();
    apiMock.onGet(SCENE_PATH).reply(404, { code: 'not_found' });

    await runReconciliation();

    expect(await isPhotoStored()).toBe(true);
  });

  test.each([
    ['deletes it when the server has no scene', 404, { code: 'not_found' }, false],
    ['keeps it when the server has the scene', 200, buildScene(), true],
    ['keeps it when the server fails', 503, { code: 'service_unavailable' }, true],
    ['keeps it when a proxy answers 404', 404, 'Not Found', true],
  ])('for an expired photo, %s', async (_, status, body, expected) => {
    await simulateLostResponse();
    advancePastExpiry();
    apiMock.onGet(SCENE_PATH).reply(status, body);

    await Promise.allSettled([runReconciliation()]);

    expect(await isPhotoStored()).toBe(expected);
  });

  test('keeps the photo of an upload that was suspended past the expiry', async () => {
    apiMock.onGet(SCENE_PATH).reply(404, { code: 'not_found' });
    apiMock.onPost('/scenes/analyse').reply(async () => {
      advancePastExpiry();
      await runReconciliation();
      return [201, buildScene()];
    });

    await runAnalysis();

    expect(await isPhotoStored()).toBe(true);
  });
});
