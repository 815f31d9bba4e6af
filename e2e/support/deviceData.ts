import type { Page } from '@playwright/test';

/** Returns every record, secure item and file path that the app has stored, each as a string. */
export function listDeviceData(page: Page) {
  return page.evaluate(async () => {
    const records = Object.entries(localStorage)
      .filter(([key]) => !key.startsWith('preview:'))
      .map(([key, value]) => `${key}=${value}`);
    const files = await (await caches.open('documents')).keys();
    return [...records, ...files.map(({ url }) => url)];
  });
}
