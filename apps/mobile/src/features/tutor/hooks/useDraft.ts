import { useState } from 'react';

import { showErrorSnackbar } from '../../../components';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';

/** The text of the reply field, stored on each change so that it survives a restart. */
export function useDraft(sceneId: string): [string, (text: string) => void] {
  const storedDraft = defineStoredValue(`${sceneId}:draft`, '')(useProfileScope());
  const storedText = useStoredValue(storedDraft);
  // The field is controlled by local state: an asynchronous value would move its cursor.
  const [typedText, setTypedText] = useState<string>();

  function setDraft(text: string): void {
    setTypedText(text);
    updateStoredValue(storedDraft, () => text).catch(showErrorSnackbar);
  }

  return [typedText ?? storedText ?? '', setDraft];
}
