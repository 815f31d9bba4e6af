import type { SyncedWord } from '../../api/types';
import { isLanguage } from '../../i18n/languages';
import type { ReviewState, SourceType, WordRecord } from './types';

export const REVIEW_STATES: readonly ReviewState[] = ['new', 'learning', 'known'];
export const SOURCE_TYPES: readonly SourceType[] = ['scan', 'lookup', 'scene'];

function isOptionalString(value: unknown): boolean {
  return value === null || typeof value === 'string';
}

// A schema library would multiply the time that 10,000 records take to load.
function isUsableWord(word: SyncedWord): boolean {
  return (
    typeof word.term === 'string' &&
    typeof word.lemma === 'string' &&
    typeof word.explanation === 'string' &&
    isOptionalString(word.article) &&
    isOptionalString(word.translation) &&
    isOptionalString(word.context) &&
    word.examples.every((example) => typeof example.text === 'string') &&
    isLanguage(word.lang) &&
    isLanguage(word.explainLang) &&
    REVIEW_STATES.includes(word.reviewState) &&
    SOURCE_TYPES.includes(word.sourceType) &&
    !Number.isNaN(Date.parse(word.nextReviewAt) + Date.parse(word.createdAt))
  );
}

/** Return the record that `json` holds for `id`, or null if it is corrupt. */
export function parseRecord(id: string, json: string): WordRecord | null {
  try {
    const record = JSON.parse(json) as WordRecord;
    return record.id === id && (record.word === null || isUsableWord(record.word)) ? record : null;
  } catch {
    // Invalid JSON and a missing field both end here.
    return null;
  }
}
