import { LANGUAGE_RULES, type LanguageRules } from './languages';
import type { Language, TextSpan } from './types';

/** Number of characters on each side of a terminator that the rules examine. */
const WINDOW_LENGTH = 60;

/** Attached quotes and brackets, and the spaced closing guillemet of French. */
const CLOSERS = String.raw`(?:["'”’“‘»«›‹)\]]|\s[»›”](?![^\s.,;:!?)]))*`;
const FOOTNOTE_MARKS = String.raw`(?:[*†‡¹²³⁰⁴-⁹]|\[\d{1,3}\])*`;
const CANDIDATE = new RegExp(String.raw`([.!?…]+)(${CLOSERS})${FOOTNOTE_MARKS}(\s*)`, 'g');

/** Captures the first word or number after any opening punctuation. */
const NEXT_WORD = /^[^\p{L}\d.,;:!?)]*(?:\.{3}\s?)?(\p{L}+|\d)/u;
const WORD_BOUNDARY = /[\s([„“"«»‘/—–]|['’](?!s$)/;
const INITIALS = /^(?:\p{L}{1,2}\.-?)*(?:\p{L}|(?<=\.)\p{L}{2})$/u;
const STREET_SUFFIX = /[Ss]tr$/;
const ROMAN_NUMERAL = /^[IVX]+$/;
const ORDINAL = /^(?:\d{1,2}(?:\.-?|-))?\d{1,2}$|^\d{3}$/;
const ENUMERATOR = /^(?:\d{1,2}(?:\.\d{1,2})*|[IVX]+|\p{L})$/u;
/** `200 m`, `5 °C` and `a. C` end in a single letter that is not an initial. */
const UNIT_OR_ERA = /(?:\d\s?(?:[mghlt]|[°º]\s?[CF]?)|\s[ad]\.\s?C)$/;

type Candidate = {
  /** The sentence so far, without the terminator. */
  before: string;
  terminator: string;
  isClosed: boolean;
  after: string;
};

function getLastWord(text: string): string {
  return text.split(WORD_BOUNDARY).pop() ?? '';
}

function hasAbbreviation(abbreviations: Set<string>, word: string): boolean {
  const isAcronym = word === word.toUpperCase();
  return abbreviations.has(word) || (!isAcronym && abbreviations.has(word.toLowerCase()));
}

/** Whether a bracket that opened in mid-sentence closes after the terminator: `Ada (geb. Roth)`. */
function isInsideBrackets({ before, isClosed, after }: Candidate): boolean {
  return !isClosed && /.\([^)]*$/.test(before) && /^[^(]*\)/.test(after);
}

/** Whether the period after `word` can belong to an abbreviation, an initial or an ordinal. */
function isAmbiguous(word: string, rules: LanguageRules): boolean {
  return (
    isAbbreviation(word, rules) ||
    INITIALS.test(word) ||
    (rules.hasOrdinalPeriod && (ORDINAL.test(word) || ROMAN_NUMERAL.test(word)))
  );
}

/** Whether `word`, without its period, is listed as an abbreviation that can continue a sentence. */
export function isAbbreviation(word: string, rules: LanguageRules): boolean {
  return (
    hasAbbreviation(rules.leadingAbbreviations, word) ||
    hasAbbreviation(rules.ambiguousAbbreviations, word) ||
    STREET_SUFFIX.test(word)
  );
}

function isFinalPeriod(
  { before, after }: Candidate,
  nextWord: string,
  rules: LanguageRules,
): boolean {
  if (ENUMERATOR.test(before)) return false;
  const word = getLastWord(before);
  if (UNIT_OR_ERA.test(before)) return true;
  if (hasAbbreviation(rules.numberAbbreviations, word)) return !/\d/.test(nextWord);
  if (hasAbbreviation(rules.leadingAbbreviations, word)) return false;
  // In `J. A. Smith` and `I. M. Pei` the next word is another initial, not the article or pronoun.
  const isInitialNext = /^\p{Lu}\./u.test(after);
  if (hasAbbreviation(rules.trailingAbbreviations, word)) return !isInitialNext;
  if (!isAmbiguous(word, rules)) return true;
  return !isInitialNext && rules.sentenceStarters.has(nextWord.toLowerCase());
}

function isSentenceEnd(candidate: Candidate, rules: LanguageRules): boolean {
  const { before, terminator, isClosed, after } = candidate;
  const nextWord = NEXT_WORD.exec(after)?.[1];
  if (nextWord === undefined || /^\p{Ll}+$/u.test(nextWord)) return false;
  if (before === '' || /[([]$/.test(before) || isInsideBrackets(candidate)) return false;
  if (terminator === '.' && !/\.\s$/.test(before)) {
    const isBracketedAbbreviation = isClosed && /.\([^)]*$/.test(before);
    if (isBracketedAbbreviation) return rules.sentenceStarters.has(nextWord.toLowerCase());
    return isClosed || isFinalPeriod(candidate, nextWord, rules);
  }
  // Dots before a number lead to a price or a page number.
  if (!/[!?]/.test(terminator)) return !/^\d/.test(nextWord);
  return !(isClosed && rules.speakerClause?.test(after));
}

/** Return the index after each sentence of `line` but the last, and after the space that follows. */
function findBoundaries(line: string, rules: LanguageRules): number[] {
  const boundaries: number[] = [];
  let sentenceStart = 0;
  for (const match of line.matchAll(CANDIDATE)) {
    const [matchedText, terminator = '', closers, space] = match;
    if (!space) continue;
    const nextStart = match.index + matchedText.length;
    const candidate = {
      before: line.slice(Math.max(sentenceStart, match.index - WINDOW_LENGTH), match.index),
      terminator,
      isClosed: Boolean(closers),
      after: line.slice(nextStart, nextStart + WINDOW_LENGTH),
    };
    if (isSentenceEnd(candidate, rules)) {
      boundaries.push(nextStart);
      sentenceStart = nextStart;
    }
  }
  return boundaries;
}

/** Return the sentences of `text` with their offsets. A line break always ends a sentence. */
export function splitSentences(text: string, language: Language): TextSpan[] {
  return [...text.matchAll(/\S.*/g)].flatMap(({ 0: line, index: lineStart }) => {
    const startIndexes = [0, ...findBoundaries(line, LANGUAGE_RULES[language])];
    return startIndexes.map((startIndex, listIndex) => ({
      text: line.slice(startIndex, startIndexes[listIndex + 1]).trimEnd(),
      startIndex: lineStart + startIndex,
    }));
  });
}
