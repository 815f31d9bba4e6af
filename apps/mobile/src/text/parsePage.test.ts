import fc from 'fast-check';

import { buildRecognizedBlocks } from '../testing/recognizedBlocks';
import { parsePage } from './parsePage';

function buildBlock(text, x, y) {
  const elements = text.split(' ').map((word) => ({ text: word, box: { x, y, w: 0.4, h: 0.05 } }));
  return { lines: [{ elements }] };
}

test('a word divided over two lines has a box on each', () => {
  const { tokens } = parsePage(buildRecognizedBlocks([['eine Fahr-', 'karte']]), 'de');

  expect(tokens[1].boxes).toEqual([
    { x: 0.5, y: 0, w: 0.5, h: 1 / 3 },
    { x: 0, y: 1 / 3, w: 0.5, h: 1 / 3 },
  ]);
});

test('words within one element divide its box', () => {
  const { tokens } = parsePage(buildRecognizedBlocks([['l’orange']]), 'fr');

  expect(tokens.map(({ boxes }) => boxes)).toEqual([
    [{ x: 0, y: 0, w: 0.25, h: 0.5 }],
    [{ x: 0.25, y: 0, w: 0.75, h: 0.5 }],
  ]);
});

test('a token has its offset in its own sentence', () => {
  const { tokens } = parsePage(buildRecognizedBlocks([['It rained. We left.']]), 'en');

  expect(tokens[3]).toMatchObject({ text: 'left', sentenceIndex: 1, startIndex: 3 });
});

test('blocks that alternate between columns are read column by column', () => {
  const blocks = [
    buildBlock('She crossed the', 0, 0.1),
    buildBlock('toward the station.', 0.5, 0.1),
    buildBlock('old bridge and walked on', 0, 0.16),
  ];

  expect(parsePage(blocks, 'en').sentences).toEqual([
    'She crossed the old bridge and walked on toward the station.',
  ]);
});

test('a page without letters has no tokens or sentences', () => {
  const page = parsePage(buildRecognizedBlocks([['12,50 €', '* * *'], []]), 'en');

  expect(page).toEqual({ tokens: [], sentences: [] });
});

describe('for any input', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      ...'. ! ? … - ’ « » ( ) : • \u00AD \u0301 ﬂ qu’ -t-il und Dr 3 A ab'.split(' '),
    ),
    fc.constantFrom(' ', '\n'),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const text = fc.array(fragment, { maxLength: 5 }).map((fragments) => fragments.join(''));
  const box = fc.record({ x: fc.double(), y: fc.double(), w: fc.double(), h: fc.double() });
  const line = fc.record({ elements: fc.array(fc.record({ text, box }), { maxLength: 5 }) });
  const blocks = fc.array(fc.record({ lines: fc.array(line, { maxLength: 4 }) }), { maxLength: 4 });
  const language = fc.constantFrom('en', 'tr', 'sv', 'de', 'fr', 'es');

  function assertProperty(predicate) {
    fc.assert(fc.property(blocks, language, predicate), { seed: 1, numRuns: 500 });
  }

  test('parsePage does not throw', () => {
    assertProperty((...input) => {
      expect(() => parsePage(...input)).not.toThrow();
    });
  });

  test('each token occurs in its sentence at its offset', () => {
    assertProperty((...input) => {
      const { tokens, sentences } = parsePage(...input);
      return tokens.every((token) =>
        sentences[token.sentenceIndex].startsWith(token.text, token.startIndex),
      );
    });
  });

  test('each token has a box', () => {
    assertProperty((...input) => parsePage(...input).tokens.every(({ boxes }) => boxes.length > 0));
  });
});
