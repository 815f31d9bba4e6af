import { downloadConversation } from '../../api/conversations';
import { fetchScene } from '../../api/scenes';
import type { Scene } from '../../api/types';
import type { ProfileScope } from '../../storage/keys';
import { defineStoredValue, readStoredValue, updateStoredValue } from '../../storage/storedValue';
import { eraseRecords } from '../../stores/localData';

/** By scene id and then conversation id, the turn count of the copy on this phone. */
type TurnCounts = Record<string, Record<string, number>>;

const getStoredTurnCounts = defineStoredValue<TurnCounts>('conversationTurnCounts', {});

export async function downloadChangedConversations(
  scope: ProfileScope,
  scenes: Scene[],
  signal: AbortSignal,
): Promise<void> {
  const storedTurnCounts = getStoredTurnCounts(scope);
  const turnCounts = await readStoredValue(storedTurnCounts);
  for (const { id: sceneId, conversations } of scenes) {
    for (const { id, turnCount } of conversations) {
      if (signal.aborted) return;
      if (turnCounts[sceneId]?.[id] === turnCount) continue;
      await downloadConversation(scope, { id, sceneId }, turnCount);
      await updateStoredValue(storedTurnCounts, (counts) => ({
        ...counts,
        [sceneId]: { ...counts[sceneId], [id]: turnCount },
      }));
    }
  }
}

/** Erase the conversations and drafts of deleted scenes. `scenes` can be stale, so a 404 decides. */
export async function eraseDeletedConversations(
  scope: ProfileScope,
  scenes: Scene[],
): Promise<void> {
  const storedTurnCounts = getStoredTurnCounts(scope);
  for (const sceneId of Object.keys(await readStoredValue(storedTurnCounts))) {
    if (scenes.some(({ id }) => id === sceneId) || (await fetchScene(sceneId))) continue;
    await eraseRecords(sceneId);
    await updateStoredValue(storedTurnCounts, (counts) =>
      Object.fromEntries(Object.entries(counts).filter(([id]) => id !== sceneId)),
    );
  }
}
