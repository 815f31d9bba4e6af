import { formatHeadword, formatIpa, getHiddenGender } from './wordText';

test.each([
  [null, 'gehen', 'gehen'],
  ['das', 'Fenster', 'das Fenster'],
  ['l’', 'étagère', 'l’étagère'],
  ["l'", 'eau', "l'eau"],
])('formatHeadword joins %s and %s as %s', (article, lemma, expected) => {
  expect(formatHeadword({ article, lemma })).toBe(expected);
});

test.each([
  ['la', 'feminine', null],
  ['l’', 'feminine', 'feminine'],
  ['el', 'feminine', 'feminine'],
])('the article %s of a %s noun hides the gender %s', (article, gender, expected) => {
  expect(getHiddenGender({ article, gender })).toBe(expected);
});

test.each([
  ['child10_13', null],
  ['teen14_17', '/tas/'],
])('formatIpa for %s gives %s', (ageBand, expected) => {
  expect(formatIpa({ ipa: 'tas' }, ageBand)).toBe(expected);
});
