import { useMemo } from 'react';

import { useActiveProfile } from '../activeProfile';
import { useSavedWordsStatus, useWordIndex } from '../savedWords';
import type { LocalSources } from './localMatch';
import { useWordCache } from './wordCache';

/** Return the saved words and the cache, or undefined until both have been read. */
export function useLocalSources(): LocalSources | undefined {
  const audience = useActiveProfile();
  const records = useWordCache();
  const wordIndex = useWordIndex();
  const isLoading = useSavedWordsStatus() === 'loading';
  return useMemo(
    () => (records && !isLoading ? { wordIndex, records, audience } : undefined),
    [audience, isLoading, records, wordIndex],
  );
}
