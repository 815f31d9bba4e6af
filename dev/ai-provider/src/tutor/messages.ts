import type { Concept } from '../../../samples/concepts';
import type { LocalizedText } from '../../../samples/text';
import type { Language } from '../../../samples/types';
import { fillTemplate, phrases, pickCyclic } from '../phrases';
import type { LanguagePair } from '../tasks/inputs';

export type TutorMessage = { text: string; translation: string | null; hint: string };

const MAX_HINT_WORD_COUNT = 3;

function buildMessage(
  formatText: (language: Language) => string,
  hint: string,
  { lang, explain_lang }: LanguagePair,
): TutorMessage {
  const translation = lang === explain_lang ? null : formatText(explain_lang);
  return { text: formatText(lang), translation, hint };
}

function buildHint({ words }: Concept, { lang, explain_lang }: LanguagePair): string {
  const { text, wordForm } = words[lang].answer;
  const answerWords = text.split(' ');
  // The hint stops before the scene word, unless that word starts the answer.
  const sceneWordIndex = answerWords.findIndex((word) => word.includes(wordForm));
  const wordCount = Math.max(1, Math.min(MAX_HINT_WORD_COUNT, sceneWordIndex));
  const start = answerWords.slice(0, wordCount).join(' ');
  return fillTemplate(phrases.taskHint[explain_lang], { start, term: words[lang].term });
}

export function buildTaskMessage(
  introduction: LocalizedText,
  concept: Concept,
  languages: LanguagePair,
): TutorMessage {
  return buildMessage(
    (language) => `${introduction[language]} ${concept.words[language].task}`,
    buildHint(concept, languages),
    languages,
  );
}

export function buildHelpMessage(concept: Concept, languages: LanguagePair): TutorMessage {
  return buildMessage(
    (language) =>
      fillTemplate(phrases.help[language], { answer: concept.words[language].answer.text }),
    buildHint(concept, languages),
    languages,
  );
}

/** Build an open question, for a scene with no word left to steer to. */
export function buildFollowUpMessage(
  introduction: LocalizedText,
  followUpIndex: number,
  languages: LanguagePair,
): TutorMessage {
  const followUp = pickCyclic(phrases.followUps, followUpIndex);
  return buildMessage(
    (language) => `${introduction[language]} ${followUp[language]}`,
    phrases.followUpHint[languages.explain_lang],
    languages,
  );
}
