export type { SavedWordsStore } from './createSavedWordsStore';
export * from './hooks';
export { REVIEW_STATES, SOURCE_TYPES } from './parseRecord';
export { loadSavedWords } from './registry';
export * from './reviewSchedule';
export type { NewWord, Review, ReviewState, SavedWord, SourceType } from './types';
export * from './useAnkiExport';
export * from './useWordSync';
export type { WordIndex } from './wordIndex';
