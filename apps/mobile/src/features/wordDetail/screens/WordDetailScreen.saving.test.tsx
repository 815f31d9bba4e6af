import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { listPostedBodies } from '../../../testing/apiMock';
import { buildProfile, buildWordEntry, PROFILE_SCOPE } from '../../../testing/factories';
import { buildSelection, buildTypedSelection, MENU_ITEM } from '../../../testing/lookups';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { renderEntry } from '../testing/renderEntry';

const OTHER_MEANING = {
  context: 'Une vengeance mijotée',
  sourceType: 'scan',
  explanation: 'To plan something in secret.',
};

async function readSavedWords() {
  return (await readWordRecords()).map(({ word }) => word);
}

test('Save stores the entry with its sentence', async () => {
  const { user } = await renderEntry();

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Saved')).toBeVisible();
  expect(await readSavedWords()).toMatchObject([
    { ...buildWordEntry(), context: MENU_ITEM, sourceType: 'scan' },
  ]);
});

test('Save stores a misread word in its corrected spelling', async () => {
  const context = { text: 'Joue rnijotée', startIndex: 5 };
  const { user } = await renderEntry({
    selection: buildSelection({ term: 'rnijotée', context }),
    entry: { term: 'rnijotée', correctedTerm: 'mijotée' },
  });

  await user.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Saved');
  expect(await readSavedWords()).toMatchObject([{ term: 'mijotée', context: 'Joue mijotée' }]);
});

test('a save that storage refuses is reported and can be repeated', async () => {
  const { user } = await renderEntry();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Couldn’t use this phone’s storage')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('Practise saves the word first', async () => {
  const { user, navigationActions } = await renderEntry();

  await user.press(screen.getByRole('button', { name: 'Practise' }));

  await screen.findByText('Saved');
  const [{ id }] = await readWordRecords();
  expect(navigationActions).toMatchObject([{ name: 'Practice', params: { wordId: id } }]);
});

test('shows "Saved" for another form of a saved lemma', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'mijotait' }]);

  await renderEntry();

  expect(screen.getByText('Saved')).toBeVisible();
});

test('offers Save for the same lemma as another part of speech', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'mijoter', partOfSpeech: 'noun' }]);

  await renderEntry();

  expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
});

test('opens a word saved from this sentence offline', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ context: MENU_ITEM }]);

  await renderEntry({ isOnline: false });

  expect(screen.getByText('Saved')).toBeVisible();
  expect(screen.queryByText('Saved from another sentence')).toBeNull();
});

test('heads a word saved from another sentence, shows that one and spends nothing', async () => {
  await storeSavedWords(PROFILE_SCOPE, [OTHER_MEANING]);

  await renderEntry();

  expect(screen.getByText('Saved from another sentence')).toBeVisible();
  expect(screen.getByText('Une vengeance mijotée')).toBeVisible();
  expect(listPostedBodies('/explain')).toEqual([]);
});

test('"Explain in this sentence" leads to a second saved word for the other meaning', async () => {
  await storeSavedWords(PROFILE_SCOPE, [OTHER_MEANING]);
  const { user } = await renderEntry();

  await user.press(screen.getByRole('button', { name: 'Explain in this sentence' }));
  await user.press(await screen.findByRole('button', { name: 'Save as another meaning' }));

  await waitFor(async () =>
    expect(await readSavedWords()).toMatchObject([OTHER_MEANING, { context: MENU_ITEM }]),
  );
});

test('keeps the saved entry in view when "Explain in this sentence" fails', async () => {
  await storeSavedWords(PROFILE_SCOPE, [OTHER_MEANING]);
  const { user } = await renderEntry({ isOnline: false });

  await user.press(screen.getByRole('button', { name: 'Explain in this sentence' }));

  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.getByText('To plan something in secret.')).toBeVisible();
});

test('a typed word that matches a saved one can still be looked up', async () => {
  await storeSavedWords(PROFILE_SCOPE, [OTHER_MEANING]);
  const { user } = await renderEntry({ selection: buildTypedSelection('mijoter') });

  await user.press(screen.getByRole('button', { name: 'Look up “mijoter” anyway' }));

  expect(await screen.findByText('To cook something slowly over low heat.')).toBeVisible();
});

test('deleting a saved word offers Undo', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{}]);
  const { user } = await renderEntry({ params: { savedWordId: 'word-1' } });

  await user.press(screen.getByRole('button', { name: 'Delete from Library' }));

  expect(await screen.findByRole('button', { name: 'Undo' })).toBeVisible();
});

test('a read-only profile can read a saved word but not change it', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{}]);

  await renderEntry({
    params: { savedWordId: 'word-1' },
    profile: buildProfile({ isReadOnly: true }),
  });

  expect(screen.getByText('This profile is read-only')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Generate image' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Practise' })).toBeDisabled();
});
