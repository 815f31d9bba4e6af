import { groupParagraphs } from './groupParagraphs';
import { collectCompounds, joinLines, type ElementRange } from './joinLines';
import { LANGUAGE_RULES } from './languages';
import { getPageLines } from './pageLines';
import { splitSentences } from './splitSentences';
import { tokenizeText } from './tokenizeText';
import type { Box, Language, PageToken, ParsedPage, RecognizedBlock } from './types';

/** Return the part of the element's box that the text range covers, assuming equal-width characters. */
function cropBox(range: ElementRange, startIndex: number, endIndex: number): Box {
  const { box } = range;
  const length = range.endIndex - range.startIndex;
  const firstOffset = Math.max(startIndex - range.startIndex, 0);
  const lastOffset = Math.min(endIndex - range.startIndex, length);
  if (lastOffset - firstOffset === length) return box;
  const characterWidth = box.w / length;
  const x = box.x + firstOffset * characterWidth;
  return { x, y: box.y, w: (lastOffset - firstOffset) * characterWidth, h: box.h };
}

/** Return a lookup of the boxes of a text range. Call it with ascending ranges. */
function createBoxFinder(ranges: ElementRange[]): (startIndex: number, endIndex: number) => Box[] {
  let firstIndex = 0;
  return (startIndex, endIndex) => {
    while ((ranges[firstIndex]?.endIndex ?? Infinity) <= startIndex) firstIndex++;
    const boxes: Box[] = [];
    for (let rangeIndex = firstIndex; ; rangeIndex++) {
      const range = ranges[rangeIndex];
      if (!range || range.startIndex >= endIndex) return boxes;
      boxes.push(cropBox(range, startIndex, endIndex));
    }
  };
}

/** Return a page's tappable words and their sentences. Text without a word is not a sentence. */
export function parsePage(blocks: RecognizedBlock[], language: Language): ParsedPage {
  const rules = LANGUAGE_RULES[language];
  const blockLines = getPageLines(blocks);
  const compounds = collectCompounds(blockLines.flat());
  const tokens: PageToken[] = [];
  const sentences: string[] = [];

  for (const lines of groupParagraphs(blockLines, rules)) {
    const paragraph = joinLines(lines, rules, compounds);
    const findBoxes = createBoxFinder(paragraph.ranges);
    for (const sentence of splitSentences(paragraph.text, language)) {
      const words = tokenizeText(sentence.text, language);
      for (const { text, startIndex } of words) {
        const paragraphIndex = sentence.startIndex + startIndex;
        const boxes = findBoxes(paragraphIndex, paragraphIndex + text.length);
        tokens.push({ text, boxes, sentenceIndex: sentences.length, startIndex });
      }
      if (words.length > 0) sentences.push(sentence.text);
    }
  }
  return { tokens, sentences };
}
