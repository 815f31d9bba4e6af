import type { WordSelection } from '../../routes';
import { MAX_TERM_LENGTH } from '../../stores/lookups';
import { getEndIndex } from '../../text/spans';
import { tokenizeText } from '../../text/tokenizeText';
import type { Language, TextSpan } from '../../text/types';

/** A sentence split around its term, so that correcting the term corrects the sentence too. */
export type TermDraft = { prefix: string; term: string; suffix: string };

export type DraftToken = TextSpan & { isSelected: boolean };

function splitSentence(sentence: string, startIndex: number, endIndex: number): TermDraft {
  return {
    prefix: sentence.slice(0, startIndex),
    term: sentence.slice(startIndex, endIndex),
    suffix: sentence.slice(endIndex),
  };
}

export function createTermDraft({ term, context }: WordSelection): TermDraft {
  if (!context) return { prefix: '', term, suffix: '' };
  return splitSentence(context.text, context.startIndex, context.startIndex + term.length);
}

export function applyTermDraft(selection: WordSelection, draft: TermDraft): WordSelection {
  const { prefix, term, suffix } = draft;
  const context = { text: prefix + term + suffix, startIndex: prefix.length };
  return { ...selection, term, context: selection.context && context };
}

/** Return the words of the sentence, with their offsets in it. */
export function listDraftTokens(draft: TermDraft, language: Language): DraftToken[] {
  const { prefix, term, suffix } = draft;
  const tokenizePart = (part: string, offset: number, isSelected: boolean) =>
    tokenizeText(part, language).map(({ text, startIndex }) => ({
      text,
      startIndex: startIndex + offset,
      isSelected,
    }));
  const termEndIndex = prefix.length + term.length;
  return [
    ...tokenizePart(prefix, 0, false),
    ...tokenizePart(term, prefix.length, true),
    ...tokenizePart(suffix, termEndIndex, false),
  ].filter(
    (token) =>
      getEndIndex(token) > prefix.length - MAX_TERM_LENGTH &&
      token.startIndex < termEndIndex + MAX_TERM_LENGTH,
  );
}

/** Extend the term to an unselected `token`, drop a first or last one, or keep only a middle one. */
export function toggleToken(draft: TermDraft, token: DraftToken, language: Language): TermDraft {
  const selectedTokens = listDraftTokens(draft, language).filter(({ isSelected }) => isSelected);
  const earlierTokens = selectedTokens.filter(({ startIndex }) => startIndex < token.startIndex);
  const laterTokens = selectedTokens.filter(({ startIndex }) => startIndex > token.startIndex);
  const isMiddleToken = earlierTokens.length > 0 && laterTokens.length > 0;

  let nextTokens = [...earlierTokens, token, ...laterTokens];
  if (token.isSelected) nextTokens = isMiddleToken ? [token] : [...earlierTokens, ...laterTokens];
  const { startIndex } = nextTokens[0] ?? token;
  const endIndex = getEndIndex(nextTokens.at(-1) ?? token);
  return splitSentence(draft.prefix + draft.term + draft.suffix, startIndex, endIndex);
}
