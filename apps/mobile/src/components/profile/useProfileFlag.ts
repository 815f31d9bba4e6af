import { defineStoredValue, updateStoredValue, useStoredValue } from '../../storage/storedValue';
import { useProfileScope } from '../../stores/activeProfile';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';

type FlagName = 'isPracticeReversed' | 'isTranslationVisible';

/** A switch that is remembered per profile. It is off by default, and undefined until it is read. */
export function useProfileFlag(name: FlagName): [boolean | undefined, (value: boolean) => void] {
  const storedFlag = defineStoredValue(name, false)(useProfileScope());
  return [
    useStoredValue(storedFlag),
    (value) => void updateStoredValue(storedFlag, () => value).catch(showErrorSnackbar),
  ];
}
