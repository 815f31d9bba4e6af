import { useMemo, useState } from 'react';

import type { SavedWord } from '../../../stores/savedWords';
import { filterWords, type WordFilters } from '../filterWords';

export type WordSearch = {
  query: string;
  setQuery: (query: string) => void;
  filters: WordFilters;
  setFilters: (filters: WordFilters) => void;
  hasFilters: boolean;
  resetSearch: () => void;
  matchingWords: readonly SavedWord[];
};

export function useWordSearch(words: readonly SavedWord[]): WordSearch {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState<WordFilters>({});
  const matchingWords = useMemo(() => filterWords(words, query, filters), [words, query, filters]);

  function resetSearch(): void {
    setQuery('');
    setFilters({});
  }

  const hasFilters = Object.values(filters).some(Boolean);
  return { query, setQuery, filters, setFilters, hasFilters, resetSearch, matchingWords };
}
