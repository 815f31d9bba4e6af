import { createSavedWord, createWordIndex } from '../../stores/savedWords/wordIndex';
import { buildSyncedWord } from '../../testing/factories';
import { buildRecognizedBlocks } from '../../testing/recognizedBlocks';
import { parsePage } from '../../text/parsePage';
import { findSavedTerms } from './findSavedTerms';

/** Returns `[token, the term that it opens]` for each marked token of `text`. */
function listMarks(text, terms) {
  const mutableIndex = createWordIndex();
  for (const term of terms) {
    mutableIndex.setWord(createSavedWord(term, buildSyncedWord({ term, lemma: term }), null));
  }
  const { words, index } = mutableIndex.takeSnapshot();
  const page = parsePage(buildRecognizedBlocks([[text]]), 'fr');
  const savedTerms = findSavedTerms(page, 'fr', { words, wordIndex: index });
  return [...savedTerms].map(([token, term]) => [token.text, term.text]);
}

test('each word of a saved phrase opens the phrase, ignoring case', () => {
  expect(listMarks('Beurre noisette et câpres', ['beurre noisette'])).toEqual([
    ['Beurre', 'Beurre noisette'],
    ['noisette', 'Beurre noisette'],
  ]);
});

test('a phrase can start with an elision', () => {
  expect(listMarks('Soupe à l’oignon', ["l'oignon"])).toEqual([
    ['l’', 'l’oignon'],
    ['oignon', 'l’oignon'],
  ]);
});

test('a word that is saved by itself opens its own entry', () => {
  expect(listMarks('Raie au beurre noisette', ['beurre noisette', 'noisette'])).toEqual([
    ['beurre', 'beurre noisette'],
    ['noisette', 'noisette'],
  ]);
});

test('a phrase does not match the start of a longer word', () => {
  expect(listMarks('Une pomme de terrasse', ['pomme de ter'])).toEqual([]);
});
