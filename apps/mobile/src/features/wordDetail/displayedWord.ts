import type { WordEntry } from '../../api/types';
import type { WordSelection } from '../../routes';
import type { NewWord, SavedWord } from '../../stores/savedWords';

/** An entry with its source, in the form in which Save stores it. */
export type DisplayedWord = NewWord & {
  /** Set when the entry was read from a saved word. */
  savedWordId?: string;
  /** The term's offset in `context`, where it is known. */
  contextStartIndex?: number;
};

export function convertLookupResult(entry: WordEntry, selection: WordSelection): DisplayedWord {
  const { sourceType, sceneId, context } = selection;
  return {
    entry,
    sourceType,
    sceneId,
    context: context?.text,
    contextStartIndex: context?.startIndex,
  };
}

export function convertSavedWord(word: SavedWord): DisplayedWord {
  return {
    entry: {
      term: word.term,
      lemma: word.lemma,
      lang: word.lang,
      explainLang: word.explainLang,
      article: word.article,
      gender: word.gender,
      partOfSpeech: word.partOfSpeech,
      ipa: word.ipa,
      explanation: word.explanation,
      translation: word.translation,
      examples: word.examples,
      contextTranslation: word.contextTranslation,
      correctedTerm: word.correctedTerm,
    },
    savedWordId: word.id,
    sourceType: word.sourceType,
    context: word.context,
    sceneId: word.sceneId,
    sceneBox: word.sceneBox,
  };
}

/** Return `word` with a misspelled term replaced, so that the misspelling is never saved. */
export function correctSpelling(word: DisplayedWord): NewWord {
  const { entry, context, contextStartIndex: startIndex = 0 } = word;
  const { term, correctedTerm } = entry;
  if (!correctedTerm) return word;
  return {
    ...word,
    entry: { ...entry, term: correctedTerm, correctedTerm: null },
    context:
      context &&
      context.slice(0, startIndex) + context.slice(startIndex).replace(term, () => correctedTerm),
  };
}
