import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Scene } from '../../apps/mobile/src/api/types';
import { API_URL } from './environment';
import { openLibrary } from './libraryWords';

const LONG_GERMAN_LABELS = [
  'die Schreibtischlampe',
  'der Kaffeevollautomat',
  'die Geschirrspülmaschine',
  'der Bleistiftanspitzer',
  'die Mehrfachsteckdosenleiste',
  'das Bücherregal',
  'der Taschenrechner',
  'die Zimmerpflanze',
];

export const PHOTO_SIZES = {
  portrait: { width: 900, height: 1200 },
  landscape: { width: 1200, height: 900 },
};

export async function openSceneList(page: Page, t: TFunction) {
  await openLibrary(page, t);
  await page.getByRole('tab', { name: t('library:segments.scenes') }).click();
}

export async function openScene(page: Page, t: TFunction, { title }: Pick<Scene, 'title'>) {
  await openSceneList(page, t);
  await page.getByRole('button', { name: title }).click();
}

export function openSceneCapture(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.scene'), exact: true }).click();
}

export async function takeScenePhoto(page: Page, t: TFunction) {
  await openSceneCapture(page, t);
  await page.getByRole('button', { name: t('camera:capture') }).click();
}

export function getChips(page: Page, t: TFunction) {
  return page.getByRole('group', { name: t('scenes:photo.objects') }).getByRole('button');
}

/** Lists the URLs of the scene photos in the preview's file storage. */
export function listStoredPhotos(page: Page) {
  return page.evaluate(async () => {
    const requests = await (await caches.open('documents')).keys();
    return requests.map(({ url }) => url).filter((url) => url.includes('/scenes/'));
  });
}

/** Crops or extends every stored scene photo to `size`. */
export async function resizeStoredPhotos(page: Page, size: { width: number; height: number }) {
  await page.evaluate(
    async ({ urls, width, height }) => {
      const cache = await caches.open('documents');
      for (const url of urls) {
        const bitmap = await createImageBitmap(await (await cache.match(url))!.blob());
        const canvas = new OffscreenCanvas(width, height);
        const side = Math.max(width, height);
        canvas.getContext('2d')!.drawImage(bitmap, 0, 0, side, side);
        await cache.put(url, new Response(await canvas.convertToBlob()));
      }
    },
    { urls: await listStoredPhotos(page), ...size },
  );
}

/** Serves `scene` with eight small objects in its top left corner, all with long German labels. */
export async function serveCrowdedScene(page: Page, scene: Scene) {
  const objects = LONG_GERMAN_LABELS.map((label, index) => ({
    ...scene.objects[index % scene.objects.length],
    id: `object-${index}`,
    label,
    box: { x: 0.02 + (index % 3) * 0.07, y: 0.02 + Math.floor(index / 3) * 0.07, w: 0.06, h: 0.06 },
  }));
  await page.route(`${API_URL}/scenes?*`, (route) =>
    route.fulfill({ json: [{ ...scene, lang: 'de', objects }] }),
  );
}
