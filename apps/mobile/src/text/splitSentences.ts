import type { Language, TextSpan } from './types';

const SENTENCE = /\S[^\n]*?(?:[.!?…]+(?:["'”’“)]| ?»)*(?=\s+[^\p{Ll}\s])|$)/gmu;

/** Return the sentences of `text` with their offsets. A line break always ends a sentence. */
export function splitSentences(text: string, _language: Language): TextSpan[] {
  return [...text.matchAll(SENTENCE)].map((match) => ({ text: match[0], startIndex: match.index }));
}
