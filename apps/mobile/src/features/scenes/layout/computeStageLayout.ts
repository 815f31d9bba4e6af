// The stage is the top of the Scene screen: the photo, under the header buttons and the panel.
import type { Box } from '../../../text/types';
import { radius, sizes, spacing } from '../../../theme/tokens';
import { clamp, hasOverlap, placeChips, type Point, type Rect, type Size } from './placeChips';

export type StageInput = {
  windowSize: Size;
  /** The top of the header buttons. */
  topInset: number;
  /** The photo's width divided by its height. */
  aspectRatio: number;
  chips: { size: Size; box: Box }[];
};

export type PlacedChip = {
  rect: Rect;
  /** The object's centre when the chip had to move off the object, else null. */
  leaderTarget: Point | null;
};

export type StageLayout = { height: number; photo: Rect; chips: PlacedChip[] };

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

function projectBox(box: Box, photo: Rect): Rect {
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

function placeChipsOnPhoto(input: StageInput, photo: Rect): PlacedChip[] | null {
  // Small objects choose first, because a large one leaves its chip room to move.
  const requests = input.chips
    .map(({ size, box }, index) => {
      const objectRect = projectBox(box, photo);
      return { index, size, objectRect, anchor: getCenter(objectRect), area: box.w * box.h };
    })
    .sort((left, right) => left.area - right.area);
  const slots = placeChips(requests, getChipBounds(input, photo), getHeaderButtonRects(input));
  if (!slots) return null;

  const placedChips: PlacedChip[] = [];
  requests.forEach(({ index, objectRect, anchor }, position) => {
    const rect = slots[position] as Rect;
    const centerLine = { ...rect, y: getCenter(rect).y, height: 1 };
    placedChips[index] = { rect, leaderTarget: hasOverlap(centerLine, objectRect) ? null : anchor };
  });
  return placedChips;
}

/**
 * Fit the whole photo on the stage and place a chip for each object, in the order of `input.chips`.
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
    const chips = placeChipsOnPhoto({ ...input, chips: fittingChips }, photo);
    if (chips) return { height: photo.y + photo.height, photo, chips };
    photoHeight *= ZOOM_STEP;
  }
}
