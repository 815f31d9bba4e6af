import { API_URL, expect, test } from '../support';
import { openLibrary } from '../support/libraryWords';

test('unreadable saved words', async ({ app, page, t, captureScreen }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (key.endsWith(':wordCursor')) throw new Error(`Cannot read ${key}.`);
      return getItem.call(this, key);
    };
  });
  const errorTitle = page.getByRole('heading', { name: t('errors.storage.title') });
  await app.open();
  await openLibrary(page, t);
  await expect(errorTitle).toBeVisible();
  await captureScreen('library-load-error');

  await page.evaluate(() => window.navigationRef.navigate('Practice'));
  await expect(page.getByRole('heading', { name: t('practice:title'), exact: true })).toBeVisible();
  await captureScreen('practice-load-error');
});

test('a render error', async ({ app, page, t, captureScreen }) => {
  // A profile without a name makes its avatar throw.
  await page.route(`${API_URL}/profiles`, async (route) => {
    const [profile] = await (await route.fetch()).json();
    await route.fulfill({ json: [{ ...profile, name: null }] });
  });
  await app.open();
  await expect(page.getByText(t('errors.unexpected.title'))).toBeVisible();
  await captureScreen('error-boundary');
});
