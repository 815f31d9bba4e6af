import type { Language, TextSpan } from './types';

const ALPHANUMERIC_RUN = String.raw`[\p{L}\p{M}0-9]+`;
/** `bl.a.`, `U.S.` */
const DOTTED_ABBREVIATION = String.raw`(?:\p{L}{1,2}\.){2,}`;
/** An apostrophe, a hyphen or a decimal separator, each only between two alphanumeric runs. */
const JOINER = String.raw`['’´\-‐‑]|[.,](?=[0-9])(?<=[0-9].)`;

function buildWordPattern(languageJoiner?: string): RegExp {
  const joiner = languageJoiner ? `${JOINER}|${languageJoiner}` : JOINER;
  const word = `${ALPHANUMERIC_RUN}(?:(?:${joiner})${ALPHANUMERIC_RUN})*`;
  return new RegExp(`${DOTTED_ABBREVIATION}|${word}`, 'gu');
}

const DEFAULT_WORD_PATTERN = buildWordPattern();
const WORD_PATTERNS: Partial<Record<Language, RegExp>> = {
  // EU:s, 3:e, S:t
  sv: buildWordPattern(String.raw`:(?=\p{Ll}{1,3}(?!\p{L})|(?:arna|erna|S)(?!\p{L}))`),
  // Lehrer:innen, Lehrer*in
  de: buildWordPattern(String.raw`[:*_](?=in(?:nen)?(?!\p{L}))`),
};

const FRENCH_ELISION = /^(?:[cçdjlmnst]|(?:jus|lors|puis|quoi)?qu)['’´](?=.)/i;
const FRENCH_PRONOUN_SUFFIX =
  /(?:-t)?-(je|tu|ils?|elles?|on|[nv]ous|ce|[mt]oi|l[ae]|les|lui|leur|y|en|[mtl]['’´]en)$/i;
const FRENCH_FIXED_FORM =
  /^(?:rendez-vous|garde-à-vous|chez-[mt]oi|c.est-à-dire|qu.en-dira-t-on|m.as-tu-vu)$/i;

/** Split elided words (`l’`) and attached pronouns (`-t-il`) from a French word. */
function splitFrenchWord(word: TextSpan): TextSpan[] {
  const prefixes: TextSpan[] = [];
  const suffixes: TextSpan[] = [];
  let { text, startIndex } = word;
  while (!FRENCH_FIXED_FORM.test(text)) {
    const elision = FRENCH_ELISION.exec(text)?.[0];
    if (elision) {
      prefixes.push({ text: elision, startIndex });
      text = text.slice(elision.length);
      startIndex += elision.length;
      continue;
    }
    const suffix = FRENCH_PRONOUN_SUFFIX.exec(text);
    if (!suffix?.[1]) break;
    const pronounIndex = startIndex + text.length - suffix[1].length;
    suffixes.unshift(...splitFrenchWord({ text: suffix[1], startIndex: pronounIndex }));
    text = text.slice(0, suffix.index);
  }
  return [...prefixes, { text, startIndex }, ...suffixes];
}

function hasCasedLetter(text: string): boolean {
  return text.toLowerCase() !== text.toUpperCase();
}

/** Return the words of `text` with their offsets. Numbers, symbols and punctuation are not words. */
export function tokenizeText(text: string, language: Language): TextSpan[] {
  const tokens: TextSpan[] = [];
  for (const match of text.matchAll(WORD_PATTERNS[language] ?? DEFAULT_WORD_PATTERN)) {
    const word = { text: match[0], startIndex: match.index };
    const isSplittable = language === 'fr' && /['’´-]/.test(word.text);
    for (const token of isSplittable ? splitFrenchWord(word) : [word]) {
      if (hasCasedLetter(token.text)) tokens.push(token);
    }
  }
  return tokens;
}
