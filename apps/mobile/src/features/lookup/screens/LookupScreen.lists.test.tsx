import { screen } from '@testing-library/react-native';

import { addDeferredLookup, storeCacheRecord } from '../../../stores/lookups';
import { PROFILE_SCOPE } from '../../../testing/factories';
import {
  buildCacheRecord,
  buildSelection,
  readCacheRecords,
  readDeferredLookups,
} from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { storeSavedWords } from '../../../testing/words';
import { LookupScreen } from './LookupScreen';

describe('recent lookups', () => {
  beforeEach(() => storeCacheRecord(PROFILE_SCOPE, buildCacheRecord()));

  test('a row reopens its word with its sentence', async () => {
    const { user, navigationActions } = renderScreen(<LookupScreen />);

    await user.press(await screen.findByRole('button', { name: /mijoter/ }));

    expect(navigationActions).toMatchObject([
      { name: 'WordDetail', params: { selection: buildSelection() } },
    ]);
  });

  test('a saved word is marked', async () => {
    await storeSavedWords(PROFILE_SCOPE, [{}]);

    renderScreen(<LookupScreen />);

    expect(await screen.findByLabelText('Saved')).toBeVisible();
  });

  test('Clear empties the list and keeps the entries free to open', async () => {
    const { user } = renderScreen(<LookupScreen />);

    await user.press(await screen.findByRole('button', { name: 'Clear' }));

    expect(await screen.findByText('Which word puzzles you?')).toBeVisible();
    expect(await readCacheRecords()).toHaveLength(1);
  });
});

describe('deferred lookups', () => {
  async function renderExpandedList() {
    await addDeferredLookup(PROFILE_SCOPE, buildSelection());
    const view = renderScreen(<LookupScreen />);
    await view.user.press(await screen.findByText('1 word to look up later'));
    return view;
  }

  test('a row opens its word with its sentence', async () => {
    const { user, navigationActions } = await renderExpandedList();

    await user.press(screen.getByText('Joue de bœuf mijotée'));

    expect(navigationActions).toMatchObject([
      { name: 'WordDetail', params: { selection: buildSelection() } },
    ]);
  });

  test('a word can be removed', async () => {
    const { user } = await renderExpandedList();

    await user.press(screen.getByRole('button', { name: 'Remove “mijotée”' }));

    expect(await readDeferredLookups()).toEqual([]);
  });

  test('Undo restores a removed word', async () => {
    const { user } = await renderExpandedList();
    await user.press(screen.getByRole('button', { name: 'Remove “mijotée”' }));

    await user.press(await screen.findByRole('button', { name: 'Undo' }));

    expect(await readDeferredLookups()).toEqual([buildSelection()]);
  });
});
