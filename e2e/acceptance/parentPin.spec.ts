import { createAccount, createEmailAddress, expect, test } from '../support';
import {
  CHILD,
  CHILD_INDEX,
  choosePin,
  enterPin,
  FAMILY,
  getProfileTile,
  getSettingsRow,
  openPlans,
  openProfilePicker,
  openSettings,
  signInWithEmail,
} from '../support/accountScreens';
import { getButton, getHeading } from '../support/controls';
import { openLibrary } from '../support/libraryWords';
import { submitLookup } from '../support/lookup';

const LOCKED_FAMILY = { ...FAMILY, activeProfileIndex: CHILD_INDEX };
const PIN_TITLE = 'Ask a grown-up';

test('an adult profile needs the PIN after a child profile was open, also after a restart', async ({
  app,
  page,
  t,
}) => {
  await app.open(FAMILY);
  await openProfilePicker(page, t, 'Elif');
  await getProfileTile(page, 'Deniz').click();
  await expect(page.getByRole('tab')).toHaveCount(4);

  await app.restart();
  await openProfilePicker(page, t, 'Deniz');
  await getProfileTile(page, 'Elif').click();
  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
  await enterPin(page);

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('five wrong PINs block entry, also when a restart comes between and after them', async ({
  app,
  page,
  t,
}) => {
  async function requestAdultProfile() {
    await app.restart();
    await openProfilePicker(page, t, 'Deniz');
    await getProfileTile(page, 'Elif').click();
  }
  // The block must not expire while the app restarts.
  await page.clock.setFixedTime(Date.now());
  await app.open(LOCKED_FAMILY);
  await requestAdultProfile();
  for (const pin of ['0000', '1111', '2222', '3333']) await enterPin(page, pin);
  await expect(page.getByText('Wrong PIN. 1 try left.')).toBeVisible();

  await requestAdultProfile();
  await enterPin(page, '4444');
  await expect(page.getByRole('timer')).toBeVisible();
  await requestAdultProfile();

  await expect(page.getByRole('timer')).toHaveText('Try again in 60 seconds');
  await expect(getButton(page, '1')).toBeDisabled();
});

test('the lock holds when the open child profile is deleted on another phone', async ({
  app,
  page,
}) => {
  const { api, profiles } = await app.open(LOCKED_FAMILY);
  await expect(page.getByRole('tab')).toHaveCount(4);

  await api.client.delete(`/profiles/${profiles[CHILD_INDEX].id}`);
  await app.restart();
  await getProfileTile(page, 'Elif').click();

  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
});

test('the lock holds when the open child profile is made adult on another phone', async ({
  app,
  page,
}) => {
  const { api, profiles } = await app.open(LOCKED_FAMILY);
  await expect(page.getByRole('tab')).toHaveCount(4);

  await api.client.patch(`/profiles/${profiles[CHILD_INDEX].id}`, { ageBand: 'adult' });
  await app.restart();
  await getProfileTile(page, 'Deniz').click();

  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
});

test('Create profile needs the PIN when the only profile, a child’s, is deleted elsewhere', async ({
  app,
  page,
}) => {
  const { api, profiles } = await app.open({ profiles: [CHILD] });
  await expect(page.getByRole('tab')).toHaveCount(4);

  await api.client.delete(`/profiles/${profiles[0].id}`);
  await app.restart();

  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
});

test('a child cannot buy Pro without the PIN', async ({ app, page, t }) => {
  const { api } = await app.open({ profiles: [CHILD] });
  await openPlans(page, t);

  await getButton(page, /^Upgrade/).click();
  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
  await getButton(page, 'Back').last().click();

  await expect(getHeading(page, 'Free plan')).toBeVisible();
  expect(await api.getAccount()).toMatchObject({ plan: 'free' });
});

test('a child’s lookup continues once a parent has allowed the AI with the PIN', async ({
  app,
  page,
  t,
}) => {
  await app.open({ profiles: [CHILD], hasAiConsent: false });
  await submitLookup(page, t, 'igelkott');

  await getButton(page, 'Allow').click();
  await enterPin(page);

  await expect(getHeading(page, 'Examples')).toBeVisible();
});

test('a restart does not skip choosing a PIN for an account that has a child', async ({
  app,
  page,
}) => {
  await app.open({ ...FAMILY, parentPin: null });
  await expect(getHeading(page, 'Choose a parent PIN')).toBeVisible();

  await app.restart();

  await expect(getHeading(page, 'Choose a parent PIN')).toBeVisible();
});

test('a forgotten PIN is replaced through the emailed sign-in, with nothing lost', async ({
  app,
  page,
  t,
}) => {
  const account = await createAccount({ profiles: [CHILD], words: [{}] });
  await app.openAccount(account);
  await openSettings(page, t);
  await getButton(page, 'Edit profile').click();

  await signInWithEmail(getButton(page, 'Forgot PIN?'), account.email);
  await choosePin(page, t, '8642');
  await expect(getHeading(page, 'Edit profile')).toBeVisible();
  await app.restart();
  await openLibrary(page, t);
  await expect(page.getByText('mijoter')).toBeVisible();
  await openSettings(page, t);
  await getSettingsRow(page, 'Sign out').click();
  await enterPin(page, '8642');

  await expect(page.getByRole('dialog', { name: 'Sign out?' })).toBeVisible();
});

test('signing in to another account does not replace the PIN', async ({ app, page, t }) => {
  await app.open({ profiles: [CHILD] });
  await openSettings(page, t);
  await getButton(page, 'Edit profile').click();

  await signInWithEmail(getButton(page, 'Forgot PIN?'), createEmailAddress());

  await expect(page.getByText(t('parentPin:forgot.otherAccount'))).toBeVisible();
  await expect(getHeading(page, PIN_TITLE)).toBeVisible();
});
