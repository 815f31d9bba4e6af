import { buildSavedWord } from '../../testing/words';
import { selectReviewWords } from './selectReviewWords';

const NOW = new Date(2027, 0, 15, 9);

function buildWord(id, reviewState, dayOfMonth) {
  const nextReviewAt = new Date(2027, 0, dayOfMonth, 12).toISOString();
  return buildSavedWord({ id, reviewState, nextReviewAt });
}

function selectIds(words) {
  return selectReviewWords(words, NOW).map(({ id }) => id);
}

test('orders due words learning, new, known', () => {
  const words = [
    buildWord('c', 'known', 1),
    buildWord('b', 'new', 2),
    buildWord('a', 'learning', 3),
  ];

  expect(selectIds(words)).toEqual(['a', 'b', 'c']);
});

test('takes the ten longest overdue', () => {
  const days = [12, 3, 7, 1, 11, 5, 9, 2, 10, 4, 8, 6];

  const ids = selectIds(days.map((day) => buildWord(String(day), 'known', day)));

  expect(ids).toEqual(['1', '2', '3', '4', '5', '6', '7', '8', '9', '10']);
});

test('leaves out words that are not due', () => {
  expect(selectIds([buildWord('a', 'learning', 16), buildWord('b', 'known', 15)])).toEqual(['b']);
});

test('with nothing due, offers the next words', () => {
  expect(selectIds([buildWord('b', 'known', 20), buildWord('a', 'known', 16)])).toEqual(['a', 'b']);
});
