import type { TextSpan } from './types';

/** Return the offset just past `span`. */
export function getEndIndex({ text, startIndex }: TextSpan): number {
  return startIndex + text.length;
}
