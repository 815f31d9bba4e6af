import { useState } from 'react';

import { useRouteParams } from '../../../routes';
import { useSavedWordsState, type SavedWord } from '../../../stores/savedWords';
import { selectReviewWords } from '../selectReviewWords';

/** Return the words that the route asks for, chosen once; undefined until the words have loaded. */
export function useRequestedWords(): readonly SavedWord[] | undefined {
  const params = useRouteParams<'Practice'>();
  const { status, words } = useSavedWordsState((state) => state);
  const [requestedWords, setRequestedWords] = useState<readonly SavedWord[]>();

  function selectWords(): readonly SavedWord[] {
    if (!params) return selectReviewWords(words, new Date());
    if ('wordId' in params) return words.filter(({ id }) => id === params.wordId);
    return words.filter(({ sceneId }) => sceneId === params.sceneId);
  }

  if (!requestedWords && status === 'ready') setRequestedWords(selectWords());
  return requestedWords;
}
