import { screen, waitFor } from '@testing-library/react-native';

import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import {
  buildChildProfile,
  buildProAccount,
  buildProfile,
  PROFILE_ID,
  PROFILE_SCOPE,
} from '../../../testing/factories';
import { renderApp } from '../../../testing/renderApp';
import { readWordRecords, storeSavedWords } from '../../../testing/words';

const JONAS = buildProfile({ id: 'jonas-id', name: 'Jonas' });

async function fillNewProfile(name) {
  const app = await renderApp({ account: buildProAccount(), activeProfile: null });
  await app.pressControl('Add profile');
  await app.user.paste(screen.getByLabelText('Name'), name);
  return app;
}

async function openProfileForm(profile) {
  const app = await renderApp({ profiles: [JONAS, profile], activeProfile: null });
  await app.pressControl('Edit profiles');
  await app.pressControl(`Edit ${profile.name}`);
  return app;
}

test('creates a profile from the chosen values', async () => {
  apiMock.onPost('/profiles').reply(201, JONAS);
  const { pressControl } = await fillNewProfile(' Jonas ');

  await pressControl('Svenska', 'radio');
  await pressControl('C1', 'radio');
  await pressControl('Save profile');

  expect(await screen.findByRole('button', { name: /^Jonas,/ })).toBeOnTheScreen();
  expect(listPostedBodies('/profiles')).toEqual([
    { name: 'Jonas', ageBand: 'adult', readingLang: 'sv', explainLang: 'en', level: 'C1' },
  ]);
});

test('names the rule for a blank name', async () => {
  const { pressControl } = await fillNewProfile('   ');

  await pressControl('Save profile');

  expect(await screen.findByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen();
});

test('keeps the draft when saving fails', async () => {
  apiMock.onPost('/profiles').networkError();
  const { pressControl } = await fillNewProfile('Jonas');

  await pressControl('Save profile');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Jonas');
});

test('asks before discarding a draft', async () => {
  const { pressControl } = await fillNewProfile('Jonas');

  await pressControl('Back');
  await pressControl('Discard');

  expect(await screen.findByText('Who’s reading?')).toBeOnTheScreen();
});

test('does not save a child profile when no PIN is chosen', async () => {
  const { pressControl } = await fillNewProfile('Deniz');
  await pressControl('6–9', 'radio');
  await pressControl('Save profile');
  await screen.findByText('Choose a parent PIN');

  await pressControl('Back');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Deniz');
  expect(listPostedBodies('/profiles')).toEqual([]);
});

test('saves a child profile once a PIN is chosen', async () => {
  apiMock.onPost('/profiles').reply(201, buildChildProfile());
  const { pressControl, enterPin } = await fillNewProfile('Deniz');
  await pressControl('6–9', 'radio');

  await pressControl('Save profile');
  await enterPin();
  await enterPin();

  expect(await screen.findByRole('button', { name: /^Deniz,/ })).toBeOnTheScreen();
});

test('shows a first profile that was created although its response was lost', async () => {
  const { user, pressControl, server } = await renderApp({ profiles: [] });
  apiMock.onPost('/profiles').reply(() => {
    server.profiles = [JONAS];
    return [504];
  });
  await user.paste(await screen.findByLabelText('Name'), 'Jonas');

  await pressControl('Save profile');

  expect(await screen.findByRole('button', { name: /^Jonas,/ })).toBeOnTheScreen();
});

test('a read-only profile can be deleted but not saved', async () => {
  await openProfileForm(buildProfile({ isReadOnly: true }));

  expect(screen.getByRole('button', { name: 'Delete profile' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Save profile' })).toBeNull();
});

test('deleting a profile erases its saved words', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{}]);
  apiMock.onDelete(`/profiles/${PROFILE_ID}`).reply(204);
  const { pressControl, server } = await openProfileForm(buildProfile());
  server.profiles = [JONAS];

  await pressControl('Delete profile');
  await pressControl('Delete');

  await waitFor(() => expect(screen.queryByLabelText('Name')).toBeNull());
  expect(await readWordRecords()).toEqual([]);
});

test('a failed deletion keeps the saved words', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{}]);
  apiMock.onDelete(`/profiles/${PROFILE_ID}`).networkError();
  const { pressControl } = await openProfileForm(buildProfile());

  await pressControl('Delete profile');
  await pressControl('Delete');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await readWordRecords()).toHaveLength(1);
});
