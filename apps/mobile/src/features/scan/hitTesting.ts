import type { Point, Size } from '../../geometry';
import type { PageToken } from '../../text/types';

/** The photo is centered in the viewport, scaled about its center, then translated. Units are dp. */
export type PhotoLayout = {
  viewportSize: Size;
  photoSize: Size;
  scale: number;
  translateX: number;
  translateY: number;
};

const MAX_TAP_DISTANCE = 22;

/** Return the token nearest to `point` of the viewport, if one is within 22 dp on screen. */
export function findNearestToken(
  tokens: PageToken[],
  point: Point,
  { viewportSize, photoSize, scale, translateX, translateY }: PhotoLayout,
): PageToken | undefined {
  const width = photoSize.width * scale;
  const height = photoSize.height * scale;
  const x = point.x - translateX - (viewportSize.width - width) / 2;
  const y = point.y - translateY - (viewportSize.height - height) / 2;

  let nearest: { token: PageToken; edgeDistance: number; centerOffset: number } | undefined;
  for (const token of tokens) {
    for (const box of token.boxes) {
      const offsetX = Math.abs(x - (box.x + box.w / 2) * width);
      const centerOffset = Math.abs(y - (box.y + box.h / 2) * height);
      const edgeDistance = Math.hypot(
        Math.max(offsetX - (box.w * width) / 2, 0),
        Math.max(centerOffset - (box.h * height) / 2, 0),
      );
      // Boxes of skewed lines overlap. The line whose center is nearer wins the tie.
      const isNearer = nearest
        ? (edgeDistance - nearest.edgeDistance || centerOffset - nearest.centerOffset) < 0
        : edgeDistance <= MAX_TAP_DISTANCE;
      if (isNearer) nearest = { token, edgeDistance, centerOffset };
    }
  }
  return nearest?.token;
}
