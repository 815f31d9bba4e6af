import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setInterfaceLanguage } from '../../../i18n';
import { PARENT_PIN_KEY } from '../../../stores/parentPin';
import { findOpenStore } from '../../../stores/savedWords/registry';
import { apiMock } from '../../../testing/apiMock';
import { ACCOUNT_ID, buildAccount, PROFILE_ID, PROFILE_SCOPE } from '../../../testing/factories';
import { PARENT_PIN, renderApp } from '../../../testing/renderApp';
import { readWordRecords, storeSavedWords } from '../../../testing/words';

const SIGN_IN = { name: 'Sign in' };

async function openSettings(words = [{}]) {
  await storeSavedWords(PROFILE_SCOPE, words);
  const app = await renderApp({ parentPin: PARENT_PIN });
  await app.pressControl('Settings', 'tab');
  return app;
}

async function changeWordOffline() {
  apiMock.onPost(/words\/sync$/).networkError();
  await act(() => findOpenStore(PROFILE_ID).updateWord('word-1', { reviewState: 'known' }));
}

afterEach(() => act(() => setInterfaceLanguage('en')));

test('switches the interface language at once', async () => {
  const { pressControl } = await openSettings();

  await pressControl(/Interface language/);
  await pressControl('Svenska', 'radio');

  expect(await screen.findByRole('heading', { name: 'Inställningar' })).toBeOnTheScreen();
});

test('shares the saved words', async () => {
  const { pressControl, ports } = await openSettings();

  await pressControl(/Export words/);

  expect(ports.sharing.shareTextFile).toHaveBeenCalledWith(
    expect.objectContaining({ content: expect.stringContaining('mijoter') }),
  );
});

test('says when there are no words to export', async () => {
  const { pressControl } = await openSettings([]);

  await pressControl(/Export words/);

  expect(await screen.findByText('Save a word first, then export it.')).toBeOnTheScreen();
});

test('withdraws AI consent', async () => {
  apiMock
    .onPatch('/account', { aiConsentProvider: null })
    .reply(200, buildAccount({ hasAiConsent: false }));
  const { pressControl } = await openSettings();

  await pressControl(/What is sent to the AI/);
  await pressControl('Withdraw permission');

  expect(await screen.findByText('Nothing is being sent')).toBeOnTheScreen();
});

test('signing out keeps the saved words on the phone', async () => {
  const { pressControl } = await openSettings();

  await pressControl(/Sign out/);
  await pressControl('Sign out');

  expect(await screen.findByRole('button', SIGN_IN)).toBeOnTheScreen();
  expect(await readWordRecords()).toHaveLength(1);
});

test('signing out warns of a change that cannot be synced', async () => {
  const { pressControl } = await openSettings();
  await changeWordOffline();

  await pressControl(/Sign out/);
  await pressControl('Sign out');

  expect(await screen.findByText('1 change hasn’t synced')).toBeOnTheScreen();
});

test('signing out anyway keeps the unsent change', async () => {
  const { pressControl } = await openSettings();
  await changeWordOffline();

  await pressControl(/Sign out/);
  await pressControl('Sign out');
  await pressControl('Sign out anyway');

  expect(await screen.findByRole('button', SIGN_IN)).toBeOnTheScreen();
  expect(await readWordRecords()).toMatchObject([{ isDirty: true }]);
});

test('deleting the account erases its records, files and PIN', async () => {
  apiMock.onDelete('/account').reply(204);
  const { pressControl, ports } = await openSettings();

  await pressControl(/Delete account/);
  await pressControl('Delete forever');

  await waitFor(async () => expect(await ports.secureStorage.getItem(PARENT_PIN_KEY)).toBeNull());
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(ports.files.delete).toHaveBeenCalledWith(ACCOUNT_ID);
});

test('a failed deletion shows the error and erases nothing', async () => {
  apiMock.onDelete('/account').networkError();
  const { pressControl } = await openSettings();

  await pressControl(/Delete account/);
  await pressControl('Delete forever');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await readWordRecords()).toHaveLength(1);
});
