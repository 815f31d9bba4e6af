import { clamp, type Point, type Rect, type Size } from '../../../geometry';

export type ChipRequest = { size: Size; anchor: Point };

/** Absorbs the rounding error between rectangles that touch. */
const EPSILON = 0.001;

export function hasOverlap(left: Rect, right: Rect): boolean {
  return (
    left.x + EPSILON < right.x + right.width &&
    right.x + EPSILON < left.x + left.width &&
    left.y + EPSILON < right.y + right.height &&
    right.y + EPSILON < left.y + left.height
  );
}

/**
 * The nearest free position is, on each axis, either the preferred one or one that touches an
 * occupied rectangle or the bounds, so only those are tried.
 */
function findNearestSlot(chip: ChipRequest, bounds: Rect, occupiedRects: Rect[]): Rect | null {
  const { width, height } = chip.size;
  if (width > bounds.width + EPSILON || height > bounds.height + EPSILON) return null;
  const preferred = { x: chip.anchor.x - width / 2, y: chip.anchor.y - height / 2 };
  const xValues = occupiedRects
    .flatMap((rect) => [rect.x - width, rect.x + rect.width])
    .concat(preferred.x)
    .map((x) => clamp(x, bounds.x, bounds.x + bounds.width - width));
  const yValues = occupiedRects
    .flatMap((rect) => [rect.y - height, rect.y + rect.height])
    .concat(preferred.y)
    .map((y) => clamp(y, bounds.y, bounds.y + bounds.height - height));

  let nearestSlot = null;
  let nearestDistance = Infinity;
  for (const x of xValues) {
    for (const y of yValues) {
      const slot = { x, y, width, height };
      const distance = Math.hypot(x - preferred.x, y - preferred.y);
      if (distance < nearestDistance && !occupiedRects.some((rect) => hasOverlap(slot, rect))) {
        nearestSlot = slot;
        nearestDistance = distance;
      }
    }
  }
  return nearestSlot;
}

/**
 * Position each chip in turn inside `bounds`, as near to its anchor as the obstacles and the earlier
 * chips allow. Return null when a chip finds no room.
 */
export function positionChips(
  chips: ChipRequest[],
  bounds: Rect,
  obstacles: Rect[],
): Rect[] | null {
  const slots: Rect[] = [];
  for (const chip of chips) {
    const slot = findNearestSlot(chip, bounds, [...obstacles, ...slots]);
    if (!slot) return null;
    slots.push(slot);
  }
  return slots;
}
