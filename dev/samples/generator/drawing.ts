import type { SampleSceneId } from '../types';

export type SceneSource = { id: SampleSceneId; title: string; svg: string };

/** The bounding box of each `data-concept` element is recorded as a scene object. */
export function markObject(conceptId: string, svg: string): string {
  return `<g data-concept="${conceptId}">${svg}</g>`;
}

export function renderShadow(centerX: number, centerY: number, radius: number): string {
  return `<ellipse cx="${centerX}" cy="${centerY}" rx="${radius}" ry="${radius * 0.15}"
    fill="#1d1208" opacity=".38" style="filter:blur(9px)"/>`;
}

export function renderGradient(id: string, axis: 'x' | 'y', colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  const direction = axis === 'x' ? 'x2="1" y2="0"' : 'x2="0" y2="1"';
  return `<linearGradient id="${id}" ${direction}>${stops.join('')}</linearGradient>`;
}

export function renderRepeated(count: number, renderItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => renderItem(index)).join('');
}
