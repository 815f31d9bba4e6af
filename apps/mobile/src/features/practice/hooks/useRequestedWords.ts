import { useState } from 'react';

import { useScenes } from '../../../api/scenes';
import { useRouteParams } from '../../../routes';
import { useSavedWordsState, type SavedWord } from '../../../stores/savedWords';
import { selectReviewWords } from '../selectReviewWords';

/** Return the words that the route asks for, chosen once; undefined until the words have loaded. */
export function useRequestedWords(): readonly SavedWord[] | undefined {
  const params = useRouteParams<'Practice'>();
  const { status, words, index } = useSavedWordsState((state) => state);
  const { data: scenes } = useScenes();
  const [requestedWords, setRequestedWords] = useState<readonly SavedWord[]>();

  function selectWords(): readonly SavedWord[] {
    if (!params) return selectReviewWords(words, new Date());
    if ('wordId' in params) return words.filter(({ id }) => id === params.wordId);
    // An object's word may have been saved before the scene was photographed.
    const objects = scenes?.find(({ id }) => id === params.sceneId)?.objects ?? [];
    const objectWordIds = new Set(objects.map(({ entry }) => index.findByEntry(entry)[0]?.id));
    return words.filter(({ id, sceneId }) => sceneId === params.sceneId || objectWordIds.has(id));
  }

  if (!requestedWords && status === 'ready') setRequestedWords(selectWords());
  return requestedWords;
}
