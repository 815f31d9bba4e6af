import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccountId } from '../stores/session';
import { sendAiRequest } from './aiRequest';
import { apiClient } from './client';
import type { components } from './schema';
import type { Suggestion } from './types';

type SuggestRequest = components['schemas']['SuggestRequest'];
type SuggestionList = components['schemas']['SuggestionList'];

export const MAX_SUGGESTION_TEXT_LENGTH = 8000;

async function requestSuggestions(request: SuggestRequest): Promise<Suggestion[]> {
  const response = await sendAiRequest(() => apiClient.post<SuggestionList>('/suggest', request));
  return response.data.suggestions;
}

/** The request spends quota, so only `refetch` sends it. */
export function useSuggestionsQuery(request: SuggestRequest): UseQueryResult<Suggestion[]> {
  return useQuery({
    queryKey: [useAccountId(), request.profileId, 'suggestions', request.lang, request.text],
    queryFn: () => requestSuggestions(request),
    enabled: false,
  });
}
