import { getMatchKey, getSearchKey } from './termKeys';

test.each([
  ['IŞIK', 'tr', 'ışık'],
  ['İzmir', 'tr', 'izmir'],
  ['ILL', 'en', 'ill'],
  ['Får', 'sv', 'får'],
  ['Maße', 'de', 'maße'],
  ['Cafe\u0301', 'fr', 'café'],
  ['Aujourd’hui', 'fr', "aujourd'hui"],
])('the match key of %s in %s is %s', (term, language, expectedKey) => {
  expect(getMatchKey(term, language)).toBe(expectedKey);
});

test.each([
  ['Straße', 'strasse'],
  ['Œuf', 'oeuf'],
  ['ışık', 'isik'],
  ['İzmir', 'izmir'],
  ['l’étagère', "l'etagere"],
])('the search key of %s is %s', (text, expectedKey) => {
  expect(getSearchKey(text)).toBe(expectedKey);
});
