import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildAccount, PROFILE_SCOPE } from '../../../testing/factories';
import { createFakePorts, FAKE_PHOTO } from '../../../testing/fakePorts';
import { storeSavedWords } from '../../../testing/words';
import { MENU_BLOCKS, renderScan } from '../testing/renderScan';

const TOUCH_ON_BEURRE = [{ state: State.BEGAN }, { state: State.ACTIVE, x: 180, y: 70 }];
const BEURRE_SELECTION = {
  term: 'beurre',
  lang: 'fr',
  sourceType: 'scan',
  context: { text: 'Raie au beurre 19', startIndex: 8 },
};

function createPorts(recognize) {
  return createFakePorts({ textRecognition: { recognize } });
}

test.each([
  ['page-tap', 'WordDetail'],
  ['page-long-press', 'TermEditor'],
])('%s on a word opens %s with its sentence', async (gestureId, routeName) => {
  const { navigationActions } = await renderScan();
  await screen.findByText('7 words found');

  act(() => fireGestureHandler(getByGestureTestId(gestureId), TOUCH_ON_BEURRE));

  expect(navigationActions).toEqual([{ name: routeName, params: { selection: BEURRE_SELECTION } }]);
});

test('a word of the text view opens Word detail', async () => {
  const { user, navigationActions } = await renderScan();
  await screen.findByText('7 words found');

  await user.press(screen.getByRole('switch', { name: 'Text view' }));
  await user.press(await screen.findByRole('link', { name: 'beurre' }));

  expect(navigationActions).toEqual([
    { name: 'WordDetail', params: { selection: BEURRE_SELECTION } },
  ]);
});

test('counts the saved words of the page, ignoring case', async () => {
  await storeSavedWords(PROFILE_SCOPE, [{ term: 'raie', lemma: 'raie' }]);

  await renderScan();

  expect(await screen.findByText('7 words found · 1 already saved')).toBeVisible();
});

test('changing the language parses the page by its rules', async () => {
  const { user } = await renderScan();

  await user.press(screen.getByRole('button', { name: 'Language: French' }));
  await user.press(await screen.findByRole('radio', { name: 'English' }));

  expect(await screen.findByText('6 words found')).toBeVisible();
});

test('shows the lookups left once they run low', async () => {
  const usage = { ...buildAccount().usage, lookups: 15 };

  await renderScan({ account: buildAccount({ usage }) });

  expect(await screen.findByText('5 lookups left today')).toBeVisible();
});

test('shows progress while the photo is recognized', async () => {
  await renderScan({ ports: createPorts(() => new Promise(() => {})) });

  expect(screen.getByText('Finding the words…')).toBeVisible();
});

test('a photo without text asks for better light', async () => {
  await renderScan({ ports: createPorts(async () => []) });

  expect(await screen.findByText('No readable text; try better light.')).toBeVisible();
});

test('a failed recognition can be retried', async () => {
  const recognize = jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(MENU_BLOCKS);
  const { user } = await renderScan({ ports: createPorts(recognize) });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('7 words found')).toBeVisible();
});

test.each(['Next page', 'Close the scan'])('%s deletes the photo', async (name) => {
  const { user, ports } = await renderScan();

  await user.press(await screen.findByRole('button', { name }));

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeVisible();
  expect(ports.photos.discard).toHaveBeenCalledWith(FAKE_PHOTO.uri);
});

test('leaving the profile deletes the photo', async () => {
  const { ports } = await renderScan();

  screen.unmount();

  expect(ports.photos.discard).toHaveBeenCalledWith(FAKE_PHOTO.uri);
});
