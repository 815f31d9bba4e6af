import { expect, test } from '../support';

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 960 } });

  test('the app runs in a window of phone size', async ({ app, page }) => {
    await app.open();

    const appRoot = page.frameLocator('iframe').locator('#root');

    expect(await appRoot.boundingBox()).toMatchObject({ width: 390, height: 844 });
  });

  test('the quota control spends the quotas on the server', async ({ app, page }) => {
    const { api } = await app.open();

    await page.getByRole('button', { name: 'Spent' }).click();

    await expect.poll(async () => (await api.getAccount()).usage.lookups).toBe(20);
  });
});

test('the camera starts once Settings grants access', async ({ app, page }) => {
  await app.open({ controls: { cameraAccess: 'denied' } });
  page.once('dialog', (dialog) => dialog.accept());

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});
