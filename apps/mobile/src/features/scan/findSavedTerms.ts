import type { SavedWord, WordIndex } from '../../stores/savedWords';
import { getMatchKey } from '../../text/termKeys';
import type { Language, PageToken, ParsedPage } from '../../text/types';

/** A term without one of these is a single token. */
const TOKEN_SEPARATOR = /[\s'’-]/;

type Library = { words: readonly SavedWord[]; wordIndex: WordIndex };

/** Return the match keys of the saved phrases that occur in the page's text, longest first. */
function listPhraseKeys(page: ParsedPage, language: Language, { words }: Library): string[] {
  const pageKey = getMatchKey(page.sentences.join('\n'), language);
  return words
    .filter(({ lang, term }) => lang === language && TOKEN_SEPARATOR.test(term))
    .map(({ term }) => getMatchKey(term, language))
    .filter((key) => pageKey.includes(key))
    .sort((first, second) => second.length - first.length);
}

/** Return the tokens from `firstIndex` on that cover exactly `length` characters, or none. */
function listCoveredTokens(tokens: PageToken[], firstIndex: number, length: number): PageToken[] {
  const { sentenceIndex, startIndex } = tokens[firstIndex] as PageToken;
  const candidates = tokens.slice(firstIndex, firstIndex + length);
  const lastIndex = candidates.findIndex(
    (token) =>
      token.sentenceIndex === sentenceIndex &&
      token.startIndex + token.text.length === startIndex + length,
  );
  return candidates.slice(0, lastIndex + 1);
}

/** Map each saved token to itself, and any other token of a saved phrase to that phrase. */
export function findSavedTerms(
  page: ParsedPage,
  language: Language,
  library: Library,
): Map<PageToken, PageToken> {
  const savedTerms = new Map<PageToken, PageToken>();
  const phraseKeys = listPhraseKeys(page, language, library);

  page.tokens.forEach((token, tokenIndex) => {
    if (library.wordIndex.findByTerm(language, token.text).length > 0) savedTerms.set(token, token);
    if (phraseKeys.length === 0) return;

    const tokenKey = getMatchKey(token.text, language);
    const sentence = page.sentences[token.sentenceIndex] ?? '';
    for (const key of phraseKeys.filter((phraseKey) => phraseKey.startsWith(tokenKey))) {
      const text = sentence.slice(token.startIndex, token.startIndex + key.length);
      if (getMatchKey(text, language) !== key) continue;
      const phraseTokens = listCoveredTokens(page.tokens, tokenIndex, text.length);
      const phrase = { ...token, text, boxes: phraseTokens.flatMap(({ boxes }) => boxes) };
      for (const phraseToken of phraseTokens) {
        if (!savedTerms.has(phraseToken)) savedTerms.set(phraseToken, phrase);
      }
    }
  });
  return savedTerms;
}
