import { readFileSync } from 'node:fs';
import path from 'node:path';

import { decode } from 'jpeg-js';

import { sampleScenes, type SampleScene } from '../../samples';

const IMAGE_DIRECTORY = path.join(__dirname, '../../samples/images');
const GRID_SIZE = 8;
const SAMPLES_PER_CELL_SIDE = 16;
const CHANNEL_COUNT = 3;
// Both are on the 0–255 scale of a colour channel.
const MAX_MATCH_DISTANCE = 12;
const MAX_BLANK_DISTANCE = 3;

/** Return the mean colour of each grid cell, which scaling and re-encoding barely change. */
function computeSignature(jpeg: Buffer): number[] {
  const { width, height, data } = decode(jpeg, { useTArray: true, formatAsRGBA: false });
  const sums = new Array<number>(GRID_SIZE * GRID_SIZE * CHANNEL_COUNT).fill(0);
  const sampleCount = GRID_SIZE * SAMPLES_PER_CELL_SIDE;
  for (let row = 0; row < sampleCount; row++) {
    for (let column = 0; column < sampleCount; column++) {
      const x = Math.floor(((column + 0.5) * width) / sampleCount);
      const y = Math.floor(((row + 0.5) * height) / sampleCount);
      const cellIndex =
        Math.floor(row / SAMPLES_PER_CELL_SIDE) * GRID_SIZE +
        Math.floor(column / SAMPLES_PER_CELL_SIDE);
      for (let channel = 0; channel < CHANNEL_COUNT; channel++) {
        const sumIndex = cellIndex * CHANNEL_COUNT + channel;
        sums[sumIndex] =
          (sums[sumIndex] ?? 0) + (data[(y * width + x) * CHANNEL_COUNT + channel] ?? 0);
      }
    }
  }
  return sums.map((sum) => sum / SAMPLES_PER_CELL_SIDE ** 2);
}

/** Return the mean absolute difference; a shorter `reference` repeats. */
function measureDistance(signature: number[], reference: number[]): number {
  const total = signature.reduce(
    (sum, value, index) => sum + Math.abs(value - (reference[index % reference.length] ?? 0)),
    0,
  );
  return total / signature.length;
}

let references: { scene: SampleScene; signature: number[] }[] | undefined;

export function recognizeScene(jpeg: Buffer): SampleScene | 'blank' | 'unknown' {
  const signature = computeSignature(jpeg);
  const firstCellColor = signature.slice(0, CHANNEL_COUNT);
  if (measureDistance(signature, firstCellColor) <= MAX_BLANK_DISTANCE) return 'blank';

  references ??= sampleScenes.map((scene) => ({
    scene,
    signature: computeSignature(readFileSync(path.join(IMAGE_DIRECTORY, scene.fileName))),
  }));
  const match = references.find(
    (reference) => measureDistance(signature, reference.signature) <= MAX_MATCH_DISTANCE,
  );
  return match?.scene ?? 'unknown';
}
