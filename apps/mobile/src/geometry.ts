export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

export function clamp(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(value, max));
}
