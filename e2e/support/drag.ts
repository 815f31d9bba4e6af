import type { Locator } from '@playwright/test';

/** Presses the middle of `target` and moves sideways. `page.mouse.up()` completes the swipe. */
export async function dragHorizontally(target: Locator, distance: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
}
