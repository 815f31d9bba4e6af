/** Word lists of one language. Abbreviations are written without their final period. */
export type LanguageRules = {
  /** Abbreviations that never end a sentence: `Gov`, `bzw`. A lowercase one can be capitalized. */
  leadingAbbreviations: Set<string>;
  /** Abbreviations that end a sentence only before a word of `sentenceStarters`: `Ave`, `Jh`. */
  ambiguousAbbreviations: Set<string>;
  /** Abbreviations that are also words, and end a sentence unless a number follows: `no`, `art`. */
  numberAbbreviations: Set<string>;
  /** Abbreviations and single letters that end a sentence before any capital: `usw`, `I`. */
  trailingAbbreviations: Set<string>;
  /** Frequent words that are capitalized only at the start of a sentence, in lowercase. */
  sentenceStarters: Set<string>;
  /** Articles, prepositions and conjunctions that cannot end a heading or a list item. */
  linkingWords: Set<string>;
  /** Words that follow a suspended hyphen: `Ein- und Ausgang`. */
  conjunctions: Set<string>;
  /** Matches a word divided at a line end, `left-right`, whose hyphen belongs to its spelling. */
  hyphenatedWord?: RegExp;
  /** Matches the speaker after a quotation when it can start with a capital: `Tom asked`. */
  speakerClause?: RegExp;
  /** Whether an ordinal is written with a period: `3. Mai`. */
  hasOrdinalPeriod: boolean;
};

export function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}
