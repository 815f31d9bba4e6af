import { useEffect, useState } from 'react';

import { isLanguage, setInterfaceLanguage } from '../i18n';
import { defineStoredValue, readStoredValue, updateStoredValue } from '../storage/storedValue';
import type { Language } from '../text/types';

/** Belongs to the device, so it also applies while signed out. Null follows the phone. */
const storedLanguage = defineStoredValue<Language | null>('interfaceLanguage', null)({});

export async function saveInterfaceLanguage(language: Language): Promise<void> {
  await updateStoredValue(storedLanguage, () => language);
  await setInterfaceLanguage(language);
}

async function restoreInterfaceLanguage(): Promise<void> {
  // An unreadable choice leaves the phone's language in effect.
  const language = await readStoredValue(storedLanguage).catch(() => null);
  if (isLanguage(language)) await setInterfaceLanguage(language);
}

/** Apply the stored choice at launch, and return true once it is in effect. */
export function useStoredInterfaceLanguage(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreInterfaceLanguage().then(() => setIsRestored(true));
  }, []);
  return isRestored;
}
