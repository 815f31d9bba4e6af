import { findNearestToken } from './hitTesting';

const SIZE = { width: 400, height: 400 };
const LAYOUT = { viewportSize: SIZE, photoSize: SIZE, scale: 1, translateX: 0, translateY: 0 };

/** `top` is in dp at scale 1, where each box is 10 dp high and spans x from 200 to 240. */
function buildToken(text, ...tops) {
  return { text, boxes: tops.map((top) => ({ x: 0.5, y: top / 400, w: 0.1, h: 0.025 })) };
}

test.each([
  ['21 dp away', { x: 179, y: 205 }, LAYOUT, 'word'],
  ['23 dp away', { x: 177, y: 205 }, LAYOUT, undefined],
  ['21 dp away when zoomed', { x: 129, y: 220 }, { ...LAYOUT, scale: 4, translateX: -50 }, 'word'],
  [
    '23 dp away when zoomed',
    { x: 127, y: 220 },
    { ...LAYOUT, scale: 4, translateX: -50 },
    undefined,
  ],
])('a tap %s', (_description, point, layout, expectedText) => {
  expect(findNearestToken([buildToken('word', 200)], point, layout)?.text).toBe(expectedText);
});

test('the nearer of two words wins', () => {
  const tokens = [buildToken('upper', 200), buildToken('lower', 220)];

  expect(findNearestToken(tokens, { x: 220, y: 217 }, LAYOUT).text).toBe('lower');
});

test('where boxes overlap, the nearer line wins', () => {
  const tokens = [buildToken('upper', 200), buildToken('lower', 205)];

  expect(findNearestToken(tokens, { x: 220, y: 209 }, LAYOUT).text).toBe('lower');
});

test.each([105, 305])('either box of a divided word selects it (y = %d)', (y) => {
  const tokens = [buildToken('Fahrkarte', 100, 300)];

  expect(findNearestToken(tokens, { x: 220, y }, LAYOUT).text).toBe('Fahrkarte');
});
