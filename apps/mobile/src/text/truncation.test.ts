import { trimContext, truncateAtSentence } from './truncation';

describe('trimContext', () => {
  const filler = 'word '.repeat(100);

  test('keeps a context that fits', () => {
    const context = { text: 'Place on a trivet.', startIndex: 11 };

    expect(trimContext(context, 6)).toEqual(context);
  });

  test('keeps whole words on both sides of the term', () => {
    const context = trimContext({ text: `${filler}trivet ${filler}`, startIndex: 500 }, 6);

    expect(context).toEqual({
      text: `${'word '.repeat(39)}trivet${' word'.repeat(39)}`,
      startIndex: 195,
    });
  });

  test('uses the whole limit before a term at the end', () => {
    const context = trimContext({ text: `${filler}trivet`, startIndex: 500 }, 6);

    expect(context).toEqual({ text: `${'word '.repeat(78)}trivet`, startIndex: 390 });
  });
});

test.each([
  ['keeps text that fits', 'One. Two.', 9, 'One. Two.'],
  ['cuts after the last sentence that fits', 'Go on. Dr. Lee came.', 15, 'Go on.'],
  ['cuts an overlong first sentence at a space', 'One two three.', 9, 'One two'],
  ['keeps a surrogate pair whole', 'ab😀cd', 3, 'ab'],
])('truncateAtSentence %s', (_behavior, text, maxLength, expectedText) => {
  expect(truncateAtSentence(text, maxLength, 'en')).toBe(expectedText);
});
