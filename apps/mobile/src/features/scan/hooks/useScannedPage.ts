import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePorts, type Photo } from '../../../ports';
import { useSavedWords, useWordIndex } from '../../../stores/savedWords';
import { parsePage } from '../../../text/parsePage';
import type { Language, PageToken, ParsedPage } from '../../../text/types';
import { findSavedTerms } from '../findSavedTerms';

type ScannedPage = {
  status: 'recognizing' | 'failed' | 'noText' | 'ready';
  page: ParsedPage;
  /** Maps a token to the saved word or phrase that it is part of. */
  savedTerms: ReadonlyMap<PageToken, PageToken>;
  retryRecognition: () => void;
};

/** Recognize `photo` once, and parse the result again whenever `language` changes. */
export function useScannedPage(photo: Photo, language: Language): ScannedPage {
  const { textRecognition } = usePorts();
  const words = useSavedWords();
  const wordIndex = useWordIndex();
  const {
    data: blocks,
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['recognizedBlocks', photo.uri],
    queryFn: () => textRecognition.recognize(photo),
    staleTime: Infinity,
    gcTime: 0,
    refetchOnReconnect: false,
    refetchOnWindowFocus: false,
  });
  const page = useMemo(() => parsePage(blocks ?? [], language), [blocks, language]);
  const savedTerms = useMemo(
    () => findSavedTerms(page, language, { words, wordIndex }),
    [page, language, words, wordIndex],
  );

  function getStatus(): ScannedPage['status'] {
    if (isPending) return 'recognizing';
    if (isError) return 'failed';
    return page.tokens.length > 0 ? 'ready' : 'noText';
  }

  return { status: getStatus(), page, savedTerms, retryRecognition: () => void refetch() };
}
