import type { Page } from '@playwright/test';

import { API_URL, expect, test } from '../support';
import { FAMILY, getSettingsRow, openSettings, signInWithEmail } from '../support/accountScreens';
import type { AppDriver } from '../support/AppDriver';
import { getButton, getHeading } from '../support/controls';
import { listDeviceData } from '../support/deviceData';
import { submitLookup } from '../support/lookup';

/** Opens an account whose words, scene photo and parent PIN are all on the phone. */
async function openAccountWithData(app: AppDriver, page: Page) {
  const account = await app.open({ ...FAMILY, words: [{}], scenes: ['desk'] });
  const expectedData = ['mijoter', '.jpg', 'parentPin'].map((text) =>
    expect.stringContaining(text),
  );
  await expect.poll(() => listDeviceData(page)).toEqual(expect.arrayContaining(expectedData));
  return account;
}

test('deleting the account leaves nothing on the phone', async ({ app, page, t }) => {
  const { api } = await openAccountWithData(app, page);
  await openSettings(page, t);

  await getSettingsRow(page, 'Delete account').click();
  await getButton(page, 'Delete forever').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => listDeviceData(page)).toEqual([]);
  await expect(api.getAccount()).rejects.toMatchObject({ response: { status: 401 } });
});

test('an account that is deleted elsewhere is erased at the next launch', async ({ app, page }) => {
  const { api } = await openAccountWithData(app, page);

  await api.client.delete('/account');
  await app.restart();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => listDeviceData(page)).toEqual([]);
});

test('scene photos are still on the phone after signing out and in', async ({ app, page, t }) => {
  const { email } = await openAccountWithData(app, page);
  await openSettings(page, t);

  await getSettingsRow(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInWithEmail(getButton(page, 'Sign in'), email);

  await expect(getHeading(page, 'Choose a parent PIN')).toBeVisible();
  expect(await listDeviceData(page)).toContainEqual(expect.stringContaining('.jpg'));
});

test('the interface language survives a restart and reaches the hosted pages', async ({
  app,
  page,
  t,
}) => {
  await app.open();
  await openSettings(page, t);
  await getSettingsRow(page, 'Interface language').click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(getHeading(page, 'Ayarlar')).toBeVisible();

  await app.restart();
  await page.getByRole('tab', { name: 'Ayarlar' }).click();
  await getSettingsRow(page, 'Gizlilik, koşullar ve katkılar').click();
  const [hostedPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link', { name: 'Gizlilik politikası' }).click(),
  ]);

  await expect(hostedPage).toHaveURL(`${API_URL}/privacy?lang=tr`);
});

test('withdrawn AI consent is asked for again at the next lookup', async ({ app, page, t }) => {
  await app.open();
  await openSettings(page, t);
  await getSettingsRow(page, 'What is sent to the AI').click();
  await getButton(page, 'Withdraw permission').click();
  await expect(page.getByText('Nothing is being sent')).toBeVisible();
  await getButton(page, 'Done').click();

  await submitLookup(page, t, 'écluse');

  await expect(getButton(page, 'Not now')).toBeVisible();
});
