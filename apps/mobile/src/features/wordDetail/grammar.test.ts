import { getHiddenGender } from './grammar';

test.each([
  ['das', 'neuter', null],
  ['la', 'feminine', null],
  ['en', 'common', null],
  [null, null, null],
  ['l’', 'feminine', 'feminine'],
  ['les', 'masculine', 'masculine'],
  ['el', 'feminine', 'feminine'],
])('the article %s of a %s noun leaves the hidden gender %s', (article, gender, expected) => {
  expect(getHiddenGender({ article, gender })).toBe(expected);
});
