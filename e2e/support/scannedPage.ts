import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { samplePages, type SamplePageId } from '../../dev/samples';
import { getButton } from './controls';

/** Returns the window position of the center of `word` on a scanned sample, at the current zoom. */
export async function getWordPosition(page: Page, pageId: SamplePageId, word: string) {
  await page.getByTestId('word-boxes').waitFor();
  const photo = (await page.getByTestId('page-photo').boundingBox())!;
  const { box } = samplePages
    .find(({ id }) => id === pageId)!
    .blocks.flatMap(({ lines }) => lines.flatMap(({ elements }) => elements))
    .find(({ text }) => text === word)!;
  return {
    x: photo.x + (box.x + box.w / 2) * photo.width,
    y: photo.y + (box.y + box.h / 2) * photo.height,
  };
}

export async function tapPhotoWord(page: Page, pageId: SamplePageId, word: string) {
  const { x, y } = await getWordPosition(page, pageId, word);
  await page.touchscreen.tap(x, y);
}

/** Photographs the camera's sample page, and waits for its words. */
export async function scanPage(page: Page, t: TFunction) {
  await getButton(page, t('camera:capture')).click();
  await expect(page.getByTestId('word-boxes')).toBeVisible();
}

export async function openTextView(page: Page, t: TFunction) {
  await scanPage(page, t);
  await page.getByRole('switch', { name: t('scan:textView') }).click();
}

export function tapTextViewWord(page: Page, word: string, index = 0) {
  return page.getByRole('link', { name: word, exact: true }).nth(index).click();
}
