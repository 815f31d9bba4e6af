import type { Page } from '@playwright/test';

import { samplePages, type SamplePageId } from '../../dev/samples';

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

export async function tapWord(page: Page, pageId: SamplePageId, word: string) {
  const { x, y } = await getWordPosition(page, pageId, word);
  await page.touchscreen.tap(x, y);
}
