import { useEffect } from 'react';

import { usePorts } from '../../../ports';
import { useProfileScope } from '../../../stores/activeProfile';
import { useSavedWordsStore } from '../../../stores/savedWords';
import { startImageDownloads } from '../images/imageDownloads';

/** Fetch the active profile's missing word images, whichever screen is open. Mount it once. */
export function useWordImageDownloads(): void {
  const store = useSavedWordsStore();
  const scope = useProfileScope();
  const { files } = usePorts();
  useEffect(() => startImageDownloads({ store, scope, files }), [store, scope, files]);
}
