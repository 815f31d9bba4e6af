import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { decode, encode } from 'jpeg-js';

import { analyseScene } from './analyseScene';

const INPUT = { lang: 'fr', explain_lang: 'en', box_max_x: 1000, box_max_y: 1000 } as const;

function readSample(id) {
  return readFileSync(path.join(__dirname, '../../../samples/images', `${id}.jpg`));
}

for (const [id, expectedTitle] of [
  ['desk', 'Au bureau'],
  ['cafe', 'Pause café'],
  ['park', 'Au parc'],
]) {
  test(`recognises ${id} after a lossy re-encoding`, () => {
    assert.equal(analyseScene(INPUT, encode(decode(readSample(id)), 30).data).title, expectedTitle);
  });
}

test('lists the six objects of the desk in the order of the dialogue', () => {
  const { objects } = analyseScene(INPUT, readSample('desk'));

  assert.deepEqual(
    objects.map(({ term }) => term),
    ['lampe', 'plante', 'carnet', 'ordinateur', 'étagère', 'bocal'],
  );
});

test('says that the reply to another photo is sample text', () => {
  assert.match(
    analyseScene(INPUT, readSample('fr-menu')).opening.translation,
    /^This is sample text/,
  );
});

test('finds no object in a blank photo', () => {
  const { data } = encode({ width: 32, height: 32, data: Buffer.alloc(32 * 32 * 4, 200) });

  assert.deepEqual(analyseScene(INPUT, data).objects, []);
});
