import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Locator } from '@playwright/test';

import { hasOverlap } from '../../apps/mobile/src/features/scenes/layout/positionChips';
import { createAccount, expect, getSamplePath, STATE_DIRECTORY, test } from '../support';
import { getButton } from '../support/controls';
import { openLibrary } from '../support/libraryWords';
import { getWordDetail } from '../support/lookup';
import {
  getChips,
  listStoredPhotos,
  openScene,
  openSceneList,
  PHOTO_SIZES,
  resizeStoredPhotos,
  serveCrowdedScene,
  takeScenePhoto,
} from '../support/scenes';

/** Leaves out the generated word images, which other tests create at the same time. */
async function listServerMedia() {
  const mediaDirectory = path.join(STATE_DIRECTORY, 'media');
  const names = existsSync(mediaDirectory) ? await readdir(mediaDirectory) : [];
  return names.filter((name) => name !== 'word-images');
}

async function getRects(locator: Locator) {
  const elements = await locator.all();
  return Promise.all(elements.map(async (element) => (await element.boundingBox())!));
}

test('acceptance check 3: a child has no Scene tab, and a direct call is forbidden', async ({
  app,
  page,
}) => {
  const { api, profiles } = await app.open({ profiles: [{ ageBand: 'child6_9' }] });
  const photo = new Blob([await readFile(getSamplePath('desk'))], { type: 'image/jpeg' });

  await expect(page.getByRole('tab')).toHaveText([/Scan/, /Lookup/, /Library/, /Settings/]);
  await expect(api.createScene(profiles[0], photo)).rejects.toMatchObject({
    response: { status: 403, data: { code: 'adult_only' } },
  });
});

test('acceptance check 7: an analysed scene has chips and is in the Library', async ({
  app,
  page,
  t,
}) => {
  await app.open();
  await takeScenePhoto(page, t);

  await page.getByRole('button', { name: 'Analyse' }).click();

  await expect(getChips(page, t)).toHaveCount(6);
  await expect(getChips(page, t).getByText('la lampe')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openSceneList(page, t);
  await expect(page.getByRole('button', { name: /Au bureau Today · 6 words/ })).toBeVisible();
  expect(await listServerMedia()).toEqual([]);
});

test('acceptance check 8: Save all adds 4 of 6 words when 2 are saved', async ({
  app,
  page,
  t,
}) => {
  const words = ['Lampe', 'carnet'].map((term) => ({ term, lemma: term }));
  const { scenes } = await app.open({ scenes: ['desk'], words });
  await openLibrary(page, t);
  await expect(page.getByPlaceholder('Search 2 words')).toBeVisible();
  await openScene(page, t, scenes[0]);

  await page.getByRole('button', { name: 'Save all words' }).click();

  await expect(page.getByText('4 words added to your Library')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByPlaceholder('Search 6 words')).toBeVisible();
});

test('offline after a restart, a chip opens its word', async ({ app, page, network, t }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openSceneList(page, t);
  await expect(page.getByText('Au bureau')).toBeVisible();
  await network.goOffline();
  await app.restart();
  await openScene(page, t, scenes[0]);

  await getChips(page, t).getByText('la lampe').click();

  const wordDetail = getWordDetail(page, t);
  await expect(wordDetail.getByText(scenes[0].objects[0].entry.explanation)).toBeVisible();
});

test('deleting a scene deletes its photo and keeps its saved words', async ({ app, page, t }) => {
  const { scenes } = await app.open({ scenes: ['desk'] });
  await openScene(page, t, scenes[0]);
  await page.getByRole('checkbox', { name: 'Save la lampe' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: 'Delete scene' }).click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No scenes yet')).toBeVisible();
  await expect.poll(() => listStoredPhotos(page)).toEqual([]);
  await page.getByRole('tab', { name: 'Words' }).click();
  await expect(page.getByRole('button', { name: /^la lampe/ })).toBeVisible();
});

for (const [orientation, size] of Object.entries(PHOTO_SIZES)) {
  test(`crowded chips do not overlap on a ${orientation} photo`, async ({ app, page, t }) => {
    const account = await createAccount({ scenes: ['desk'] });
    await serveCrowdedScene(page, account.scenes[0]);
    await app.openAccount(account);
    await resizeStoredPhotos(page, size);

    await openScene(page, t, account.scenes[0]);

    await expect(getChips(page, t)).toHaveCount(8);
    await expect(async () => {
      const chips = await getRects(getChips(page, t));
      const buttons = await getRects(page.getByRole('button', { name: /^(Back|More options)$/ }));
      const [photo] = await getRects(page.getByTestId('scene-photo'));
      const [panel] = await getRects(page.getByTestId('scene-panel'));
      for (const [index, chip] of chips.entries()) {
        // Rendered sizes are rounded to whole pixels.
        const inset = {
          x: chip.x + 1,
          y: chip.y + 1,
          width: chip.width - 2,
          height: chip.height - 2,
        };
        const others = [...chips.slice(0, index), ...buttons, panel];
        expect(others.filter((other) => hasOverlap(inset, other))).toEqual([]);
        expect(inset.x).toBeGreaterThan(Math.max(photo.x, 0));
        expect(inset.y).toBeGreaterThan(photo.y);
        expect(inset.x + inset.width).toBeLessThan(Math.min(photo.x + photo.width, panel.width));
      }
    }).toPass({ timeout: 15_000 });
  });
}
