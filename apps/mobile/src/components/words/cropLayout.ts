import type { Box } from '../../text/types';

/** Leaves a little of the object's surroundings, because a model's boxes are approximate. */
const CROP_MARGIN = 1.1;

type CropLayout = { left: number; top: number; width: number; height: number };

function getOffset(center: number, photoLength: number, size: number): number {
  return Math.min(0, Math.max(size - photoLength, size / 2 - center * photoLength));
}

/** Position a photo behind a square of side `size` so that it fills the square around `box`. */
export function getCropLayout(box: Box, aspectRatio: number, size: number): CropLayout {
  // The crop's side, as a fraction of the photo's height.
  const cropSide = Math.min(Math.max(box.w * aspectRatio, box.h) * CROP_MARGIN, aspectRatio, 1);
  const height = size / cropSide;
  const width = height * aspectRatio;
  return {
    left: getOffset(box.x + box.w / 2, width, size),
    top: getOffset(box.y + box.h / 2, height, size),
    width,
    height,
  };
}
