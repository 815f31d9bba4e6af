import type { LanguageRules } from './languages';
import type { PageLine } from './pageLines';
import type { Box } from './types';

/** The range of a paragraph's text that one recognized element covers. */
export type ElementRange = { startIndex: number; endIndex: number; box: Box };

export type Paragraph = { text: string; ranges: ElementRange[] };

/** `spaced`: two words. `attached`: one word with its hyphen. `merged`: one word without it. */
type LineJoin = 'spaced' | 'attached' | 'merged';

const FINAL_HYPHEN = /[\p{L}\d][-‐¬]$/u;
const OUTER_PUNCTUATION = /^[^\p{L}\d]+|[^\p{L}\d]+$/gu;

function stripPunctuation(word: string): string {
  return word.replace(OUTER_PUNCTUATION, '');
}

/** Return the hyphenated words that stand within a line, in lowercase. */
export function collectCompounds(lines: PageLine[]): Set<string> {
  return new Set(
    lines
      .flatMap(({ text }) => (text.includes('-') ? text.split(' ') : []))
      .filter((word) => word.includes('-'))
      .map((word) => stripPunctuation(word).toLowerCase()),
  );
}

function getLineJoin(
  line: PageLine,
  nextLine: PageLine,
  rules: LanguageRules,
  compounds: Set<string>,
): LineJoin {
  if (line.endsWithSoftHyphen) return 'attached';
  if (!FINAL_HYPHEN.test(line.lastWord) || rules.conjunctions.has(nextLine.firstWord)) {
    return 'spaced';
  }
  const left = stripPunctuation(line.lastWord);
  const right = stripPunctuation(nextLine.firstWord);
  const word = `${left}-${right}`;
  if (compounds.has(word.toLowerCase()) || rules.hyphenatedWord?.test(word)) return 'attached';
  // A syllable break has the same case on both sides, unlike `EU-länder` and `Nord-Süd`.
  const isSyllableBreak =
    /\p{L}\p{Ll}-\p{Ll}/u.test(`${left.slice(-2)}-${right}`) ||
    /^\p{Lu}{3}-\p{Lu}{2}/u.test(`${left.slice(-3)}-${right}`);
  return isSyllableBreak ? 'merged' : 'attached';
}

/** Join `lines` into one string, rejoining each word that is divided at a line end. */
export function joinLines(
  lines: PageLine[],
  rules: LanguageRules,
  compounds: Set<string>,
): Paragraph {
  const ranges: ElementRange[] = [];
  const lineTexts: string[] = [];
  let lineStart = 0;
  lines.forEach((line, lineIndex) => {
    const nextLine = lines[lineIndex + 1];
    const join = nextLine ? getLineJoin(line, nextLine, rules, compounds) : 'attached';
    const text = join === 'merged' ? line.text.slice(0, -1) : line.text;
    let startIndex = lineStart;
    for (const element of line.elements) {
      const endIndex = Math.min(startIndex + element.text.length, lineStart + text.length);
      ranges.push({ startIndex, endIndex, box: element.box });
      startIndex = endIndex + 1;
    }
    const separator = join === 'spaced' ? ' ' : '';
    lineTexts.push(text, separator);
    lineStart += text.length + separator.length;
  });
  return { text: lineTexts.join(''), ranges };
}
