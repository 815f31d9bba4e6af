// Line lengths are compared in characters, which skew, perspective and centering do not change.
import type { LanguageRules } from './languages';
import type { PageLine } from './pageLines';
import { isAbbreviation } from './splitSentences';

/** A line under this fraction of its block's longest line can be the last of a paragraph. */
const SHORT_LINE_RATIO = 0.7;
const MAX_ITEM_WORD_COUNT = 4;

const BULLET = /^[•◦▪■□●○‣►▸➤→✓✔☐]/;
/** These also occur inside prose, so they start an item only in a list or after a short line. */
const LIST_MARKER = /^(?:[-–—*·]|\(?(?:\d{1,2}|[a-z])[.)])$/;
const LOWERCASE_START = /^[„“"'‘«»¿¡]*(?:\p{Ll}|[(&,;:)])/u;
const FINAL_TERMINATOR = /[^.\s]\s?(?:[.!?…]|\.{3})[!?\s"'”’“»«)\]*]*$/;
const INNER_TERMINATOR = /\p{Ll}{4}[.!?]["”“»]? \p{Lu}/u;
const FINAL_PRICE =
  /(?:^|[\s.€$£₺])(?:\d{1,3}|\d+[.,]\d\d?)$|\d[.,:]?\s?(?:[-–€$£₺]|kr|TL|EUR|SEK|CHF)$|\d[.,]\d\d [AB]$/;
const FINAL_CONNECTOR = /(?:[,&]|[\p{L}\d][-‐¬])$/u;

type Block = { lines: PageLine[]; maxLength: number; isList: boolean };
type LineInBlock = { line: PageLine; block: Block };

/** Whether `line` ends although the first word of `nextLine` would have fit on it. */
function isShort(line: PageLine, nextLine: PageLine, maxLength: number): boolean {
  const { length } = line.text;
  return length < SHORT_LINE_RATIO * maxLength && length + nextLine.firstWord.length < maxLength;
}

function hasFinalPrice(line: PageLine): boolean {
  return FINAL_PRICE.test(line.text.slice(-12));
}

function hasFinalTerminator({ text, lastWord }: PageLine, rules: LanguageRules): boolean {
  return FINAL_TERMINATOR.test(text.slice(-12)) && !isAbbreviation(lastWord.slice(0, -1), rules);
}

function hasLowercaseStart(line: PageLine): boolean {
  return LOWERCASE_START.test(line.firstWord);
}

function isUnfinished({ lastWord, endsWithSoftHyphen }: PageLine, rules: LanguageRules): boolean {
  if (lastWord.endsWith('.')) return rules.leadingAbbreviations.has(lastWord.slice(0, -1));
  // A single capital is a label, as in `Vitamin A`.
  const word = lastWord.length > 1 ? lastWord.toLowerCase() : lastWord;
  return endsWithSoftHyphen || FINAL_CONNECTOR.test(lastWord) || rules.linkingWords.has(word);
}

function hasListMarker(line: PageLine): boolean {
  return BULLET.test(line.firstWord) || LIST_MARKER.test(line.firstWord);
}

function countItems(lines: PageLine[], maxLength: number, rules: LanguageRules): number {
  return lines.filter((line, lineIndex) => {
    const nextLine = lines[lineIndex + 1];
    if (!nextLine) return hasFinalPrice(line);
    // Prose also has numbers at line ends, but seldom with a currency or with decimals.
    if (hasLowercaseStart(nextLine)) return hasFinalPrice(line) && !/^\d+$/.test(line.lastWord);
    const isUnpunctuated = !hasFinalTerminator(line, rules);
    return hasFinalPrice(line) || (isUnpunctuated && isShort(line, nextLine, maxLength));
  }).length;
}

/** A sign has a few capitalized words on each line, and no final punctuation. */
function isSign(lines: PageLine[], rules: LanguageRules): boolean {
  return (
    lines.every((line) => line.elements.length <= MAX_ITEM_WORD_COUNT) &&
    !lines.some(hasLowercaseStart) &&
    !lines.slice(-1).some((line) => hasFinalTerminator(line, rules))
  );
}

/** A block is a list if it has no sentence punctuation, or a third of its lines end like items. */
function classifyBlock(lines: PageLine[], rules: LanguageRules): Block {
  const maxLength = lines.reduce((length, line) => Math.max(length, line.text.length), 0);
  const itemCount = countItems(lines, maxLength, rules);
  const hasSentence = lines.some(
    (line) => hasFinalTerminator(line, rules) || INNER_TERMINATOR.test(line.text),
  );
  const hasItems = itemCount >= 2 && itemCount * 3 >= lines.length;
  return { lines, maxLength, isList: !hasSentence || hasItems || isSign(lines, rules) };
}

/** Whether `next`, which starts in lowercase, is an item of a list that is all in lowercase. */
function isLowercaseItem(firstLine: PageLine, previous: PageLine, next: LineInBlock): boolean {
  if (!next.block.isList) return false;
  if (hasFinalPrice(previous) && hasFinalPrice(next.line)) return true;
  return hasLowercaseStart(firstLine) && previous.elements.length <= MAX_ITEM_WORD_COUNT;
}

/** Whether `next` belongs to the paragraph that runs from `firstLine` to `line`. */
function isContinuation(
  firstLine: PageLine,
  { line, block }: LineInBlock,
  next: LineInBlock,
  rules: LanguageRules,
): boolean {
  const isSameBlock = block === next.block;
  const isFull = !isShort(line, next.line, block.maxLength);
  if (hasListMarker(next.line)) {
    if (BULLET.test(next.line.firstWord) || hasListMarker(firstLine)) return false;
    return isUnfinished(line, rules) || (isSameBlock && isFull && !block.isList);
  }
  if (isUnfinished(line, rules)) return true;
  if (!isSameBlock) {
    const isRunningHead = block.lines.length === 1 && line.text === line.text.toUpperCase();
    if (isRunningHead || hasFinalTerminator(line, rules)) return false;
  }
  if (hasLowercaseStart(next.line)) return !isLowercaseItem(firstLine, line, next);
  if (isSameBlock) return isFull && (!block.isList || hasListMarker(firstLine));
  return isFull && block.lines.length > 1 && !block.isList && !next.block.isList;
}

/** Group the lines of a page into paragraphs, headings and list items. */
export function groupParagraphs(blocks: PageLine[][], rules: LanguageRules): PageLine[][] {
  const paragraphs: PageLine[][] = [];
  let paragraph: PageLine[] = [];
  let previous: LineInBlock | undefined;
  for (const block of blocks.map((lines) => classifyBlock(lines, rules))) {
    for (const line of block.lines) {
      const [firstLine] = paragraph;
      if (!firstLine || !previous || !isContinuation(firstLine, previous, { line, block }, rules)) {
        paragraph = [];
        paragraphs.push(paragraph);
      }
      paragraph.push(line);
      previous = { line, block };
    }
  }
  return paragraphs;
}
