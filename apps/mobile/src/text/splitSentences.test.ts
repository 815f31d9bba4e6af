import { splitSentences } from './splitSentences';

test('returns each sentence with its offset', () => {
  expect(splitSentences(' Il pleut.  Tu viens ?', 'fr')).toEqual([
    { text: 'Il pleut.', startIndex: 1 },
    { text: 'Tu viens ?', startIndex: 12 },
  ]);
});

test('a line break ends a sentence', () => {
  expect(splitSentences('Bonjour\n\nça va', 'fr')).toEqual([
    { text: 'Bonjour', startIndex: 0 },
    { text: 'ça va', startIndex: 9 },
  ]);
});
