import type { Correction } from '../../../../apps/mobile/src/api/types';
import { getMatchKey, getSearchKey } from '../../../../apps/mobile/src/text/termKeys';
import type { Concept, ConceptWord } from '../../../samples/concepts';
import { splitWords } from '../../../samples/text';
import type { Language } from '../../../samples/types';
import { fillTemplate, phrases } from '../phrases';
import type { LanguagePair } from '../tasks/inputs';
import { findArticleReplacement } from './articles';

export type Mistake = Correction & { kind: keyof typeof phrases.notes };

const QUESTION_START_PATTERN =
  /^(¿|can |could |where |tu peux |peux-tu |est-ce |où |kann|wo |puedes |kan |var )/i;

function toCapitalizedWord(word: string, lang: Language): string {
  return word.charAt(0).toLocaleUpperCase(lang) + word.slice(1);
}

function findArticleMistake(
  words: string[],
  nounIndex: number,
  noun: ConceptWord,
  { lang, explain_lang }: LanguagePair,
): Mistake | undefined {
  const article = words[nounIndex - 1];
  if (!article) return undefined;
  const replacement = findArticleReplacement(
    article.toLowerCase(),
    noun,
    lang,
    words[nounIndex - 2],
  );
  if (!replacement) return undefined;

  const suggested = `${replacement.article} ${noun.term}`.replace('’ ', '’');
  return {
    kind: replacement.reason,
    original: `${article} ${words[nounIndex]}`,
    suggested: nounIndex === 1 ? toCapitalizedWord(suggested, lang) : suggested,
    note: fillTemplate(phrases.notes[replacement.reason][explain_lang], {
      term: noun.term,
      article: replacement.article,
      gender: noun.gender ? phrases.genders[noun.gender][explain_lang] : '',
    }),
  };
}

function findSpellingMistake(
  word: string,
  { term }: ConceptWord,
  { lang, explain_lang }: LanguagePair,
): Mistake | undefined {
  const hasRightLetters = getMatchKey(word, lang) === getMatchKey(term, lang);
  if (hasRightLetters && (lang !== 'de' || word === term)) return undefined;
  const kind = hasRightLetters ? 'nounCapital' : 'spelling';
  const note = fillTemplate(phrases.notes[kind][explain_lang], { term });
  return { kind, original: word, suggested: term, note };
}

function findNounMistakes(
  words: string[],
  concepts: Concept[],
  languages: LanguagePair,
): Mistake[] {
  const nouns = concepts.map((concept) => concept.words[languages.lang]);
  return words.flatMap((word, index) => {
    const noun = nouns.find(({ term }) => getSearchKey(term) === getSearchKey(word));
    if (!noun) return [];
    // An article correction also respells its noun, so one mistake a noun is enough.
    return (
      findArticleMistake(words, index, noun, languages) ??
      findSpellingMistake(word, noun, languages) ??
      []
    );
  });
}

function findSentenceMistakes(
  reply: string,
  words: string[],
  { lang, explain_lang }: LanguagePair,
): Mistake[] {
  const [firstWord, lastWord] = [words[0], words.at(-1)];
  const mistakes: Mistake[] = [];
  if (firstWord && /^[¿¡]?\p{Ll}/u.test(reply)) {
    const original = /[\p{L}'’-]+/u.exec(reply)?.[0] ?? firstWord;
    const note = phrases.notes.sentenceCapital[explain_lang];
    mistakes.push({
      kind: 'sentenceCapital',
      original,
      suggested: toCapitalizedWord(original, lang),
      note,
    });
  }
  if (lastWord && reply.endsWith(lastWord)) {
    const note = phrases.notes.finalPunctuation[explain_lang];
    const mark = QUESTION_START_PATTERN.test(reply) ? `${lang === 'fr' ? '\u00a0' : ''}?` : '.';
    mistakes.push({
      kind: 'finalPunctuation',
      original: lastWord,
      suggested: lastWord + mark,
      note,
    });
  }
  return mistakes;
}

/** List the mistakes in `reply`, the most important first. */
export function findMistakes(
  reply: string,
  concepts: Concept[],
  languages: LanguagePair,
): Mistake[] {
  const words = splitWords(reply);
  return [
    ...findNounMistakes(words, concepts, languages),
    ...findSentenceMistakes(reply, words, languages),
  ].filter(({ original }) => reply.includes(original));
}
