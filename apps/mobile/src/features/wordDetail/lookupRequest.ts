import { skipToken, type UseQueryOptions } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { requireConnection } from '../../api/connection';
import { requestExplanation } from '../../api/explanations';
import type { WordEntry } from '../../api/types';
import type { WordSelection } from '../../routes';
import type { ProfileScope } from '../../storage/keys';
import {
  buildCacheKey,
  removeDeferredLookup,
  storeCacheRecord,
  type Audience,
} from '../../stores/lookups';

export type LookupRequest = {
  requestId: string;
  cacheKey: string;
  scope: ProfileScope;
  selection: WordSelection;
  audience: Audience;
};

/** An input keeps its id until its entry is cached, so that repeating it is never charged twice. */
const requestIdsByInput = new Map<string, string>();

function getInputKey(scope: ProfileScope, cacheKey: string): string {
  return `${scope.profileId}:${cacheKey}`;
}

export function createLookupRequest(
  scope: ProfileScope,
  selection: WordSelection,
  audience: Audience,
): LookupRequest {
  const cacheKey = buildCacheKey(selection, audience);
  const requestId = requestIdsByInput.get(getInputKey(scope, cacheKey)) ?? randomUUID();
  requestIdsByInput.set(getInputKey(scope, cacheKey), requestId);
  return { requestId, cacheKey, scope, selection, audience };
}

async function storeResult(request: LookupRequest, payload: WordEntry): Promise<void> {
  const { scope, selection, cacheKey: key } = request;
  const fetchedAt = new Date().toISOString();
  await storeCacheRecord(scope, { key, payload, fetchedAt, selection });
  requestIdsByInput.delete(getInputKey(scope, key));
  await removeDeferredLookup(scope, selection);
}

async function sendLookupRequest(request: LookupRequest): Promise<WordEntry> {
  requireConnection();
  const { requestId, scope, selection, audience } = request;
  const entry = await requestExplanation({
    requestId,
    profileId: scope.profileId,
    term: selection.term,
    context: selection.context?.text,
    lang: selection.lang,
    level: audience.level,
    ageBand: audience.ageBand,
  });
  // With storage full, the entry is still shown and only its offline copy is lost.
  storeResult(request, entry).catch(() => undefined);
  return entry;
}

/** The query outlives its screen, and runs again only on mount or on an explicit `refetch`. */
export function getLookupQueryOptions(
  request: LookupRequest | undefined,
): UseQueryOptions<WordEntry> {
  return {
    queryKey: [request?.scope.accountId, request?.scope.profileId, 'lookup', request?.requestId],
    queryFn: request ? () => sendLookupRequest(request) : skipToken,
    staleTime: 'static',
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  };
}
