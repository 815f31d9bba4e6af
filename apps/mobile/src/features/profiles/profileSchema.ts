import { object, string, type ObjectSchema } from 'yup';

import type { AgeBand, Level, ProfileRequest } from '../../api/types';
import { LANGUAGES } from '../../i18n/languages';

export const AGE_BANDS = [
  'child6_9',
  'child10_13',
  'teen14_17',
  'adult',
] as const satisfies AgeBand[];
export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const satisfies Level[];
export const MAX_NAME_LENGTH = 30;

const VISIBLE_CHARACTER = /[^\p{Cc}\p{Cf}\p{Zs}]/u;

function normalizeName(name: string): string {
  return name.normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Counts code points, as the server does: `length` would count an emoji twice. */
function isValidName(name: string): boolean {
  return VISIBLE_CHARACTER.test(name) && [...name].length <= MAX_NAME_LENGTH;
}

export const profileSchema: ObjectSchema<ProfileRequest> = object({
  name: string().defined().transform(normalizeName).test(isValidName),
  ageBand: string().oneOf(AGE_BANDS).required(),
  readingLang: string().oneOf(LANGUAGES).required(),
  explainLang: string().oneOf(LANGUAGES).required(),
  level: string().oneOf(LEVELS).required(),
});
