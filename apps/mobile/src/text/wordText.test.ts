import { formatHeadword } from './wordText';

test.each([
  [null, 'gehen', 'gehen'],
  ['das', 'Fenster', 'das Fenster'],
  ['l’', 'étagère', 'l’étagère'],
  ["l'", 'eau', "l'eau"],
])('formatHeadword joins %s and %s as %s', (article, lemma, expected) => {
  expect(formatHeadword({ article, lemma })).toBe(expected);
});
