import { getMatchKey } from '../../../apps/mobile/src/text/termKeys';
import type { Language } from '../../samples/types';
import wordLists from './content/wordLists.json';

/** No vowel, a run of keyboard keys, a letter four times, or a pair that no language here has. */
const GIBBERISH_PATTERN = /^[b-df-hj-np-tv-xz]{4,}$|asdf|sdfg|qwer|zxcv|hjkl|(.)\1{3}|[xz]q|q[xzw]/;

export function isGibberish(term: string): boolean {
  return GIBBERISH_PATTERN.test(term.toLowerCase());
}

export function isUnsuitableTerm(term: string, lang: Language): boolean {
  return wordLists.unsuitableTerms[lang].includes(getMatchKey(term, lang));
}

export function findSpellingCorrection(term: string, lang: Language): string | undefined {
  return new Map(Object.entries(wordLists.misspellings[lang])).get(getMatchKey(term, lang));
}

export function isHelpRequest(text: string): boolean {
  const normalizedText = getMatchKey(text, 'en');
  return Object.values(wordLists.helpRequests)
    .flat()
    .some((request) => normalizedText.includes(request));
}

/** Return whether `words` holds at least two more common words of another language than of `lang`. */
export function isOtherLanguage(words: string[], lang: Language): boolean {
  const countMatches = (commonWords: string[]): number =>
    words.filter((word) => commonWords.includes(word.toLowerCase())).length;
  const highestCount = Math.max(...Object.values(wordLists.commonWords).map(countMatches));
  return highestCount - countMatches(wordLists.commonWords[lang]) >= 2;
}
