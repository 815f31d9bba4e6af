import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { MAX_SUGGESTION_TEXT_LENGTH, useSuggestionsQuery } from '../../../api/suggestions';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useWordIndex } from '../../../stores/savedWords';
import { truncateAtSentence } from '../../../text/truncation';
import type { Language, PageToken, ParsedPage } from '../../../text/types';
import { findTerm } from '../findTerm';

export type SuggestedWord = { token: PageToken; gloss: string };

export type Suggestions = {
  /** The suggestions that are not saved yet. Undefined until the server has answered. */
  words: SuggestedWord[] | undefined;
  /** Whether the server suggested anything, saved or not. */
  hasResults: boolean;
  isLoading: boolean;
  error: Error | null;
  requestSuggestions: () => void;
};

/** A retry reuses the request id, so remount the caller when `page` or `language` changes. */
export function useSuggestions(page: ParsedPage, language: Language): Suggestions {
  const profile = useActiveProfile();
  const wordIndex = useWordIndex();
  const [requestId] = useState(() => randomUUID());
  const text = useMemo(
    () => truncateAtSentence(page.sentences.join('\n'), MAX_SUGGESTION_TEXT_LENGTH, language),
    [page, language],
  );
  const query = useSuggestionsQuery({ requestId, profileId: profile.id, text, lang: language });

  const words = query.data?.flatMap(({ term, gloss }) => {
    const token = findTerm(page, term);
    return token && wordIndex.findByTerm(language, term).length === 0 ? [{ token, gloss }] : [];
  });
  return {
    words,
    hasResults: Boolean(query.data?.length),
    isLoading: query.isFetching,
    error: query.error,
    requestSuggestions: () => void query.refetch({ cancelRefetch: false }),
  };
}
