import { getEndIndex } from './spans';
import { splitSentences } from './splitSentences';
import type { Language, TextSpan } from './types';

const MAX_CONTEXT_LENGTH = 400;

/** Return `index`, or the index before it when `index` would divide a surrogate pair. */
function getCodePointIndex(text: string, index: number): number {
  return /[\uDC00-\uDFFF]/.test(text.charAt(index)) ? index - 1 : index;
}

/**
 * Shorten `context.text` to at most 400 characters around the term at `context.startIndex`, cutting
 * between words. Return the shortened text and the term's offset in it.
 */
export function trimContext(context: TextSpan, termLength: number): TextSpan {
  const { text, startIndex: termStart } = context;
  if (text.length <= MAX_CONTEXT_LENGTH) return context;

  const termEnd = termStart + termLength;
  const centeredStart = Math.floor((termStart + termEnd - MAX_CONTEXT_LENGTH) / 2);
  let start = Math.min(Math.max(centeredStart, 0), text.length - MAX_CONTEXT_LENGTH);
  let end = start + MAX_CONTEXT_LENGTH;
  if (start > 0) {
    const spaceIndex = text.indexOf(' ', start - 1);
    start = spaceIndex !== -1 && spaceIndex < termStart ? spaceIndex + 1 : termStart;
  }
  if (end < text.length) {
    end = Math.min(Math.max(text.lastIndexOf(' ', end), termEnd), end);
  }
  return { text: text.slice(start, end), startIndex: termStart - start };
}

/** Return the whole sentences of `text` that fit `maxLength`, or part of the first if none does. */
export function truncateAtSentence(text: string, maxLength: number, language: Language): string {
  if (text.length <= maxLength) return text;

  const sentenceEnd = splitSentences(text, language)
    .map(getEndIndex)
    .filter((endIndex) => endIndex <= maxLength)
    .pop();
  if (sentenceEnd !== undefined) return text.slice(0, sentenceEnd);

  const spaceIndex = text.lastIndexOf(' ', maxLength);
  return text.slice(0, spaceIndex > 0 ? spaceIndex : getCodePointIndex(text, maxLength));
}
