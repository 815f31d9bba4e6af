import assert from 'node:assert/strict';
import { test } from 'node:test';

import { concepts, getConcept, sceneScripts } from '../../../samples/concepts';
import { answerTutorTurn } from './answerTutorTurn';
import { openConversation } from './openConversation';

function sendReply(reply, lang = 'fr', overrides = {}) {
  const terms = concepts.map(({ words }) => words[lang].term);
  const history = [{ role: 'tutor', text: getConcept('lamp').words[lang].task }];
  return answerTutorTurn({
    lang,
    explain_lang: 'en',
    scene_terms: terms,
    unused_terms: terms,
    history,
    reply,
    ...overrides,
  });
}

for (const lang of ['en', 'tr', 'sv', 'de', 'fr', 'es']) {
  test(`every model answer in ${lang} completes its task without a correction`, () => {
    const failedAnswers = concepts
      .map(({ words }) => words[lang])
      .filter(({ task, answer }) => {
        const { score } = sendReply(answer.text, lang, {
          history: [{ role: 'tutor', text: task }],
        });
        return score.task < 10 || score.corrections.length > 0;
      });

    assert.deepEqual(failedAnswers, []);
  });
}

for (const [lang, reply, original, suggested] of [
  ['fr', 'Tu peux allumer le lampe ?', 'le lampe', 'la lampe'],
  ['fr', 'Je regarde la étagère.', 'la étagère', 'l’étagère'],
  ['fr', 'Ouvre la fenetre.', 'fenetre', 'fenêtre'],
  ['fr', 'allume la lampe.', 'allume', 'Allume'],
  ['de', 'Ich sehe das Hund.', 'das Hund', 'den Hund'],
  ['de', 'Mach die lampe an.', 'lampe', 'Lampe'],
  ['sv', 'Jag har ett lampa.', 'ett lampa', 'en lampa'],
  ['es', 'El lámpara es bonita.', 'El lámpara', 'La lámpara'],
  ['en', 'Can you switch on the lamp', 'lamp', 'lamp?'],
]) {
  test(`corrects ${original} to ${suggested}`, () => {
    const { corrections } = sendReply(reply, lang).score;

    assert.deepEqual(
      corrections.map((correction) => [correction.original, correction.suggested]),
      [[original, suggested]],
    );
  });
}

test('a wrong article lowers the grammar score', () => {
  assert.equal(sendReply('Tu peux allumer le lampe ?').score.grammar, 7);
});

test('a reply without a scene word gets a low task score', () => {
  assert.equal(sendReply('Je pars demain matin.').score.task, 4);
});

test('counts an inflected scene word as used', () => {
  assert.deepEqual(sendReply('Köpeği ve lambaları görüyorum.', 'tr').used_terms, [
    'lamba',
    'köpek',
  ]);
});

test('steers to a word that is still unused', () => {
  const { translation } = sendReply('Allume la lampe.', 'fr', {
    unused_terms: ['lampe', 'plante'],
  });

  assert.equal(translation, 'Perfect, thank you! Where shall I put the plant?');
});

test('asks an open question once every word is used', () => {
  assert.match(
    sendReply('Allume la lampe.', 'fr', { unused_terms: ['lampe'] }).translation,
    /like best/,
  );
});

for (const reply of ['Can you switch on the lamp?', 'Je ne comprends pas.']) {
  test(`gives the model answer after "${reply}"`, () => {
    assert.match(sendReply(reply).text, /Tu peux dire.*allumer la lampe/);
  });
}

test('a new situation starts from another word', () => {
  const scene_terms = sceneScripts.desk.conceptIds.map((id) => getConcept(id).words.en.term);

  const { text } = openConversation({
    lang: 'en',
    explain_lang: 'fr',
    scene_terms,
    previous_openings: ['Hi!'],
  });

  assert.equal(
    text,
    'I’m your flatmate, and we’re tidying your desk. Where shall I put the plant?',
  );
});
