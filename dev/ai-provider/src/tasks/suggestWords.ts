import { findEntry, pageDictionaries } from '../../../samples/dictionary';
import { splitWords } from '../../../samples/text';
import { phrases } from '../phrases';
import { findWordNetEntry } from '../wordNet';
import type { SuggestInput } from './inputs';

type Suggestion = { term: string; gloss: string };

const MAX_SUGGESTION_COUNT = 10;
const MIN_LONG_WORD_LENGTH = 6;
const MAX_GLOSS_WORD_COUNT = 5;

/** Suggest the glossed entries in dictionary order, which is the most useful first. */
function listGlossedWords(
  words: string[],
  { text, lang, explain_lang }: SuggestInput,
): Suggestion[] {
  const wordEntries = words.map((term) => findEntry({ term, context: text, lang }));
  return pageDictionaries[lang].entries.flatMap((entry) => {
    const term = words[wordEntries.indexOf(entry)];
    const { gloss } = entry.meanings[explain_lang] ?? entry.meanings.en;
    return term && gloss ? [{ term, gloss }] : [];
  });
}

function buildFallbackGloss(term: string, { lang, explain_lang }: SuggestInput): string {
  const definition = lang === 'en' ? findWordNetEntry(term)?.meanings.en.explanation : undefined;
  if (!definition) return phrases.sampleTitle[explain_lang];
  const words = splitWords(definition.toLowerCase());
  const ellipsis = words.length > MAX_GLOSS_WORD_COUNT ? '…' : '';
  return words.slice(0, MAX_GLOSS_WORD_COUNT).join(' ') + ellipsis;
}

function listLongestWords(words: string[], input: SuggestInput): Suggestion[] {
  return words
    .filter((word) => word.length >= MIN_LONG_WORD_LENGTH)
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((term) => ({ term, gloss: buildFallbackGloss(term, input) }));
}

export function suggestWords(input: SuggestInput): object {
  const words = [...new Set(splitWords(input.text))];
  const glossedWords = listGlossedWords(words, input);
  const otherWords = words.filter((word) => !glossedWords.some(({ term }) => term === word));
  // A sample page has enough glossed words; any other text is filled up with its longest words.
  const isSamplePage = glossedWords.length >= MAX_SUGGESTION_COUNT / 2;
  const suggestions = [
    ...glossedWords,
    ...(isSamplePage ? [] : listLongestWords(otherWords, input)),
  ];
  return { suggestions: suggestions.slice(0, MAX_SUGGESTION_COUNT) };
}
