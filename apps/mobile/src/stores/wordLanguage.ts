import { defineStoredValue, updateStoredValue, useStoredValue } from '../storage/storedValue';
import type { Language } from '../text/types';
import { useActiveProfile, useProfileScope } from './activeProfile';

/** `readingLang` is the profile's at the time of the choice: editing it resets the chip. */
type LanguageChoice = { language: Language; readingLang: Language };

const getStoredChoice = defineStoredValue<LanguageChoice | null>('wordLanguage', null);

/** The language chip's value, which Scan, Lookup and Scene share. */
export function useWordLanguage(): [Language, (language: Language) => Promise<void>] {
  const { readingLang } = useActiveProfile();
  const storedChoice = getStoredChoice(useProfileScope());
  const choice = useStoredValue(storedChoice);
  return [
    choice?.readingLang === readingLang ? choice.language : readingLang,
    (language) => updateStoredValue(storedChoice, () => ({ language, readingLang })),
  ];
}
