import type { Size } from '../../geometry';
import type { Box } from '../../text/types';

// Fractions of a box's height, so that marks keep their proportions on small and large print.
const HORIZONTAL_PADDING = 0.06;
const CORNER_RADIUS = 0.2;
const UNDERLINE_HEIGHT = 0.08;

function convertToPixels(box: Box, { width, height }: Size): Box {
  const h = box.h * height;
  const padding = h * HORIZONTAL_PADDING;
  return { x: box.x * width - padding, y: box.y * height, w: box.w * width + 2 * padding, h };
}

function formatRoundedRectangle({ x, y, w, h }: Box, cornerRadius: number): string {
  const r = Math.floor(Math.min(cornerRadius, w / 2));
  const innerWidth = Math.round(w - 2 * r);
  const innerHeight = Math.round(h - 2 * r);
  const top = `M${Math.round(x + r)} ${Math.round(y)}h${innerWidth}q${r} 0 ${r} ${r}`;
  const right = `v${innerHeight}q0 ${r} ${-r} ${r}`;
  const bottom = `h${-innerWidth}q${-r} 0 ${-r} ${-r}`;
  return `${top}${right}${bottom}v${-innerHeight}q0 ${-r} ${r} ${-r}z`;
}

/** Return one SVG path, in the photo's pixels, with a rounded rectangle for each box. */
export function buildHighlightPath(boxes: Box[], photoSize: Size): string {
  return boxes
    .map((box) => convertToPixels(box, photoSize))
    .map((box) => formatRoundedRectangle(box, box.h * CORNER_RADIUS))
    .join('');
}

/** Return one SVG path, in the photo's pixels, with a bar along the bottom of each box. */
export function buildUnderlinePath(boxes: Box[], photoSize: Size): string {
  return boxes
    .map((box) => convertToPixels(box, photoSize))
    .map(({ x, y, w, h }) => {
      const barHeight = Math.max(h * UNDERLINE_HEIGHT, 2);
      return formatRoundedRectangle(
        { x, y: y + h - barHeight / 2, w, h: barHeight },
        barHeight / 2,
      );
    })
    .join('');
}
