import { expect, test } from '../support';
import { getButton } from '../support/controls';
import { closeWordDetail } from '../support/lookup';
import { openTextView, scanPage, tapPhotoWord } from '../support/scannedPage';

const SAVED_WORDS = [
  { term: 'chèvre', lemma: 'chèvre' },
  { term: 'beurre', lemma: 'beurre' },
  { term: 'poireaux', lemma: 'poireau' },
];

const BLANK_PHOTO = {
  name: 'blank.png',
  mimeType: 'image/png',
  buffer: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAB4AAAAoCAAAAADMeBXOAAAAGUlEQVQ4y2MsZ8AHmBhGpUelR6VHpYeYNAAGtgDHXRzlzwAAAABJRU5ErkJggg==',
    'base64',
  ),
};

test('viewfinder and result', async ({ page, app, t, captureScreen }) => {
  await app.open({ words: SAVED_WORDS });
  await expect(page.getByRole('button', { name: t('camera:capture') })).toBeEnabled();
  await captureScreen('scan-viewfinder');

  await scanPage(page, t);
  await expect(page.getByText(t('scan:savedCount', { count: 3 }))).toBeVisible();
  await captureScreen('scan-result');

  await tapPhotoWord(page, 'fr-menu', 'mijotée');
  await closeWordDetail(page, t);
  await getButton(page, t('scan:suggestWords')).click();
  await expect(page.getByRole('button', { name: /^mijotée/ })).toBeVisible();
  await captureScreen('scan-suggestions');
});

test('text view with few lookups left', async ({ page, app, t, captureScreen }) => {
  await app.open({
    profiles: [{ readingLang: 'de' }],
    words: [{ term: 'Schloss', lemma: 'Schloss', lang: 'de' }],
    usage: { lookups: 17 },
  });
  await openTextView(page, t);
  await expect(page.getByRole('link', { name: 'Gewitter' })).toBeVisible();
  await captureScreen('scan-text-view');
});

test('suggestion states', async ({ page, app, network, t, captureScreen }) => {
  await app.open({ usage: { suggestions: 10 } });
  await scanPage(page, t);

  await network.goOffline();
  await getButton(page, t('scan:suggestWords')).click();
  await expect(page.getByText(t('errors.offline.title'))).toBeVisible();
  await captureScreen('scan-suggestions-offline');

  await network.goOnline();
  const releaseRequests = await network.holdRequests('/suggest');
  await getButton(page, t('actions.retry')).click();
  await expect(page.getByText(t('scan:suggestions.loading'))).toBeVisible();
  await captureScreen('scan-suggestions-loading');

  releaseRequests();
  await expect(page.getByText(t('quotaExceeded.suggestions'))).toBeVisible();
  await captureScreen('scan-suggestions-quota');

  await page.route('**/suggest', (route) => route.fulfill({ json: { suggestions: [] } }));
  await getButton(page, t('scan:suggestions.hide')).click();
  await getButton(page, t('scan:suggestWords')).click();
  await expect(page.getByText(t('scan:suggestions.empty.title'))).toBeVisible();
  await captureScreen('scan-suggestions-empty');
});

test('read-only profile', async ({ page, app, t, captureScreen }) => {
  await app.open({ profiles: [{}, { name: 'Jonas' }], activeProfileIndex: 1 });
  await scanPage(page, t);
  await captureScreen('scan-read-only');
});

for (const [cameraAccess, textKey] of [
  ['undetermined', 'camera:useCamera'],
  ['denied', 'camera:openSettings'],
  ['unavailable', 'camera:unavailable.title'],
] as const) {
  test(`camera ${cameraAccess}`, async ({ page, app, t, captureScreen }) => {
    await app.open({ controls: { cameraAccess } });
    await expect(page.getByText(t(textKey), { exact: true })).toBeVisible();
    await captureScreen(`scan-camera-${cameraAccess}`);
  });
}

test('photos without words', async ({ page, app, t, captureScreen }) => {
  await app.open();
  const importButton = page.getByRole('button', { name: t('camera:import') });

  await app.importPhoto(importButton, { ...BLANK_PHOTO, buffer: Buffer.from('not an image') });
  await expect(page.getByText(t('camera:undecodable.title'))).toBeVisible();
  await captureScreen('scan-undecodable');

  let releaseRecognizer!: () => void;
  const released = new Promise<void>((resolve) => (releaseRecognizer = resolve));
  await page.context().route('**/tesseract/**', (route) => released.then(() => route.fallback()));
  await app.importPhoto(importButton, BLANK_PHOTO);
  await expect(page.getByText(t('scan:recognizing.title'))).toBeVisible();
  await captureScreen('scan-recognizing');

  releaseRecognizer();
  await expect(page.getByText(t('scan:noText.title'))).toBeVisible({ timeout: 60_000 });
  await captureScreen('scan-no-text');
});
