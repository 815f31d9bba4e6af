import type { PartOfSpeech, WordEntry } from '../../apps/mobile/src/api/types';
import { getMatchKey } from '../../apps/mobile/src/text/termKeys';
import { concepts, type Concept, type ConceptWord, type Sentence } from './concepts';
import de from './content/dictionary/de.json';
import en from './content/dictionary/en.json';
import es from './content/dictionary/es.json';
import fr from './content/dictionary/fr.json';
import sv from './content/dictionary/sv.json';
import tr from './content/dictionary/tr.json';
import { mapLanguages, splitWords, type LocalizedText } from './text';
import type { Language } from './types';

type Translations = Partial<LocalizedText>;

type Meaning = {
  /** The first sentence has at most 12 words and stands alone for the youngest readers. */
  explanation: string;
  translation?: string;
  /** Present only on words worth suggesting. */
  gloss?: string;
};

export type DictionaryEntry = Pick<ConceptWord, 'article' | 'gender'> & {
  lemma: string;
  forms: string[];
  partOfSpeech: PartOfSpeech;
  ipa?: string;
  /** This sense applies to a context that has every word of one cue. */
  contextCues?: string[];
  emoji?: string;
  examples: (Sentence & { translations: Translations })[];
  /** By explanation language. */
  meanings: { en: Meaning } & Partial<Record<Language, Meaning>>;
};

type Dictionary = {
  sentences: { text: string; translations: Translations }[];
  entries: DictionaryEntry[];
};

export type EntryQuery = {
  term: string;
  context: string | null;
  lang: Language;
  explainLang: Language;
};

// A JSON import widens `partOfSpeech` and `gender` to string.
export const pageDictionaries = { de, en, es, fr, sv, tr } as Record<Language, Dictionary>;

function buildConceptEntry({ emoji, words }: Concept, lang: Language): DictionaryEntry {
  const { term, otherForms = [], article, gender, ipa, example, answer } = words[lang];
  return {
    lemma: term,
    forms: [example.wordForm, answer.wordForm, ...otherForms],
    partOfSpeech: 'noun',
    article,
    gender,
    ipa,
    emoji,
    examples: [
      { ...example, translations: mapLanguages((language) => words[language].example.text) },
      { ...answer, translations: mapLanguages((language) => words[language].answer.text) },
    ],
    meanings: mapLanguages((language) => ({
      explanation: words[language].definition,
      translation: words[language].term,
    })),
  };
}

function listNormalizedWords(text: string, lang: Language): string[] {
  return splitWords(getMatchKey(text, lang));
}

/** The key has only the words, so a menu item matches with or without its price. */
function getSentenceKey(text: string, lang: Language): string {
  return listNormalizedWords(text, lang).join(' ');
}

const sensesByForm = mapLanguages((lang) => {
  const index = new Map<string, DictionaryEntry[]>();
  const conceptEntries = concepts.map((concept) => buildConceptEntry(concept, lang));
  for (const entry of [...pageDictionaries[lang].entries, ...conceptEntries]) {
    const keys = new Set([entry.lemma, ...entry.forms].map((form) => getMatchKey(form, lang)));
    for (const key of keys) index.set(key, [...(index.get(key) ?? []), entry]);
  }
  return index;
});

const translationsBySentence = mapLanguages((lang) => {
  const taskSentences = concepts.map(({ words }) => ({
    text: words[lang].task,
    translations: mapLanguages((language) => words[language].task),
  }));
  return new Map<string, Translations>(
    [...pageDictionaries[lang].sentences, ...taskSentences].map(({ text, translations }) => [
      getSentenceKey(text, lang),
      translations,
    ]),
  );
});

/** Return every sense whose lemma or inflected form is `term`, ignoring case. */
export function findSenses(term: string, lang: Language): DictionaryEntry[] {
  return sensesByForm[lang].get(getMatchKey(term, lang)) ?? [];
}

/** Return the sense of `term` that `context` cues, or else its default sense. */
export function findEntry({
  term,
  context,
  lang,
}: Omit<EntryQuery, 'explainLang'>): DictionaryEntry | undefined {
  const senses = findSenses(term, lang);
  const contextWords = new Set(listNormalizedWords(context ?? '', lang));
  const isCueInContext = (cue: string): boolean =>
    listNormalizedWords(cue, lang).every((word) => contextWords.has(word));
  return (
    senses.find(({ contextCues }) => contextCues?.some(isCueInContext)) ??
    senses.find(({ contextCues }) => !contextCues) ??
    senses[0]
  );
}

/** Build the API's form of `entry`, in English if it has no meaning in `query.explainLang`. */
export function buildWordEntry(entry: DictionaryEntry, query: EntryQuery): WordEntry {
  const { term, context, lang } = query;
  const explainLang = entry.meanings[query.explainLang] ? query.explainLang : 'en';
  const meaning = entry.meanings[explainLang] ?? entry.meanings.en;
  const needsTranslation = lang !== query.explainLang;
  const pickTranslation = (translations?: Translations): string | null =>
    needsTranslation ? (translations?.[explainLang] ?? null) : null;

  return {
    term,
    lemma: entry.lemma,
    lang,
    explainLang,
    article: entry.article ?? null,
    gender: entry.gender ?? null,
    partOfSpeech: entry.partOfSpeech,
    ipa: entry.ipa ?? null,
    explanation: meaning.explanation,
    translation: needsTranslation ? (meaning.translation ?? null) : null,
    examples: entry.examples.map(({ text, wordForm, translations }) => ({
      text,
      wordForm,
      translation: pickTranslation(translations),
    })),
    contextTranslation: pickTranslation(
      translationsBySentence[lang].get(getSentenceKey(context ?? '', lang)),
    ),
    correctedTerm: null,
  };
}
