import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { cacheScene } from '../../../api/scenes';
import { buildProfile, PROFILE_SCOPE } from '../../../testing/factories';
import { renderScreen } from '../../../testing/renderScreen';
import { buildScene } from '../../../testing/scenes';
import { readWordRecords, storeSavedWords } from '../../../testing/words';
import { PracticeScreen } from './PracticeScreen';

jest.mock('expo-haptics');

const CUP = {
  term: 'tasses',
  lemma: 'tasse',
  article: 'la',
  translation: 'cup',
  context: 'Deux tasses, merci.',
  reviewState: 'learning',
};
const LEEK = { lemma: 'poireau', translation: 'leek', sceneId: 'scene-1' };

async function renderPractice(words, options) {
  await storeSavedWords(PROFILE_SCOPE, words);
  const { user, pressButton } = renderScreen(<PracticeScreen />, options);
  await screen.findByRole('button', { name: 'Show answer' });

  async function answerCard(name) {
    await pressButton('Show answer');
    await pressButton(name);
  }
  return { user, pressButton, answerCard };
}

async function readReviewStates() {
  return (await readWordRecords()).map(({ word }) => word.reviewState);
}

describe('a card', () => {
  test('shows the word and its sentence, and hides the meaning', async () => {
    await renderPractice([CUP]);

    expect(screen.getByText('la tasse')).toBeVisible();
    expect(screen.getByText('Deux tasses, merci.')).toBeVisible();
    expect(screen.queryByText('cup')).toBeNull();
  });

  test('reversed, shows the meaning and hides the word', async () => {
    const { user } = await renderPractice([CUP]);

    await user.press(screen.getByRole('switch', { name: 'Meaning first' }));

    expect(screen.getByText('cup')).toBeVisible();
    expect(screen.queryByText(/tasse/)).toBeNull();
  });

  test('shows each answer’s interval', async () => {
    const { pressButton } = await renderPractice([CUP]);

    await pressButton('Show answer');

    expect(screen.getByRole('button', { name: 'Again' })).toHaveTextContent(/tomorrow/);
    expect(screen.getByRole('button', { name: 'Knew it' })).toHaveTextContent(/in 3 days/);
  });

  test.each([
    [{ translationX: 140 }, 'known'],
    [{ translationX: 50, velocityX: 900 }, 'known'],
    [{ translationX: 50 }, 'learning'],
  ])('after the swipe %j is %s', async (movement, reviewState) => {
    const { pressButton } = await renderPractice([CUP]);
    await pressButton('Show answer');

    await act(async () =>
      fireGestureHandler(getByGestureTestId('revealedCard'), [
        { state: State.ACTIVE },
        { state: State.END, ...movement },
      ]),
    );

    expect(await readReviewStates()).toEqual([reviewState]);
  });
});

describe('an answer', () => {
  test('is stored', async () => {
    const { answerCard } = await renderPractice([CUP, LEEK]);

    await answerCard('Knew it');

    expect(await readReviewStates()).toEqual(['known', 'new']);
  });

  test('gives haptic feedback', async () => {
    const { answerCard } = await renderPractice([CUP]);
    Haptics.impactAsync.mockClear();

    await answerCard('Again');

    expect(Haptics.impactAsync).toHaveBeenCalledTimes(1);
  });

  test('can be undone from the summary', async () => {
    const { answerCard, pressButton } = await renderPractice([CUP]);
    await answerCard('Knew it');

    await pressButton('Undo last answer');

    expect(await readWordRecords()).toMatchObject([
      { word: { reviewState: 'learning', nextReviewAt: '2025-01-05T09:00:00.000Z' } },
    ]);
  });

  test('stays on its card when storage is full', async () => {
    const { answerCard } = await renderPractice([CUP, LEEK]);
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk is full'));

    await answerCard('Knew it');

    expect(await screen.findByText('Couldn’t use this phone’s storage')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Word 1 of 2' })).toBeVisible();
  });

  test('of a read-only profile is not stored', async () => {
    const profile = buildProfile({ isReadOnly: true });
    const { answerCard } = await renderPractice([CUP], { profile });

    await answerCard('Knew it');

    expect(await readReviewStates()).toEqual(['learning']);
  });
});

describe('the summary', () => {
  test('counts the answers', async () => {
    const { answerCard } = await renderPractice([CUP, LEEK]);

    await answerCard('Knew it');
    await answerCard('Again');

    expect(await screen.findByLabelText('Knew it: 1')).toBeVisible();
    expect(screen.getByLabelText('Again: 1')).toBeVisible();
    expect(screen.getByLabelText('Now known: 1')).toBeVisible();
  });

  test('repeats missed words without changing the schedule', async () => {
    const { answerCard, pressButton } = await renderPractice([CUP]);
    await answerCard('Again');

    await pressButton('Repeat 1 missed word');
    await answerCard('Knew it');

    expect(await readReviewStates()).toEqual(['learning']);
  });

  test('offers the next round while words are due', async () => {
    const params = { wordId: 'word-1' };
    const { answerCard, pressButton } = await renderPractice([CUP, LEEK], { params });
    await answerCard('Knew it');

    await pressButton('Next round');

    expect(screen.getByText('poireau')).toBeVisible();
  });
});

test('a scene’s round holds only its words', async () => {
  await renderPractice([CUP, LEEK], { params: { sceneId: 'scene-1' } });

  expect(screen.getByText('poireau')).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Word 1 of 1' })).toBeVisible();
});

test('a scene’s round includes an object’s word that was saved earlier', async () => {
  const scene = buildScene();
  await cacheScene(PROFILE_SCOPE, scene);

  await renderPractice([CUP, scene.objects[0].entry], { params: { sceneId: scene.id } });

  expect(screen.getByText('la lampe')).toBeVisible();
});

test('says so when the requested word is gone', async () => {
  renderScreen(<PracticeScreen />, { params: { wordId: 'word-1' } });

  expect(await screen.findByText('No words to practise')).toBeVisible();
});
