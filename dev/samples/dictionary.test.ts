import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parsePage } from '../../apps/mobile/src/text/parsePage';
import { samplePages, sampleScenes } from '.';
import { concepts, sceneScripts } from './concepts';
import { buildWordEntry, findEntry, pageDictionaries } from './dictionary';
import { hasEmoji } from './emoji';
import { listSampleSavedWords } from './savedWords';

const entries = Object.values(pageDictionaries).flatMap((dictionary) => dictionary.entries);

for (const { id, language: lang, blocks } of samplePages) {
  test(`every word of ${id} has an entry and a translated sentence`, () => {
    const { tokens, sentences } = parsePage(blocks, lang);

    const incompleteTokens = tokens.filter(({ text, sentenceIndex }) => {
      const query = { term: text, context: sentences[sentenceIndex], lang };
      const entry = findEntry(query);
      const explainLang = lang === 'en' ? 'es' : 'en';
      return !entry || !buildWordEntry(entry, { ...query, explainLang }).contextTranslation;
    });

    assert.ok(tokens.length >= 25);
    assert.deepEqual(
      incompleteTokens.map(({ text }) => text),
      [],
    );
  });
}

for (const [term, context, lang, expectedTranslation] of [
  ['Schloss', 'Das alte Schloss steht am Waldrand.', 'de', 'castle, palace'],
  ['Schloss', 'Das Schloss ist rostig, aber der winzige Schlüssel passt.', 'de', 'lock'],
  ['macht', 'Sie macht das Fenster zu.', 'de', 'to close, to shut'],
  ['macht', 'Er macht Kaffee.', 'de', 'to do, to make'],
  ['chèvre', 'Salade de chèvre chaud', 'fr', 'goat’s cheese'],
  ['chèvre', null, 'fr', 'goat'],
  ['pomme de terre', null, 'fr', 'potato'],
  ['IŞIK', null, 'tr', 'light'],
] as const) {
  test(`${term} with context=${context} means ${expectedTranslation}`, () => {
    assert.equal(findEntry({ term, context, lang })?.meanings.en.translation, expectedTranslation);
  });
}

test('the first sentence of every explanation has at most 12 words', () => {
  const firstSentences = entries
    .flatMap(({ meanings }) => Object.values(meanings))
    .map(({ explanation }) => explanation.split('. ')[0]);

  assert.deepEqual(
    firstSentences.filter((text) => text.split(' ').length > 12),
    [],
  );
});

test('every emoji name exists', () => {
  const names = [...entries, ...concepts].flatMap(({ emoji }) => emoji ?? []);

  assert.deepEqual(
    names.filter((name) => !hasEmoji(name)),
    [],
  );
});

for (const { id, objects } of sampleScenes) {
  test(`the script of ${id} names the objects in its image`, () => {
    assert.deepEqual(
      objects.map(({ conceptId }) => conceptId).sort(),
      [...sceneScripts[id].conceptIds].sort(),
    );
  });
}

test('a saved word from a sample page keeps its page form and sentence', () => {
  const [{ term, lemma, context, sourceType }] = listSampleSavedWords('fr');

  assert.deepEqual(
    [term, lemma, context, sourceType],
    ['mijotée', 'mijoter', 'Joue de bœuf mijotée', 'scan'],
  );
});
