import { expect, test } from '../support';
import { getSettingsRow, openSettings } from '../support/accountScreens';
import { getButton } from '../support/controls';
import { dragHorizontally } from '../support/drag';
import { openLibrary } from '../support/libraryWords';

test('settings and its pages', async ({ app, page, t, captureScreen }) => {
  await app.open({ parentPin: '1234' });
  await openSettings(page, t);
  await captureScreen('settings');

  await getSettingsRow(page, t('settings:language')).click();
  await captureScreen('settings-language');
  await page.getByRole('radio', { checked: true }).click();

  await getSettingsRow(page, t('settings:about.title')).click();
  await captureScreen('settings-about');
  await getButton(page, t('actions.back')).click();

  await getSettingsRow(page, t('settings:deletion.action')).click();
  await captureScreen('settings-delete-account');
});

test('AI consent', async ({ app, page, network, t, captureScreen }) => {
  await app.open();
  await openSettings(page, t);
  await getSettingsRow(page, t('settings:aiPrivacy')).click();
  await captureScreen('ai-privacy-granted');

  await getButton(page, t('consent:withdraw')).click();
  await expect(getButton(page, t('consent:allow'))).toBeVisible();
  await captureScreen('ai-privacy-withdrawn');

  await getButton(page, t('actions.done')).click();
  await page.getByRole('tab', { name: t('tabs.lookup'), exact: true }).click();
  await page.getByRole('textbox').fill('écluse');
  await page.getByRole('textbox').press('Enter');
  await expect(getButton(page, t('consent:decline'))).toBeVisible();
  await captureScreen('ai-consent');

  await network.goOffline();
  await getButton(page, t('consent:allow')).click();
  await expect(
    page.getByRole('dialog', { name: t('consent:title') }).getByRole('alert'),
  ).toBeVisible();
  await captureScreen('ai-consent-offline');
});

test('signing out with an unsent change', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ words: [{}] });
  await openLibrary(page, t);
  await expect(page.getByText('mijoter')).toBeVisible();
  await network.goOffline();
  await dragHorizontally(page.getByText('mijoter'), -150);
  await page.mouse.up();
  await expect(getButton(page, t('actions.undo'))).toBeVisible();
  await openSettings(page, t);
  await getSettingsRow(page, t('auth:signOut.action')).click();
  await captureScreen('settings-sign-out');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('auth:signOut.action') })
    .click();
  await expect(getButton(page, t('auth:signOut.confirmAnyway'))).toBeVisible();
  await captureScreen('settings-sign-out-unsynced');
});

test('a read-only profile', async ({ app, page, t, captureScreen }) => {
  await app.open({
    profiles: [{}, { name: 'Maximiliane-Charlotte Öztürk' }],
    activeProfileIndex: 1,
  });
  await openSettings(page, t);
  await captureScreen('settings-read-only');
});
