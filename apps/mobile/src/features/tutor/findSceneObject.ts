import type { SceneObject } from '../../api/types';
import { getMatchKey } from '../../text/termKeys';
import { tokenizeText } from '../../text/tokenizeText';
import type { Language, TextSpan } from '../../text/types';

/** Regular noun endings. In Swedish and Turkish a noun rarely occurs in a sentence without one. */
const NOUN_ENDINGS: Record<Language, RegExp> = {
  en: /^(e?s|'s)?$/,
  fr: /^[sx]?$/,
  es: /^(e?s)?$/,
  de: /^(e?[ns]?|ern?)$/,
  sv: /^([ae]?[nt]|[aeo]r(na)?|na)?s?$/,
  tr: /^(l[ae]r)?([ıiuü]?[mn]([ıiuü]z)?|s?[ıiuü])?([yn]?[ıiuüae]|n?[dt][ae]n?|n?[ıiuü]n|y?l[ae])?$/,
};

const TURKISH_VOICED_CONSONANTS: Record<string, string> = { p: 'b', ç: 'c', t: 'd', k: 'ğ' };

/** List the forms that `noun` takes before an ending: `lamp` in `lampor`, `kitab` in `kitabı`. */
function listStems(noun: string, language: Language): string[] {
  const [head, lastLetter] = [noun.slice(0, -1), noun.slice(-1)];
  if (language === 'sv' && 'ae'.includes(lastLetter)) return [noun, head];
  const voicedConsonant = language === 'tr' && TURKISH_VOICED_CONSONANTS[lastLetter];
  return voicedConsonant ? [noun, head + voicedConsonant] : [noun];
}

function isFormOf(word: string, noun: string, language: Language): boolean {
  return listStems(noun, language).some(
    (stem) =>
      word.startsWith(stem) &&
      (word !== stem || stem === noun) &&
      NOUN_ENDINGS[language].test(word.slice(stem.length)),
  );
}

/** Return the object whose term, of one word or several, includes `tokens[tokenIndex]`. */
export function findSceneObject(
  objects: SceneObject[],
  tokens: TextSpan[],
  tokenIndex: number,
  language: Language,
): SceneObject | undefined {
  const words = tokens.map(({ text }) => getMatchKey(text, language));
  return objects.find(({ term }) => {
    const termWords = tokenizeText(term, language).map(({ text }) => getMatchKey(text, language));
    const isTermAt = (startIndex: number) =>
      termWords.every((noun, offset) => isFormOf(words[startIndex + offset] ?? '', noun, language));
    return termWords.some((_, offset) => isTermAt(tokenIndex - offset));
  });
}
