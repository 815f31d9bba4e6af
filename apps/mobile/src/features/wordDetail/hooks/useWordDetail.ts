import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import type { RootStackParamList, WordSelection } from '../../../routes';
import type { ProfileScope } from '../../../storage/keys';
import { useActiveProfile, useProfileScope } from '../../../stores/activeProfile';
import {
  findFallbackRecord,
  findLocalMatch,
  removeDeferredLookup,
  storeCacheRecord,
  useLocalSources,
  type LocalMatch,
  type LocalSources,
} from '../../../stores/lookups';
import { trimContext } from '../../../text/truncation';
import { convertLookupResult, convertSavedWord, type DisplayedWord } from '../displayedWord';
import { createLookupRequest, getLookupQueryOptions, type LookupRequest } from '../lookupRequest';

/** The displayed entry was written for another context, and replaces the selection's own. */
export type Substitution = {
  source: 'savedWord' | 'offlineCache';
  selection: WordSelection;
  /** Why the selection's own lookup failed, once it has been tried. */
  error: Error | null;
  sendRequest: () => void;
};

export type WordDetailState =
  | { status: 'loading'; selection?: WordSelection; requestId?: string }
  | { status: 'failed'; selection: WordSelection; error: Error; sendRequest: () => void }
  | { status: 'ready'; word: DisplayedWord; selection?: WordSelection; substitution?: Substitution }
  | { status: 'deleted' };

type Params = RootStackParamList['WordDetail'];
type Resolution = { match?: LocalMatch; request?: LookupRequest };

function getSelection(params: Params): WordSelection | undefined {
  if (!('selection' in params)) return undefined;
  const { term, context } = params.selection;
  return { ...params.selection, context: context && trimContext(context, term.length) };
}

function resolveParams(params: Params, scope: ProfileScope, sources: LocalSources): Resolution {
  const selection = getSelection(params);
  if (selection) {
    const match = findLocalMatch(selection, sources);
    return match ? { match } : { request: createLookupRequest(scope, selection, sources.audience) };
  }
  const word = 'savedWordId' in params && sources.wordIndex.getWord(params.savedWordId);
  return word ? { match: { type: 'saved', word } } : {};
}

async function recordOpening(scope: ProfileScope, selection: WordSelection, match: LocalMatch) {
  if (match.type === 'cached') await storeCacheRecord(scope, match.record);
  const isAnswered = match.type !== 'savedInOtherContext' || !selection.context;
  if (isAnswered) await removeDeferredLookup(scope, selection);
}

/** Find the entry for `params` on the phone, or else request it. `params` must not change. */
export function useWordDetail(params: Params): WordDetailState {
  const scope = useProfileScope();
  const profile = useActiveProfile();
  const sources = useLocalSources();
  const [selection] = useState(() => getSelection(params));

  // Resolved once: a later change to the cache or the saved words must not spend a lookup.
  const [resolution, setResolution] = useState<Resolution>();
  if (!resolution && sources) setResolution(resolveParams(params, scope, sources));
  const { match, request } = resolution ?? {};
  const { data: entry, error, refetch } = useQuery(getLookupQueryOptions(request));

  useEffect(() => {
    // A failed write only leaves the lists on Lookup as they were.
    if (selection && match) recordOpening(scope, selection, match).catch(() => undefined);
  }, [match, scope, selection]);

  if ('sceneWord' in params) {
    return { status: 'ready', word: { ...params.sceneWord, sourceType: 'scene' } };
  }
  if (!resolution || !sources) return { status: 'loading', selection };
  if (match?.type === 'saved') {
    return { status: 'ready', word: convertSavedWord(match.word), selection };
  }
  if (!selection) return { status: 'deleted' };

  const ownEntry = match?.type === 'cached' ? match.record.payload : entry;
  if (ownEntry) {
    return { status: 'ready', word: convertLookupResult(ownEntry, selection), selection };
  }
  if (request && !error) return { status: 'loading', selection, requestId: request.requestId };

  const sendRequest = () => {
    if (request) void refetch();
    else setResolution({ match, request: createLookupRequest(scope, selection, profile) });
  };
  if (match?.type === 'savedInOtherContext') {
    const substitution = { source: 'savedWord', selection, error, sendRequest } as const;
    return { status: 'ready', word: convertSavedWord(match.word), substitution };
  }
  const record =
    hasErrorCode(error, 'offline') && findFallbackRecord(sources.records, selection, profile);
  if (record) {
    const substitution = { source: 'offlineCache', selection, error, sendRequest } as const;
    const word = convertLookupResult(record.payload, record.selection);
    return { status: 'ready', word, substitution };
  }
  return error ? { status: 'failed', selection, error, sendRequest } : { status: 'loading' };
}
