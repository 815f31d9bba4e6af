export type Language = 'en' | 'tr' | 'sv' | 'de' | 'fr' | 'es';

/** A rectangle in fractions (0–1) of the upright image's width and height. */
export type Box = { x: number; y: number; w: number; h: number };

export type RecognizedElement = { text: string; box: Box };

export type RecognizedBlock = { lines: { elements: RecognizedElement[] }[] };

/** A substring and its offset in the string that it was taken from. */
export type TextSpan = { text: string; startIndex: number };

/** A word of a page. `startIndex` is its offset in its sentence; `boxes` has one box per line. */
export type PageToken = TextSpan & { boxes: Box[]; sentenceIndex: number };

export type ParsedPage = { tokens: PageToken[]; sentences: string[] };
