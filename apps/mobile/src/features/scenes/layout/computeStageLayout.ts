// The stage is the top of the Scene screen: the photo, under the header buttons and the panel.
import { clamp, type Point, type Rect, type Size } from '../../../geometry';
import type { Box } from '../../../text/types';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { hasOverlap, positionChips } from './positionChips';

export type StageInput = {
  windowSize: Size;
  /** The top of the header buttons. */
  topInset: number;
  /** The photo's width divided by its height. */
  aspectRatio: number;
  chips: { size: Size; box: Box }[];
};

export type PositionedChip = {
  rect: Rect;
  /** The object's centre when the chip had to move off the object, else null. */
  leaderTarget: Point | null;
};

export type StageLayout = { height: number; photo: Rect; chips: PositionedChip[] };

/** How far the panel's rounded top covers the stage. */
export const PANEL_OVERLAP = radius.sheet;

const EDGE_MARGIN = spacing.sm;
const MIN_STAGE_RATIO = 0.48;
const MAX_STAGE_RATIO = 0.62;
const ZOOM_STEP = 1.05;

/** A longer label wraps. */
export function getMaxChipWidth(windowWidth: number): number {
  return windowWidth - 2 * EDGE_MARGIN;
}

export function getMinStageHeight(windowHeight: number): number {
  return windowHeight * MIN_STAGE_RATIO;
}

function getHeaderButtonRects({ windowSize, topInset }: StageInput): Rect[] {
  const width = spacing.gutter + sizes.touchTarget + spacing.xs;
  const height = topInset + sizes.touchTarget;
  return [0, windowSize.width - width].map((x) => ({ x, y: 0, width, height }));
}

/** A short photo moves down, at most to below the header buttons. */
function getPhotoRect({ windowSize, topInset, aspectRatio }: StageInput, height: number): Rect {
  const width = height * aspectRatio;
  const headerBottom = topInset + sizes.touchTarget + spacing.md;
  const y = clamp(getMinStageHeight(windowSize.height) - height, 0, headerBottom);
  // A strip shorter than the status bar would read as a misalignment.
  return { x: (windowSize.width - width) / 2, y: y < topInset ? 0 : headerBottom, width, height };
}

/** The part of the photo that is on screen, below the status bar and above the panel. */
function getChipBounds({ windowSize, topInset }: StageInput, photo: Rect): Rect {
  const x = Math.max(photo.x, 0) + EDGE_MARGIN;
  const y = Math.max(photo.y, topInset);
  const bottom = photo.y + photo.height - PANEL_OVERLAP;
  return { x, y, width: windowSize.width - 2 * x, height: bottom - y };
}

function convertBoxToRect(box: Box, photo: Rect): Rect {
  return {
    x: photo.x + box.x * photo.width,
    y: photo.y + box.y * photo.height,
    width: box.w * photo.width,
    height: box.h * photo.height,
  };
}

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

function positionChipsOnPhoto(input: StageInput, photo: Rect): PositionedChip[] | null {
  // Small objects choose first, because a large one leaves its chip room to move.
  const requests = input.chips
    .map(({ size, box }, index) => {
      const objectRect = convertBoxToRect(box, photo);
      return { index, size, objectRect, anchor: getCenter(objectRect), area: box.w * box.h };
    })
    .sort((left, right) => left.area - right.area);
  const slots = positionChips(requests, getChipBounds(input, photo), getHeaderButtonRects(input));
  if (!slots) return null;

  const positionedChips: PositionedChip[] = [];
  requests.forEach(({ index, objectRect, anchor }, slotIndex) => {
    const rect = slots[slotIndex] as Rect;
    const centerLine = { ...rect, y: getCenter(rect).y, height: 1 };
    positionedChips[index] = {
      rect,
      leaderTarget: hasOverlap(centerLine, objectRect) ? null : anchor,
    };
  });
  return positionedChips;
}

/**
 * Fit the whole photo on the stage and position a chip for each object, in the order of `input.chips`.
 * When the chips need more room than that, the photo is enlarged until they fit.
 */
export function computeStageLayout(input: StageInput): StageLayout {
  const { windowSize, aspectRatio } = input;
  // Sizes measured before the window narrowed could otherwise never fit.
  const maxWidth = getMaxChipWidth(windowSize.width);
  const fittingChips = input.chips.map(({ size, box }) => ({
    box,
    size: { ...size, width: Math.min(size.width, maxWidth) },
  }));

  let photoHeight = Math.min(windowSize.width / aspectRatio, windowSize.height * MAX_STAGE_RATIO);
  for (;;) {
    const photo = getPhotoRect(input, photoHeight);
    const chips = positionChipsOnPhoto({ ...input, chips: fittingChips }, photo);
    if (chips) return { height: photo.y + photo.height, photo, chips };
    photoHeight *= ZOOM_STEP;
  }
}
