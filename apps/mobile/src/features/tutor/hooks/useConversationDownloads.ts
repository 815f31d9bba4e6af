import { useEffect } from 'react';

import { downloadConversation } from '../../../api/conversations';
import { useScenes } from '../../../api/scenes';
import type { Scene } from '../../../api/types';
import type { ProfileScope } from '../../../storage/keys';
import {
  defineStoredValue,
  readStoredValue,
  updateStoredValue,
} from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';
import { useIsOnline } from '../../../stores/network';

/** By conversation id, the turn count of the copy on this phone. */
const getStoredTurnCounts = defineStoredValue<Record<string, number>>('conversationTurnCounts', {});

async function downloadChangedConversations(
  scope: ProfileScope,
  scenes: Scene[],
  signal: AbortSignal,
): Promise<void> {
  const storedTurnCounts = getStoredTurnCounts(scope);
  const turnCounts = await readStoredValue(storedTurnCounts);
  for (const scene of scenes) {
    for (const { id, turnCount } of scene.conversations) {
      if (signal.aborted) return;
      if (turnCounts[id] === turnCount) continue;
      await downloadConversation(scope, { id, sceneId: scene.id }, turnCount);
      await updateStoredValue(storedTurnCounts, (counts) => ({ ...counts, [id]: turnCount }));
    }
  }
}

/** Keep every conversation of the profile readable offline, also those never opened here. */
export function useConversationDownloads(): void {
  const scope = useProfileScope();
  const isOnline = useIsOnline();
  const { data: scenes } = useScenes();
  useEffect(() => {
    if (!scenes || !isOnline) return;
    const controller = new AbortController();
    // After a failure the next change or reconnection resumes, and an opened chat fetches itself.
    downloadChangedConversations(scope, scenes, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [scope, scenes, isOnline]);
}
