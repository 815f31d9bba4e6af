import { useEffect } from 'react';

import { useScenes } from '../../../api/scenes';
import { useProfileScope } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';
import { downloadChangedConversations, eraseDeletedConversations } from '../conversationSync';

/** Keep the conversations on this phone equal to the server's, also those never opened here. */
export function useConversationSync(): void {
  const scope = useProfileScope();
  const isOnline = useIsOnline();
  const { data: scenes } = useScenes();
  useEffect(() => {
    if (!scenes || !isOnline) return;
    const controller = new AbortController();
    // After a failure the next change or reconnection resumes, and an opened chat fetches itself.
    void Promise.allSettled([
      downloadChangedConversations(scope, scenes, controller.signal),
      eraseDeletedConversations(scope, scenes),
    ]);
    return () => controller.abort();
  }, [scope, scenes, isOnline]);
}
