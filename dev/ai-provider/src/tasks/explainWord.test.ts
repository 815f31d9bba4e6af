import assert from 'node:assert/strict';
import { test } from 'node:test';

import { explainWord } from './explainWord';

function explainTerm(term, overrides = {}) {
  return explainWord({
    term,
    context: null,
    lang: 'en',
    explain_lang: 'en',
    age_band: 'adult',
    ...overrides,
  });
}

test('explains a menu word by its lemma, with the item translated', () => {
  const reply = explainTerm('mijotée', { lang: 'fr', context: 'Joue de bœuf mijotée' });

  assert.deepEqual([reply.lemma, reply.context_translation], ['mijoter', 'Slow-cooked beef cheek']);
});

test('explains a scene word in any language', () => {
  assert.equal(explainTerm('Tasse', { lang: 'de', explain_lang: 'tr' }).translation, 'fincan');
});

test('has no translation when both languages are equal', () => {
  assert.equal(explainTerm('lamp').translation, null);
});

test('says so when an entry exists only in English', () => {
  assert.match(
    explainTerm('raie', { lang: 'fr', explain_lang: 'de' }).explanation,
    /nur auf Englisch/,
  );
});

test('gives the youngest readers the first sentence alone', () => {
  const reply = explainTerm('raie', { lang: 'fr', age_band: 'child6_9' });

  assert.equal(reply.explanation, 'A flat sea fish with wide fins like wings.');
});

for (const [term, expectedLemma] of [
  ['saucepans', 'saucepan'],
  ['berries', 'berry'],
  ['stirred', 'stir'],
  ['hoping', 'hope'],
  ['Went', 'go'],
  ['glass', 'glass'],
]) {
  test(`finds ${term} in WordNet as ${expectedLemma}`, () => {
    const reply = explainTerm(term);

    assert.equal(reply.lemma, expectedLemma);
    assert.doesNotMatch(reply.explanation, /sample text/);
  });
}

test('reads a WordNet word after an article as a noun', () => {
  assert.equal(explainTerm('steam', { context: 'Let the steam out.' }).part_of_speech, 'noun');
});

test('corrects a known misspelling', () => {
  assert.equal(explainTerm('recieve').corrected_term, 'receive');
});

test('does not find a non-word', () => {
  assert.equal(explainTerm('asdfgh').is_word, false);
});

for (const [ageBand, expectedFlag] of [
  ['child10_13', false],
  ['adult', true],
]) {
  test(`a profanity has is_age_appropriate=${expectedFlag} for ${ageBand}`, () => {
    assert.equal(explainTerm('shit', { age_band: ageBand }).is_age_appropriate, expectedFlag);
  });
}

test('says that the entry of an unknown word is sample text', () => {
  assert.equal(
    explainTerm('grenouille', { lang: 'fr' }).explanation,
    'This is sample text. Real answers need an AI provider.',
  );
});
