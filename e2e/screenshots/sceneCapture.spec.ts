import { expect, test } from '../support';
import { openSceneCapture, takeScenePhoto } from '../support/scenes';

test('capture, preview and progress', async ({ app, page, t, network, captureScreen }) => {
  await app.open();
  await openSceneCapture(page, t);
  await captureScreen('scene-camera');

  await takeScenePhoto(page, t);
  const analyseButton = page.getByRole('button', { name: t('scenes:preview.analyse') });
  await expect(analyseButton).toBeVisible();
  await captureScreen('scene-preview');

  await network.holdRequests('/scenes/analyse');
  await analyseButton.click();
  await captureScreen('scene-analysing');
});

test('failed analyses', async ({ app, page, t, network, captureScreen }) => {
  async function captureFailure(name: string, title: string) {
    await takeScenePhoto(page, t);
    await page.getByRole('button', { name: t('scenes:preview.analyse') }).click();
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(name);
    await page.getByRole('button', { name: t('scenes:preview.retake') }).click();
  }
  await app.open({ usage: { scenes: 3 } });
  await captureFailure('scene-quota', t('quotaExceeded.scenes'));

  await network.failRequests('/scenes/analyse', 422, { code: 'no_objects_found' });
  await captureFailure('scene-no-objects', t('errors.no_objects_found.title'));

  await network.failRequests('/scenes/analyse', 422, { code: 'content_refused' });
  await captureFailure('scene-refused', t('errors.content_refused.title'));

  await network.failRequests('/scenes/analyse', 504, { code: 'provider_timeout' });
  await captureFailure('scene-timeout', t('errors.timeout.title'));

  await network.goOffline();
  await captureFailure('scene-offline', t('errors.offline.title'));
});

test('camera denied and an undecodable photo', async ({ app, page, t, captureScreen }) => {
  await app.open({ controls: { cameraAccess: 'denied' } });
  await openSceneCapture(page, t);
  await captureScreen('scene-camera-denied');

  await app.importPhoto(page.getByRole('button', { name: t('camera:import') }), {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('This is not an image.'),
  });
  await expect(page.getByText(t('camera:undecodable.title'))).toBeVisible();
  await captureScreen('scene-undecodable');
});

test('a read-only profile', async ({ app, page, t, captureScreen }) => {
  await app.open({ profiles: [{}, { name: 'Jonas' }], activeProfileIndex: 1 });
  await openSceneCapture(page, t);
  await captureScreen('scene-read-only');
});
