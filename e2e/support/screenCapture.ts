import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_FRAME_COUNT = 6;

/** Returns the first frame that equals the one before it; with a spinner, the last frame. */
async function takeStableScreenshot(page: Page) {
  await page.waitForFunction(() => [...document.images].every((image) => image.complete));
  let previousFrame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

async function listViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 240)} ${failureSummary}`),
  );
}

/** Writes `screenshots/<variant>/<name>.png`. A violation fails the test without stopping it. */
export async function capturePage(page: Page, variant: string, name: string) {
  const filePath = path.join(OUTPUT_DIRECTORY, variant, `${name}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, await takeStableScreenshot(page));
  expect.soft(await listViolations(page), `axe violations on ${name}`).toEqual([]);
}
