import type { Page } from '@playwright/test';

import { expect, getSamplePath, test } from '../support';
import { openLibrary } from '../support/libraryWords';
import { getWordDetail } from '../support/lookup';
import { getWordPosition, scanPage, tapPhotoWord } from '../support/scannedPage';

/** Moves two fingers apart around `center`, which zooms in about threefold. */
async function performPinch(page: Page, center: { x: number; y: number }) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset: number) => [
    { id: 0, x: center.x - offset, y: center.y },
    { id: 1, x: center.x + offset, y: center.y },
  ];
  for (let offset = 20; offset <= 100; offset += 10) {
    const type = offset === 20 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: getTouchPoints(offset) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('acceptance check 4: a tapped word of a scanned menu is explained with examples', async ({
  app,
  page,
  t,
}) => {
  await app.open();

  await scanPage(page, t);
  await tapPhotoWord(page, 'fr-menu', 'mijotée');

  await expect(getWordDetail(page, t).getByText('Joue de bœuf mijotée')).toBeVisible();
  await expect(getWordDetail(page, t).getByText(/slowly/)).toBeVisible();
  await expect(getWordDetail(page, t).getByRole('heading', { name: 'Examples' })).toBeVisible();
});

test('acceptance check 5: with the camera denied, Scan explains why and imports a photo', async ({
  page,
  app,
}) => {
  await app.open({ controls: { cameraAccess: 'denied' } });

  await expect(page.getByText(/needs the camera to find the words/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  const importButton = page.getByRole('button', { name: 'Import from photos' });
  await app.importPhoto(importButton, getSamplePath('fr-menu'));

  await expect(page.getByTestId('word-boxes')).toBeVisible({ timeout: 90_000 });
});

test('a tap selects the word under the finger after zooming in', async ({ app, page, t }) => {
  await app.open();
  await scanPage(page, t);

  await performPinch(page, await getWordPosition(page, 'fr-menu', 'beurre'));
  await expect
    .poll(async () => (await page.getByTestId('page-photo').boundingBox())?.width)
    .toBeGreaterThan(700);
  await tapPhotoWord(page, 'fr-menu', 'bœuf');

  await expect(getWordDetail(page, t).getByRole('heading', { name: /bœuf/ })).toBeVisible();
});

test('a scan survives a change of tab', async ({ app, page, t }) => {
  await app.open();
  await scanPage(page, t);

  await openLibrary(page, t);
  await page.getByRole('tab', { name: 'Scan' }).click();

  await expect(page.getByTestId('word-boxes')).toBeVisible();
});
