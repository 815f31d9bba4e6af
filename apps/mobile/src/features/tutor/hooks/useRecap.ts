import type { Conversation, Scene } from '../../../api/types';
import { showErrorSnackbar } from '../../../components';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';

/** The recap shows once every word has been used, until the reader chooses to keep talking. */
export function useRecap(
  scene: Scene,
  { id, usedObjectIds }: Conversation,
): { hasRecap: boolean; dismissRecap: () => void } {
  const getStoredId = defineStoredValue<string | null>(`${scene.id}:dismissedRecapId`, null);
  const storedId = getStoredId(useProfileScope());
  const dismissedId = useStoredValue(storedId);
  const areAllWordsUsed =
    scene.objects.length > 0 && scene.objects.every((object) => usedObjectIds.includes(object.id));
  return {
    hasRecap: areAllWordsUsed && dismissedId !== undefined && dismissedId !== id,
    dismissRecap: () => void updateStoredValue(storedId, () => id).catch(showErrorSnackbar),
  };
}
