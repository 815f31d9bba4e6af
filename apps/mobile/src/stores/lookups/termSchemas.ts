import { string } from 'yup';

import { normalizeText } from '../../text/normalizeText';

export const MAX_TERM_LENGTH = 40;

/** A failed rule's message is its key under `termErrors` in the lookup namespace. */
export type TermError = 'required' | 'tooLong' | 'noLetter' | 'hasSpace' | 'invalidCharacter';

/** Any term that the server accepts, including a phrase. */
export const termSchema = string()
  .transform((value: string) => normalizeText(value).trim().replace(/\s+/g, ' '))
  .required('required' satisfies TermError)
  .max(MAX_TERM_LENGTH, 'tooLong' satisfies TermError)
  .matches(/\p{L}/u, { message: 'noLetter' satisfies TermError, excludeEmptyString: true });

/** A word typed in Lookup: letters, hyphens and apostrophes. */
export const typedTermSchema = termSchema
  .matches(/^\S*$/, 'hasSpace' satisfies TermError)
  .matches(/^[\p{L}\p{M}\s\-‐‑'’‘]*$/u, 'invalidCharacter' satisfies TermError);
