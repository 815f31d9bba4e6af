import type { Language } from '../types';
import { english } from './english';
import { french } from './french';
import { german } from './german';
import { spanish } from './spanish';
import { swedish } from './swedish';
import { turkish } from './turkish';
import type { LanguageRules } from './types';

export type { LanguageRules };

/** Add the abbreviations that foreign names bring into every language. */
function addSharedAbbreviations(rules: LanguageRules): LanguageRules {
  const titles = ['Mr', 'Mrs', 'Ms', 'Mme', 'Mlle', 'Dr', 'Prof', 'Mt', 'cf'];
  const nameParts = ['St', 'Jr', 'Inc', 'Ltd', 'Co', 'Corp', 'Bros', 'vs'];
  return {
    ...rules,
    leadingAbbreviations: new Set([...rules.leadingAbbreviations, ...titles]),
    ambiguousAbbreviations: new Set([...rules.ambiguousAbbreviations, ...nameParts]),
  };
}

export const LANGUAGE_RULES: Record<Language, LanguageRules> = {
  en: addSharedAbbreviations(english),
  tr: addSharedAbbreviations(turkish),
  sv: addSharedAbbreviations(swedish),
  de: addSharedAbbreviations(german),
  fr: addSharedAbbreviations(french),
  es: addSharedAbbreviations(spanish),
};
