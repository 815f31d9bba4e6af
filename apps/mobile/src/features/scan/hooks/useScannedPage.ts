import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePorts, type Photo } from '../../../ports';
import { useWordIndex } from '../../../stores/savedWords';
import { parsePage } from '../../../text/parsePage';
import type { Language, PageToken, ParsedPage } from '../../../text/types';

type ScannedPage = {
  status: 'recognizing' | 'failed' | 'noText' | 'ready';
  page: ParsedPage;
  /** The tokens that match a saved term or lemma. */
  savedTokens: ReadonlySet<PageToken>;
  retryRecognition: () => void;
};

/** Recognize `photo` once, and parse the result again whenever `language` changes. */
export function useScannedPage(photo: Photo, language: Language): ScannedPage {
  const { textRecognition } = usePorts();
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
  const savedTokens = useMemo(
    () => new Set(page.tokens.filter(({ text }) => wordIndex.findByTerm(language, text).length)),
    [page, language, wordIndex],
  );

  function getStatus(): ScannedPage['status'] {
    if (isPending) return 'recognizing';
    if (isError) return 'failed';
    return page.tokens.length > 0 ? 'ready' : 'noText';
  }

  return { status: getStatus(), page, savedTokens, retryRecognition: () => void refetch() };
}
