import { showErrorSnackbar } from '../../../components';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';

const getStoredDirection = defineStoredValue('isPracticeReversed', false);

/** Whether cards show the meaning first. Remembered per profile; undefined until it is read. */
export function useIsReversed(): [boolean | undefined, (isReversed: boolean) => void] {
  const storedDirection = getStoredDirection(useProfileScope());
  return [
    useStoredValue(storedDirection),
    (isReversed) => {
      updateStoredValue(storedDirection, () => isReversed).catch(showErrorSnackbar);
    },
  ];
}
