import { buildWordEntry, findEntry, type DictionaryEntry } from '../../../samples/dictionary';
import { mapLanguages } from '../../../samples/text';
import type { Language } from '../../../samples/types';
import { buildGenericExamples, phrases } from '../phrases';
import { findSpellingCorrection, isGibberish, isUnsuitableTerm } from '../wordLists';
import { findWordNetEntry } from '../wordNet';
import type { ExplainInput } from './inputs';

const EMPTY_REPLY = {
  is_age_appropriate: true,
  is_word: true,
  explanation: '',
  corrected_term: null,
  lemma: '',
  part_of_speech: 'noun',
  article: null,
  gender: null,
  ipa: null,
  translation: null,
  context_translation: null,
  examples: [],
};

function buildSampleTextEntry(term: string, lang: Language): DictionaryEntry {
  const translatedExamples = mapLanguages((language) => buildGenericExamples(term, language));
  return {
    lemma: term,
    forms: [],
    partOfSpeech: term.includes(' ') ? 'phrase' : 'noun',
    examples: buildGenericExamples(term, lang).map((example, index) => ({
      ...example,
      translations: mapLanguages((language) => translatedExamples[language][index]?.text),
    })),
    meanings: mapLanguages((language) => ({
      explanation: phrases.sampleNotice[language],
      translation: phrases.sampleTitle[language],
    })),
  };
}

export function explainWord(input: ExplainInput): object {
  const { context, lang, explain_lang: explainLang, age_band: ageBand } = input;
  if (ageBand !== 'adult' && isUnsuitableTerm(input.term, lang)) {
    return { ...EMPTY_REPLY, is_age_appropriate: false };
  }

  const correctedTerm = findSpellingCorrection(input.term, lang);
  const term = correctedTerm ?? input.term;
  const knownEntry =
    findEntry({ term, context, lang }) ??
    (lang === 'en' ? findWordNetEntry(term, context ?? '') : undefined);
  if (!knownEntry && isGibberish(term)) return { ...EMPTY_REPLY, is_word: false };

  const query = { term, context, lang, explainLang };
  const entry = buildWordEntry(knownEntry ?? buildSampleTextEntry(term, lang), query);
  const isShortened = knownEntry !== undefined && ageBand === 'child6_9';
  const explanation = isShortened ? entry.explanation.replace(/\. .*/, '.') : entry.explanation;
  return {
    is_age_appropriate: true,
    is_word: true,
    explanation:
      entry.explainLang === explainLang
        ? explanation
        : `${explanation} ${phrases.englishOnlyNotice[explainLang]}`,
    corrected_term: correctedTerm ?? null,
    lemma: entry.lemma,
    part_of_speech: entry.partOfSpeech,
    article: entry.article,
    gender: entry.gender,
    ipa: entry.ipa,
    translation: entry.translation,
    context_translation: entry.contextTranslation,
    examples: entry.examples.map(({ text, wordForm, translation }) => ({
      text,
      word_form: wordForm,
      translation,
    })),
  };
}
