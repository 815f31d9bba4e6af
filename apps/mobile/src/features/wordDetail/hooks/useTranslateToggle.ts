import { showErrorSnackbar } from '../../../components';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';

const getStoredToggle = defineStoredValue('isTranslationVisible', false);

/** The Translate switch, remembered per profile. */
export function useTranslateToggle(): [boolean, (isOn: boolean) => void] {
  const storedToggle = getStoredToggle(useProfileScope());
  return [
    useStoredValue(storedToggle) ?? false,
    (isOn) => void updateStoredValue(storedToggle, () => isOn).catch(showErrorSnackbar),
  ];
}
