import fc from 'fast-check';

import { computeStageLayout, getCenter, PANEL_OVERLAP } from './computeStageLayout';
import { hasOverlap } from './positionChips';

const PHONE = { windowSize: { width: 390, height: 844 }, topInset: 55 };
const SMALL_PHONE = { windowSize: { width: 320, height: 568 }, topInset: 28 };
const LARGE_PHONE = { windowSize: { width: 430, height: 932 }, topInset: 67 };
const TOLERANCE = 0.01;
const CHIP_SIZE = { width: 110, height: 44 };
const LONG_GERMAN_WIDTHS = [195, 198, 226, 192, 254, 160, 186, 176];

function containsRect(outer, inner) {
  return (
    inner.x >= outer.x - TOLERANCE &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + TOLERANCE &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE
  );
}

function listViolations(input) {
  const { width } = input.windowSize;
  const layout = computeStageLayout(input);
  const rects = layout.chips.map(({ rect }) => rect);
  const top = input.topInset;
  const visibleArea = { x: 0, y: top, width, height: layout.height - PANEL_OVERLAP - top };
  const buttons = [20, width - 64].map((x) => ({ x, y: top, width: 44, height: 44 }));
  return input.chips.flatMap((_, index) => {
    const rect = rects[index];
    return [
      rects.slice(0, index).some((other) => hasOverlap(rect, other)) && 'overlaps a chip',
      buttons.some((button) => hasOverlap(rect, button)) && 'overlaps a header button',
      !containsRect(layout.photo, rect) && 'leaves the photo',
      !containsRect(visibleArea, rect) && 'leaves the visible area',
    ]
      .filter(Boolean)
      .map((violation) => `chip ${index} ${violation}`);
  });
}

const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const chipArbitrary = fc.record({
  size: fc.record({
    width: fc.integer({ min: 44, max: 500 }),
    height: fc.integer({ min: 44, max: 110 }),
  }),
  box: fc
    .tuple(fractionArbitrary, fractionArbitrary, fractionArbitrary, fractionArbitrary)
    .map(([x, y, w, h]) => ({ x, y, w: w * (1 - x), h: h * (1 - y) })),
});

test('chips stay apart, on the photo, and clear of the header and the panel', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(PHONE, SMALL_PHONE, LARGE_PHONE),
      fc.integer({ min: 10, max: 600 }).map((percent) => percent / 100),
      fc.array(chipArbitrary, { maxLength: 8, size: 'max' }),
      (phone, aspectRatio, chips) => {
        expect(listViolations({ ...phone, aspectRatio, chips })).toEqual([]);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

describe.each([
  ['portrait', 3 / 4],
  ['landscape', 4 / 3],
])('a %s photo', (_, aspectRatio) => {
  test.each([
    ['a phone', PHONE, 1],
    ['a small phone', SMALL_PHONE, 1],
    ['a phone with 200% text', PHONE, 2],
    ['a small phone with 200% text', SMALL_PHONE, 2],
  ])('holds eight long German labels in one corner on %s', (_, phone, fontScale) => {
    const chips = LONG_GERMAN_WIDTHS.map((width) => ({
      size: { width: width * fontScale, height: fontScale === 1 ? 44 : 102 },
      box: { x: 0, y: 0, w: 0.1, h: 0.1 },
    }));

    expect(listViolations({ ...phone, aspectRatio, chips })).toEqual([]);
  });

  test('is shown whole when its chips fit', () => {
    const chips = [{ size: CHIP_SIZE, box: { x: 0.4, y: 0.4, w: 0.2, h: 0.2 } }];

    const { photo } = computeStageLayout({ ...PHONE, aspectRatio, chips });

    expect(photo).toMatchObject({ x: 0, width: 390 });
  });
});

test('a chip with room is centred on its object', () => {
  const chips = [{ size: CHIP_SIZE, box: { x: 0.25, y: 0.5, w: 0.5, h: 0.25 } }];

  const [chip] = computeStageLayout({ ...PHONE, aspectRatio: 1, chips }).chips;

  expect(getCenter(chip.rect)).toEqual({ x: 195, y: 243.75 });
  expect(chip.leaderTarget).toBeNull();
});

test('a chip that is pushed off its object points to it', () => {
  const chips = [{ size: CHIP_SIZE, box: { x: 0, y: 0, w: 0.1, h: 0.1 } }];

  const [chip] = computeStageLayout({ ...PHONE, aspectRatio: 1, chips }).chips;

  expect(chip.leaderTarget).toEqual({ x: 19.5, y: 19.5 });
});

test('the smaller of two concentric objects keeps the centre', () => {
  const chips = [
    { size: CHIP_SIZE, box: { x: 0, y: 0, w: 1, h: 1 } },
    { size: CHIP_SIZE, box: { x: 0.375, y: 0.375, w: 0.25, h: 0.25 } },
  ];

  const layout = computeStageLayout({ ...PHONE, aspectRatio: 1, chips });

  expect(getCenter(layout.chips[1].rect)).toEqual({ x: 195, y: 195 });
});
