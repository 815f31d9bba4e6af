import type { SyncedWord, WordEntry } from '../../apps/mobile/src/api/types';
import { buildWordEntry, findEntry, pageDictionaries, type DictionaryEntry } from './dictionary';
import { splitWords } from './text';
import type { Language } from './types';

export type SampleSavedWord = WordEntry & Pick<SyncedWord, 'context' | 'sourceType'>;

const CONTENT_WORD_CLASSES = new Set(['noun', 'verb', 'adjective', 'adverb', 'phrase']);

function findOccurrence(
  entry: DictionaryEntry,
  lang: Language,
): { term: string; context: string } | undefined {
  return pageDictionaries[lang].sentences
    .flatMap(({ text }) => splitWords(text).map((term) => ({ term, context: text })))
    .find((occurrence) => findEntry({ ...occurrence, lang }) === entry);
}

/**
 * List the content words of `lang` as a reader would have saved them, most useful first.
 * A word of the sample page is a scan with its sentence; any other is a lookup.
 */
export function listSampleSavedWords(
  lang: Language,
  explainLang: Language = 'en',
): SampleSavedWord[] {
  return pageDictionaries[lang].entries
    .filter(({ partOfSpeech }) => CONTENT_WORD_CLASSES.has(partOfSpeech))
    .map((entry) => {
      const { term, context } = findOccurrence(entry, lang) ?? { term: entry.lemma, context: null };
      return {
        ...buildWordEntry(entry, { term, context, lang, explainLang }),
        context,
        sourceType: context ? 'scan' : 'lookup',
      };
    });
}
