import { buildSceneObject } from '../../testing/scenes';
import { tokenizeText } from '../../text/tokenizeText';
import { findSceneObject } from './findSceneObject';

function findTerm(language, term, text, tokenIndex = 0) {
  const objects = [buildSceneObject('', term, '')];
  return findSceneObject(objects, tokenizeText(text, language), tokenIndex, language)?.term;
}

test.each([
  ['en', 'glass', 'Glasses'],
  ['fr', 'lampe', 'lampes'],
  ['es', 'ordenador', 'ordenadores'],
  ['de', 'Lampe', 'Lampen'],
  ['sv', 'lampa', 'lampan'],
  ['sv', 'lampa', 'lamporna'],
  ['tr', 'lamba', 'lambayı'],
  ['tr', 'kitap', 'kitabını'],
  ['tr', 'ışık', 'IŞIKLARI'],
])('in %s, finds %s from the form %s', (language, term, text) => {
  expect(findTerm(language, term, text)).toBe(term);
});

test.each([
  ['en', 'car', 'card'],
  ['fr', 'lampe', 'lampadaire'],
  ['de', 'Tisch', 'Tischler'],
  ['sv', 'matta', 'matt'],
  ['tr', 'masa', 'masal'],
])('in %s, does not take %s for the different word %s', (language, term, text) => {
  expect(findTerm(language, term, text)).toBeUndefined();
});

test('finds a term of several words from its last word', () => {
  expect(findTerm('fr', 'pomme de terre', 'des pommes de terre', 3)).toBe('pomme de terre');
});

test('ignores one word of a longer term', () => {
  expect(findTerm('fr', 'pomme de terre', 'une pomme rouge', 1)).toBeUndefined();
});
