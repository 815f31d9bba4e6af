import { buildSavedWord } from '../../testing/words';
import { filterWords } from './filterWords';

const WORDS = [
  { lang: 'de', term: 'Straßen', lemma: 'Straße', article: 'die', translation: 'street' },
  { lang: 'de', term: 'ging', lemma: 'gehen', translation: 'to go', sourceType: 'scan' },
  { lang: 'fr', term: 'œuf', lemma: 'œuf', translation: 'egg', reviewState: 'known' },
  { lang: 'tr', term: 'ışık', lemma: 'ışık', translation: 'light' },
  { lang: 'en', term: 'trivet', lemma: 'trivet', translation: null, explanation: 'A pot stand.' },
].map((overrides) => buildSavedWord(overrides));

function listLemmas(query, filters = {}) {
  return filterWords(WORDS, query, filters).map(({ lemma }) => lemma);
}

test.each([
  ['strasse', 'Straße'],
  ['die Straße', 'Straße'],
  ['oeuf', 'œuf'],
  ['isik', 'ışık'],
  ['IŞIK', 'ışık'],
  ['ging', 'gehen'],
  [' egg ', 'œuf'],
  ['pot stand', 'trivet'],
])('"%s" finds %s', (query, lemma) => {
  expect(listLemmas(query)).toEqual([lemma]);
});

test.each([
  [{ reviewState: 'known' }, ['œuf']],
  [{ sourceType: 'scan' }, ['gehen']],
  [{ lang: 'de' }, ['Straße', 'gehen']],
  [{ lang: 'de', sourceType: 'lookup' }, ['Straße']],
])('%j keeps %j', (filters, lemmas) => {
  expect(listLemmas('', filters)).toEqual(lemmas);
});
