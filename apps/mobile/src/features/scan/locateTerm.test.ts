import { buildRecognizedBlocks } from '../../testing/recognizedBlocks';
import { parsePage } from '../../text/parsePage';
import { locateTerm } from './locateTerm';

const PAGE = parsePage(buildRecognizedBlocks([['Des pommes.', 'Une pomme de terre.']]), 'fr');

test('prefers a whole word to an earlier word that contains it', () => {
  expect(locateTerm(PAGE, 'pomme')).toMatchObject({ sentenceIndex: 1, startIndex: 4 });
});

test('a phrase has the box of each of its words', () => {
  expect(locateTerm(PAGE, 'pomme de terre').boxes).toHaveLength(3);
});

test('a term that is not on the page is not located', () => {
  expect(locateTerm(PAGE, 'poire')).toBeUndefined();
});
