import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { dismissSnackbar } from '../../../components';
import { findOpenStore } from '../../../stores/savedWords/registry';
import { buildProfile, PROFILE_ID, PROFILE_SCOPE } from '../../../testing/factories';
import { renderScreen } from '../../../testing/renderScreen';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { LibraryScreen } from './LibraryScreen';

const WORDS = [
  { lemma: 'mijoter' },
  { lemma: 'tasse', article: 'la', translation: 'cup', reviewState: 'learning' },
  { lemma: 'œuf', translation: 'egg', reviewState: 'known', nextReviewAt: '2100-01-01T12:00:00Z' },
];

async function renderLibrary(words, options) {
  if (words) await storeSavedWords(PROFILE_SCOPE, words);
  const result = renderScreen(<LibraryScreen scenesContent={<Text>Scene list</Text>} />, options);
  await waitFor(() =>
    expect(findOpenStore(PROFILE_ID).state.getState().status).not.toBe('loading'),
  );
  return result;
}

function performDeleteAction(headword) {
  fireEvent(screen.getByText(headword), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('with words', () => {
  test('counts the due words', async () => {
    await renderLibrary(WORDS);

    expect(screen.getByText('2 words due')).toBeVisible();
    expect(screen.getByText('1 learning · 1 known')).toBeVisible();
  });

  test('with only new words, invites a first round', async () => {
    await renderLibrary([{ ...WORDS[0], reviewState: 'new' }]);

    expect(screen.getByText('Start your first round')).toBeVisible();
  });

  test('with nothing due, names the next day', async () => {
    const nextReviewAt = new Date(Date.now() + 3 * 86_400_000).toISOString();

    await renderLibrary([{ ...WORDS[2], nextReviewAt }]);

    expect(screen.getByText(/The next word is due in \d days/)).toBeVisible();
  });

  test('with nothing due, still offers a round', async () => {
    const { pressButton, navigationActions } = await renderLibrary([WORDS[2]]);

    await pressButton('Practise');

    expect(navigationActions).toMatchObject([{ name: 'Practice' }]);
  });

  test.each([
    [/^la tasse/, { name: 'WordDetail', params: { savedWordId: 'word-2' } }],
    ['Practise la tasse', { name: 'Practice', params: { wordId: 'word-2' } }],
  ])('the button %s opens its word', async (name, action) => {
    const { user, navigationActions } = await renderLibrary(WORDS);

    await user.press(screen.getAllByRole('button', { name })[0]);

    expect(navigationActions).toMatchObject([action]);
  });

  test('searches loosely', async () => {
    const { user } = await renderLibrary(WORDS);

    await user.type(screen.getByLabelText('Search words'), 'oeu');

    expect(screen.getByText('œuf')).toBeVisible();
    expect(screen.queryByText('mijoter')).toBeNull();
  });

  test('filters by review state', async () => {
    const { user } = await renderLibrary(WORDS);

    await user.press(screen.getByRole('button', { name: 'Filters' }));
    await user.press(screen.getByRole('radio', { name: 'Learning' }));

    expect(screen.getByText('la tasse')).toBeVisible();
    expect(screen.queryByText('mijoter')).toBeNull();
  });

  test('offers a way back from a search without matches', async () => {
    const { user } = await renderLibrary(WORDS);
    await user.type(screen.getByLabelText('Search words'), 'zz');

    await user.press(screen.getByRole('button', { name: 'Show all words' }));

    expect(screen.getByText('mijoter')).toBeVisible();
  });
});

describe('deleting', () => {
  test('Undo brings the word back', async () => {
    const { user } = await renderLibrary(WORDS);
    performDeleteAction('mijoter');

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('mijoter')).toBeVisible();
  });

  test('a double tap can still be undone', async () => {
    const { user } = await renderLibrary(WORDS);
    performDeleteAction('mijoter');
    performDeleteAction('mijoter');

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('mijoter')).toBeVisible();
  });

  test('writes a tombstone when Undo expires', async () => {
    await renderLibrary([WORDS[0]]);
    performDeleteAction('mijoter');
    await screen.findByText('Deleted “mijoter”');

    await act(async () => dismissSnackbar());

    expect(await readWordRecords()).toMatchObject([{ word: null, isDirty: true }]);
  });

  test('a second deletion gets its own Undo', async () => {
    const { user } = await renderLibrary(WORDS);
    performDeleteAction('mijoter');
    await screen.findByText('Deleted “mijoter”');
    performDeleteAction('la tasse');
    await screen.findByText('Deleted “la tasse”');

    await user.press(screen.getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('la tasse')).toBeVisible();
    expect(screen.queryByText('mijoter')).toBeNull();
  });

  test('is not offered to a read-only profile', async () => {
    await renderLibrary([WORDS[0]], { profile: buildProfile({ isReadOnly: true }) });

    expect(screen.getByText('This profile is read-only')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^mijoter/ })[0]).toHaveProp(
      'accessibilityActions',
      [],
    );
  });
});

describe('without words', () => {
  test.each([
    ['adult', 'Scan text or analyse a scene to start.'],
    ['teen14_17', 'Scan text or look up a word to start.'],
  ])('tells the age band %s how to start', async (ageBand, message) => {
    await renderLibrary([], { profile: buildProfile({ ageBand }) });

    expect(screen.getByText(message)).toBeVisible();
  });

  test('does not claim that nothing is saved before the first sync', async () => {
    await renderLibrary(null, { isOnline: false });

    expect(screen.getByText(/safe in your account/)).toBeVisible();
  });

  test('loads again after a storage error', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    const { user } = await renderLibrary(WORDS);

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('mijoter')).toBeVisible();
  });
});

describe('segments', () => {
  test('an adult can switch to Scenes', async () => {
    const { user } = await renderLibrary([]);

    await user.press(screen.getByRole('tab', { name: 'Scenes' }));

    expect(screen.getByText('Scene list')).toBeVisible();
  });

  test('a child has no Scenes segment', async () => {
    await renderLibrary([], { profile: buildProfile({ ageBand: 'child6_9' }) });

    expect(screen.queryByRole('tab', { name: 'Scenes' })).toBeNull();
  });
});
