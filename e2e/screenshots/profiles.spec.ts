import { expect, test } from '../support';
import { FAMILY, getProfileTile, openProfilePicker } from '../support/accountScreens';
import { getButton, getHeading } from '../support/controls';

test('sign-in', async ({ app, page, network, t, captureScreen }) => {
  await app.openSignedOut();
  await expect(page.getByText('das Buch')).toBeVisible();
  await captureScreen('sign-in');

  await network.goOffline();
  await getButton(page, t('auth:signIn')).click();
  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('sign-in-offline');
});

test('loading, failed, then the first profile', async ({
  app,
  page,
  network,
  t,
  captureScreen,
}) => {
  const stopFailing = await network.failRequests('/profiles', 503, { code: 'service_unavailable' });
  const releaseRequests = await network.holdRequests('/profiles');
  await app.open({ profiles: [] });
  await captureScreen('profile-picker-loading');

  releaseRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('profile-picker-error');

  await stopFailing();
  await getButton(page, t('actions.retry')).click();
  await expect(getHeading(page, t('profiles:form.createTitle'))).toBeVisible();
  await captureScreen('profile-form-first');

  await getButton(page, t('profiles:form.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('profile-form-invalid');
});

test('picking and creating', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ ...FAMILY, activeProfileIndex: null });
  await expect(getProfileTile(page, 'Deniz')).toBeVisible();
  await captureScreen('profile-picker');

  await getButton(page, t('profiles:picker.add')).click();
  await page.getByRole('textbox').fill('Maja');
  await page.getByRole('radio', { name: '6–9' }).click();
  await captureScreen('profile-form');

  await network.goOffline();
  await getButton(page, t('profiles:form.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('profile-form-offline');

  await getButton(page, t('actions.back')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('profile-form-discard');
});

test('after a downgrade', async ({ app, page, t, captureScreen }) => {
  const name = 'Maximiliane-Charlotte Öztürk';
  await app.open({ profiles: [{}, { name, ageBand: 'teen14_17' }] });
  await openProfilePicker(page, t, 'Elif');
  await captureScreen('profile-picker-read-only');

  await getButton(page, t('profiles:picker.edit')).click();
  await captureScreen('profile-picker-editing');

  await getButton(page, t('profiles:picker.editProfile', { name })).click();
  await captureScreen('profile-form-read-only');

  await getButton(page, t('profiles:delete.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('profile-form-delete');
});

test('at the cap', async ({ app, page, captureScreen }) => {
  await app.open({ activeProfileIndex: null });
  await expect(getProfileTile(page, 'Elif')).toBeVisible();
  await captureScreen('profile-picker-cap');
});
