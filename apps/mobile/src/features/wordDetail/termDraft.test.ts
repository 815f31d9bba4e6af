import { listDraftTokens, toggleToken } from './termDraft';

function toggleWord(draft, text) {
  const token = listDraftTokens(draft, 'fr').find((candidate) => candidate.text === text);
  return toggleToken(draft, token, 'fr');
}

const SINGLE_WORD = { prefix: 'Purée à l’ail et ', term: 'pomme', suffix: ' de terre.' };
const PHRASE = { prefix: 'Une ', term: 'pomme de terre', suffix: ' cuite' };

test.each([
  ['extends to a later word', SINGLE_WORD, 'terre', 'pomme de terre'],
  ['extends to an elided word', SINGLE_WORD, 'l’', 'l’ail et pomme'],
  ['keeps its only word', SINGLE_WORD, 'pomme', 'pomme'],
  ['drops its first word', PHRASE, 'pomme', 'de terre'],
  ['drops its last word', PHRASE, 'terre', 'pomme de'],
  ['narrows to a middle word', PHRASE, 'de', 'de'],
  ['restarts from a word after it was erased', { ...PHRASE, term: '' }, 'cuite', 'cuite'],
])('the term %s', (_name, draft, text, expectedTerm) => {
  expect(toggleWord(draft, text).term).toBe(expectedTerm);
});

test('lists only the words within a phrase length of the term', () => {
  const draft = { prefix: 'mot '.repeat(50), term: 'pomme', suffix: ' mot'.repeat(50) };

  expect(listDraftTokens(draft, 'fr')).toHaveLength(21);
});
