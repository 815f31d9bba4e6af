import { getCropLayout } from './cropLayout';

test('centres the box', () => {
  const { left, top, width, height } = getCropLayout({ x: 0.5, y: 0.2, w: 0.1, h: 0.2 }, 2, 110);

  expect([left, top, width, height].map(Math.round)).toEqual([-495, -95, 1000, 500]);
});

test('stays inside the photo for a box in its corner', () => {
  expect(getCropLayout({ x: 0, y: 0, w: 0.1, h: 0.3 }, 1, 48)).toMatchObject({ left: 0, top: 0 });
});

test('fills the square when the box is taller than the photo is wide', () => {
  const layout = getCropLayout({ x: 0.2, y: 0, w: 0.5, h: 1 }, 0.5, 48);

  expect(layout).toEqual({ left: 0, top: -24, width: 48, height: 96 });
});
