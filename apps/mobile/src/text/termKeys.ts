import { normalizeText } from './normalizeText';
import type { Language } from './types';

const NON_ASCII = /[^ -~]/;
const APOSTROPHES = /[’‘ʼ´]/g;
const HYPHENS = /[‐‑]/g;
const COMBINING_MARKS = /[\u0300-\u036F]/g;
/** Letters that NFD does not decompose. */
const BASE_LETTERS: Record<string, string> = { ß: 'ss', œ: 'oe', æ: 'ae', ø: 'o', ı: 'i' };
const UNDECOMPOSED_LETTERS = /[ßœæøı]/g;

function normalizeTerm(term: string): string {
  if (!NON_ASCII.test(term)) return term.trim();
  return normalizeText(term).replace(APOSTROPHES, "'").replace(HYPHENS, '-').trim();
}

/** Return the key under which two spellings are one term. It ignores case and keeps accents and ß. */
export function getMatchKey(term: string, language: Language): string {
  const normalizedTerm = normalizeTerm(term);
  // Same result as toLocaleLowerCase('tr'), which on Hermes calls into the platform for each term.
  return language === 'tr'
    ? normalizedTerm.replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase()
    : normalizedTerm.toLowerCase();
}

/** Return the key for loose search, which also ignores accents: `Straße` gives `strasse`. */
export function getSearchKey(text: string): string {
  const lowercaseText = normalizeTerm(text).toLowerCase();
  if (!NON_ASCII.test(lowercaseText)) return lowercaseText;
  return lowercaseText
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .replace(UNDECOMPOSED_LETTERS, (letter) => BASE_LETTERS[letter] ?? letter);
}
