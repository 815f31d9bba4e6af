import { getEndIndex } from '../../text/spans';
import type { PageToken, ParsedPage } from '../../text/types';

/** Return the first occurrence of `term` as a token. A phrase gets the boxes of all its words. */
export function findTerm({ tokens, sentences }: ParsedPage, term: string): PageToken | undefined {
  const token = tokens.find(({ text }) => text === term);
  if (token) return token;

  const sentenceIndex = sentences.findIndex((sentence) => sentence.includes(term));
  const startIndex = sentences[sentenceIndex]?.indexOf(term);
  if (startIndex === undefined) return undefined;
  const boxes = tokens
    .filter(
      (word) =>
        word.sentenceIndex === sentenceIndex &&
        word.startIndex < startIndex + term.length &&
        getEndIndex(word) > startIndex,
    )
    .flatMap((word) => word.boxes);
  return { text: term, boxes, sentenceIndex, startIndex };
}
