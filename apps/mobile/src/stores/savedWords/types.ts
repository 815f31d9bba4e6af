import type { SyncedWord, WordEntry } from '../../api/types';

export type ReviewState = SyncedWord['reviewState'];
export type SourceType = SyncedWord['sourceType'];
export type Review = Pick<SyncedWord, 'reviewState' | 'nextReviewAt'>;

/** One storage record. A null `word` is a tombstone, kept until the server has received it. */
export type WordRecord = {
  id: string;
  word: SyncedWord | null;
  imagePath: string | null;
  isDirty: boolean;
};

export type SavedWord = SyncedWord & {
  id: string;
  /** The generated image's local file, relative to the documents directory. */
  imagePath: string | null;
  // Derived once per change and never stored, so that a pass over all words only compares.
  searchKey: string;
  createdTime: number;
  nextReviewTime: number;
};

export type NewWord = { entry: WordEntry; sourceType: SourceType } & Partial<
  Pick<SyncedWord, 'context' | 'sceneId' | 'sceneBox'>
>;

export type WordUpdate = Partial<Review & Pick<SavedWord, 'imageId' | 'imagePath'>>;

/** The subset of AsyncStorage that saved words need. */
export type KeyValueStorage = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
};
