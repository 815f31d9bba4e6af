import { normalizeText } from './normalizeText';
import type { Box, RecognizedBlock, RecognizedElement } from './types';

/** Number of following blocks that are searched for the next block of a column. */
const COLUMN_LOOKAHEAD = 4;

/** A line with normalized, non-empty elements. `text` is their texts joined by spaces. */
export type PageLine = {
  text: string;
  elements: RecognizedElement[];
  firstWord: string;
  lastWord: string;
  endsWithSoftHyphen: boolean;
};

type Bounds = { left: number; right: number; top: number; bottom: number; lineHeight: number };

function createPageLine(recognizedElements: RecognizedElement[]): PageLine {
  const elements = recognizedElements
    .map(({ text, box }) => ({ text: normalizeText(text).trim(), box }))
    .filter(({ text }) => text !== '');
  const words = elements.map(({ text }) => text);
  return {
    text: words.join(' '),
    elements,
    firstWord: words[0] ?? '',
    lastWord: words[words.length - 1] ?? '',
    endsWithSoftHyphen:
      recognizedElements[recognizedElements.length - 1]?.text.endsWith('\u00AD') ?? false,
  };
}

function getBounds(lines: PageLine[]): Bounds {
  const bounds = { left: Infinity, right: 0, top: Infinity, bottom: 0, lineHeight: 0 };
  const addBox = ({ x, y, w, h }: Box) => {
    bounds.left = Math.min(bounds.left, x);
    bounds.right = Math.max(bounds.right, x + w);
    bounds.top = Math.min(bounds.top, y);
    bounds.bottom = Math.max(bounds.bottom, y + h);
    bounds.lineHeight = Math.max(bounds.lineHeight, h);
  };
  lines.forEach(({ elements }) => elements.forEach(({ box }) => addBox(box)));
  return bounds;
}

function hasHorizontalOverlap(first: Bounds, second: Bounds): boolean {
  return first.left < second.right && second.left < first.right;
}

function isNextInColumn(upper: Bounds, lower: Bounds): boolean {
  const isAdjacent = lower.top > upper.top && lower.top - upper.bottom < 2 * upper.lineHeight;
  return isAdjacent && lower.right - lower.left < 1.5 * (upper.right - upper.left);
}

/** Keep the recognizer's order, except where it alternates between columns. */
function sortByColumn(blocks: PageLine[][]): PageLine[][] {
  const pendingBlocks = blocks.map((lines) => ({ lines, bounds: getBounds(lines) }));
  const sortedBlocks: PageLine[][] = [];
  let block = pendingBlocks.shift();
  while (block) {
    const { lines, bounds } = block;
    sortedBlocks.push(lines);
    const belowIndex = pendingBlocks
      .slice(0, COLUMN_LOOKAHEAD)
      .findIndex((candidate) => hasHorizontalOverlap(bounds, candidate.bounds));
    const below = pendingBlocks[belowIndex];
    const nextIndex = below && isNextInColumn(bounds, below.bounds) ? belowIndex : 0;
    block = pendingBlocks.splice(nextIndex, 1)[0];
  }
  return sortedBlocks;
}

/** Return the lines of each block that contains a letter, in reading order. */
export function getPageLines(blocks: RecognizedBlock[]): PageLine[][] {
  return sortByColumn(
    blocks
      .map((block) =>
        block.lines.map(({ elements }) => createPageLine(elements)).filter(({ text }) => text),
      )
      .filter((lines) => lines.some(({ text }) => /\p{L}/u.test(text))),
  );
}
