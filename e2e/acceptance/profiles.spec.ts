import { createEmailAddress, expect, test } from '../support';
import {
  CHILD,
  choosePin,
  FAMILY,
  getProfileTile,
  openProfilePicker,
  openSettings,
  signInWithEmail,
} from '../support/accountScreens';
import { getButton, getHeading } from '../support/controls';
import { listDeviceData } from '../support/deviceData';

const ADD_PROFILE = /^Add profile/;

test('acceptance check 1: a new account creates an adult profile and gets five tabs', async ({
  app,
  page,
}) => {
  await app.openSignedOut();

  await signInWithEmail(getButton(page, 'Sign in'), createEmailAddress());
  await expect(getHeading(page, 'Create profile')).toBeVisible();
  await page.getByLabel('Name').fill('Elif');
  await page.getByRole('radio', { name: 'Adult' }).click();
  await getButton(page, 'Save profile').click();

  await expect(page.getByRole('tab')).toHaveCount(5);
});

test('acceptance check 2: on a free account Add profile is unavailable and opens Plans', async ({
  app,
  page,
}) => {
  await app.open({ activeProfileIndex: null });

  await expect(getButton(page, ADD_PROFILE)).toHaveAccessibleName(/Unavailable/);
  await getButton(page, ADD_PROFILE).click();

  await expect(getHeading(page, 'Plans')).toBeVisible();
});

test('acceptance check 12: Pro allows a fifth profile and blocks a sixth', async ({
  app,
  page,
}) => {
  const profiles = ['Elif', 'Jonas', 'Maja', 'Luis'].map((name) => ({ name }));
  const { api } = await app.open({ plan: 'pro', profiles, activeProfileIndex: null });

  await getButton(page, 'Add profile').click();
  await page.getByLabel('Name').fill('Noor');
  await getButton(page, 'Save profile').click();
  await expect(getProfileTile(page, 'Noor')).toBeVisible();

  await expect(getButton(page, ADD_PROFILE)).toHaveAccessibleName(/Unavailable/);
  await getButton(page, ADD_PROFILE).click();
  await expect(page.getByRole('progressbar', { name: 'Profiles' })).toHaveAttribute(
    'aria-valuenow',
    '5',
  );
  await expect(api.createProfile()).rejects.toMatchObject({ response: { status: 403 } });
});

test('a name of 30 accented letters and emoji is kept', async ({ app, page }) => {
  const name = `Zoë ${'🦊'.repeat(26)}`;
  const { api } = await app.open({ profiles: [] });

  await page.getByLabel('Name').fill(name);
  await getButton(page, 'Save profile').click();

  await expect(page.getByRole('tab')).toHaveCount(5);
  expect(await api.listProfiles()).toMatchObject([{ name }]);
});

test('saving a first child profile sets the PIN and asks for AI consent', async ({
  app,
  page,
  t,
}) => {
  const { api } = await app.open({ profiles: [], hasAiConsent: false });

  await page.getByLabel('Name').fill(CHILD.name);
  await page.getByRole('radio', { name: '6–9' }).click();
  await getButton(page, 'Save profile').click();
  await choosePin(page, t);
  await getButton(page, 'Allow').click();

  await expect(page.getByRole('tab')).toHaveCount(4);
  expect(await api.getAccount()).toMatchObject({ hasAiConsent: true });
});

test('the app reopens on the last picked profile', async ({ app, page, t }) => {
  await app.open(FAMILY);
  await openProfilePicker(page, t, 'Elif');
  await getProfileTile(page, 'Jonas').click();
  await expect(getButton(page, 'Switch profile (Jonas)')).toBeVisible();

  await app.restart();

  await expect(getButton(page, 'Switch profile (Jonas)')).toBeVisible();
});

test('deleting the active profile leaves nothing of it on the phone', async ({ app, page, t }) => {
  const { profiles } = await app.open({ ...FAMILY, words: [{}], scenes: ['desk'] });
  const listProfileData = async () =>
    (await listDeviceData(page)).filter((entry) => entry.includes(profiles[0].id));
  await expect.poll(listProfileData).toContainEqual(expect.stringContaining('mijoter'));

  await openSettings(page, t);
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Delete profile').click();
  await getButton(page, 'Delete').click();

  await expect(getProfileTile(page, 'Jonas')).toBeVisible();
  await expect.poll(listProfileData).toEqual([]);
});
