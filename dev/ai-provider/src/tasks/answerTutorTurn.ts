import { findConcepts, type Concept } from '../../../samples/concepts';
import { splitWords } from '../../../samples/text';
import { phrases, pickCyclic } from '../phrases';
import { findMistakes, type Mistake } from '../tutor/corrections';
import { isInflection } from '../tutor/inflections';
import {
  buildFollowUpMessage,
  buildHelpMessage,
  buildTaskMessage,
  type TutorMessage,
} from '../tutor/messages';
import {
  HELP_REQUEST_SCORES,
  OTHER_LANGUAGE_SCORES,
  scoreReply,
  type SubScores,
} from '../tutor/scoring';
import { isHelpRequest, isOtherLanguage } from '../wordLists';
import type { TurnInput } from './inputs';

const MAX_CORRECTION_COUNT = 3;

function getLastTutorText({ history }: TurnInput): string {
  return history.findLast(({ role }) => role === 'tutor')?.text ?? '';
}

/** Return the concept whose task, or whose model answer after a help request, was sent last. */
function findRequestedConcept(concepts: Concept[], input: TurnInput): Concept | undefined {
  const tutorText = getLastTutorText(input);
  return concepts.find(({ words }) =>
    [words[input.lang].task, words[input.lang].answer.text].some((text) =>
      tutorText.includes(text),
    ),
  );
}

/** Steer to the first unused word after the requested one, so that a missed task is not repeated. */
function buildNextMessage(
  concepts: Concept[],
  usedConcepts: Concept[],
  isOnTask: boolean,
  input: TurnInput,
): TutorMessage {
  const requestedConcept = findRequestedConcept(concepts, input);
  const startIndex = requestedConcept ? concepts.indexOf(requestedConcept) + 1 : 0;
  const unusedConcepts = findConcepts(input.unused_terms, input.lang);
  const nextConcept = [...concepts.slice(startIndex), ...concepts].find(
    (concept) => unusedConcepts.includes(concept) && !usedConcepts.includes(concept),
  );
  const tutorText = getLastTutorText(input);
  const followUpIndex =
    phrases.followUps.findIndex((text) => tutorText.includes(text[input.lang])) + 1;
  const praise = pickCyclic(phrases.praises, Math.max(0, startIndex - 1) + followUpIndex);
  const reaction = isOnTask ? praise : phrases.acknowledgement;
  return nextConcept
    ? buildTaskMessage(reaction, nextConcept, input)
    : buildFollowUpMessage(reaction, followUpIndex, input);
}

function buildReply(
  message: TutorMessage,
  usedTerms: string[],
  scores: SubScores,
  mistakes: Mistake[],
): object {
  const corrections = mistakes
    .slice(0, MAX_CORRECTION_COUNT)
    .map(({ original, suggested, note }) => ({ original, suggested, note }));
  return {
    is_age_appropriate: true,
    ...message,
    used_terms: usedTerms,
    score: { ...scores, corrections },
  };
}

export function answerTutorTurn(input: TurnInput): object {
  const { lang, reply } = input;
  const words = splitWords(reply);
  const concepts = findConcepts(input.scene_terms, lang);
  const requestedConcept = findRequestedConcept(concepts, input);

  const isInOtherLanguage = isOtherLanguage(words, lang);
  if (isInOtherLanguage || isHelpRequest(reply)) {
    const concept = requestedConcept ?? concepts[0];
    const message = concept
      ? buildHelpMessage(concept, input)
      : buildFollowUpMessage(phrases.sampleNotice, 0, input);
    return buildReply(
      message,
      [],
      isInOtherLanguage ? OTHER_LANGUAGE_SCORES : HELP_REQUEST_SCORES,
      [],
    );
  }

  const usedConcepts = concepts.filter((concept) =>
    words.some((word) => isInflection(word, concept.words[lang], lang)),
  );
  const isOnTask = requestedConcept
    ? usedConcepts.includes(requestedConcept)
    : usedConcepts.length > 0;
  const mistakes = findMistakes(reply, concepts, input);
  return buildReply(
    buildNextMessage(concepts, usedConcepts, isOnTask, input),
    usedConcepts.map((concept) => concept.words[lang].term),
    scoreReply({
      wordCount: words.length,
      sceneWordCount: usedConcepts.length,
      isOnTask,
      mistakes,
    }),
    mistakes,
  );
}
