import { buildRecognizedBlocks } from '../../testing/recognizedBlocks';
import { parsePage } from '../../text/parsePage';
import { findTerm } from './findTerm';

const PAGE = parsePage(buildRecognizedBlocks([['Des pommes.', 'Une pomme de terre.']]), 'fr');

test('prefers a whole word to an earlier word that contains it', () => {
  expect(findTerm(PAGE, 'pomme')).toMatchObject({ sentenceIndex: 1, startIndex: 4 });
});

test('a phrase has the box of each of its words', () => {
  expect(findTerm(PAGE, 'pomme de terre').boxes).toHaveLength(3);
});

test('a term that is not on the page is not found', () => {
  expect(findTerm(PAGE, 'poire')).toBeUndefined();
});
