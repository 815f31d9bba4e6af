import type { SyncedWord, WordEntry } from '../../api/types';
import { getMatchKey, getSearchKey } from '../../text/termKeys';
import type { Language } from '../../text/types';
import { getShortMeaning } from '../../text/wordText';
import type { SavedWord } from './types';

export type WordIndex = {
  getWord(id: string): SavedWord | undefined;
  /** Return the words whose page form or lemma is `term`, newest first. */
  findByTerm(lang: Language, term: string): readonly SavedWord[];
  /** Return the saved meanings with this language, lemma and part of speech, newest first. */
  findByEntry(entry: Pick<WordEntry, 'lang' | 'lemma' | 'partOfSpeech'>): SavedWord[];
};

export type MutableWordIndex = {
  setWord(word: SavedWord): void;
  removeWord(id: string): void;
  /** Return a copy of the list, newest first, and lookups with a new identity. */
  takeSnapshot(): { words: readonly SavedWord[]; index: WordIndex };
};

const NO_WORDS: readonly SavedWord[] = [];

export function createSavedWord(id: string, word: SyncedWord, imagePath: string | null): SavedWord {
  const { term, article, lemma } = word;
  return {
    id,
    imagePath,
    searchKey: getSearchKey(`${term}\n${article ?? ''} ${lemma}\n${getShortMeaning(word)}`),
    createdTime: Date.parse(word.createdAt),
    nextReviewTime: Date.parse(word.nextReviewAt),
    // Last, so that all words share one hidden class and property reads stay monomorphic.
    ...word,
  };
}

export function getTermKey(lang: Language, term: string): string {
  return `${lang}:${getMatchKey(term, lang)}`;
}

function getTermKeys({ lang, term, lemma }: SavedWord): Set<string> {
  return new Set([getTermKey(lang, term), getTermKey(lang, lemma)]);
}

/** Return the index of `word` in `sortedWords`, which is ordered newest first, then by id. */
function findSortedIndex(sortedWords: readonly SavedWord[], word: SavedWord): number {
  let low = 0;
  let high = sortedWords.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    const { createdTime, id } = sortedWords[middle] as SavedWord;
    const isBefore =
      createdTime > word.createdTime || (createdTime === word.createdTime && id < word.id);
    if (isBefore) low = middle + 1;
    else high = middle;
  }
  return low;
}

function insertSorted(sortedWords: SavedWord[], word: SavedWord): SavedWord[] {
  sortedWords.splice(findSortedIndex(sortedWords, word), 0, word);
  return sortedWords;
}

/** The list is kept sorted by insertion, because sorting 10,000 words at once drops a frame. */
export function createWordIndex(): MutableWordIndex {
  const sortedWords: SavedWord[] = [];
  const wordsById = new Map<string, SavedWord>();
  const wordsByTermKey = new Map<string, readonly SavedWord[]>();

  function removeWord(id: string): void {
    const word = wordsById.get(id);
    if (!word) return;
    wordsById.delete(id);
    sortedWords.splice(findSortedIndex(sortedWords, word), 1);
    for (const key of getTermKeys(word)) {
      const otherWords = wordsByTermKey.get(key)?.filter((other) => other !== word);
      if (otherWords?.length) wordsByTermKey.set(key, otherWords);
      else wordsByTermKey.delete(key);
    }
  }

  function setWord(word: SavedWord): void {
    removeWord(word.id);
    wordsById.set(word.id, word);
    insertSorted(sortedWords, word);
    for (const key of getTermKeys(word)) {
      wordsByTermKey.set(key, insertSorted([...(wordsByTermKey.get(key) ?? NO_WORDS)], word));
    }
  }

  const index: WordIndex = {
    getWord: (id) => wordsById.get(id),
    findByTerm: (lang, term) => wordsByTermKey.get(getTermKey(lang, term)) ?? NO_WORDS,
    findByEntry: ({ lang, lemma, partOfSpeech }) =>
      index
        .findByTerm(lang, lemma)
        .filter(
          (word) =>
            word.partOfSpeech === partOfSpeech &&
            getMatchKey(word.lemma, lang) === getMatchKey(lemma, lang),
        ),
  };

  return {
    setWord,
    removeWord,
    takeSnapshot: () => ({ words: sortedWords.slice(), index: { ...index } }),
  };
}
