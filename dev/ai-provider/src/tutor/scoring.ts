import type { Mistake } from './corrections';

export type SubScores = { grammar: number; vocabulary: number; naturalness: number; task: number };

export type ReplyAnalysis = {
  wordCount: number;
  sceneWordCount: number;
  /** Whether the reply has the word that the tutor asked for; any scene word for an open question. */
  isOnTask: boolean;
  mistakes: Mistake[];
};

export const OTHER_LANGUAGE_SCORES: SubScores = {
  grammar: 0,
  vocabulary: 0,
  naturalness: 0,
  task: 3,
};
export const HELP_REQUEST_SCORES: SubScores = {
  grammar: 8,
  vocabulary: 6,
  naturalness: 8,
  task: 5,
};

const MIN_SENTENCE_WORD_COUNT = 3;
const PENALTIES: Record<Mistake['kind'], Partial<SubScores>> = {
  gender: { grammar: 3, vocabulary: 1, naturalness: 2 },
  initialSound: { grammar: 2, naturalness: 2 },
  spelling: { vocabulary: 2 },
  nounCapital: { grammar: 1 },
  sentenceCapital: { grammar: 1 },
  finalPunctuation: { naturalness: 1 },
};

function getBaseScores({ wordCount, sceneWordCount, isOnTask }: ReplyAnalysis): SubScores {
  const hasSceneWord = sceneWordCount > 0;
  if (wordCount < MIN_SENTENCE_WORD_COUNT) {
    return { grammar: 6, vocabulary: hasSceneWord ? 7 : 4, naturalness: 5, task: isOnTask ? 6 : 2 };
  }
  const offTaskScore = hasSceneWord ? 7 : 4;
  return {
    grammar: 10,
    vocabulary: hasSceneWord ? Math.min(10, 8 + sceneWordCount) : 6,
    naturalness: Math.min(10, 5 + wordCount),
    task: isOnTask ? 10 : offTaskScore,
  };
}

export function scoreReply(analysis: ReplyAnalysis): SubScores {
  const baseScores = getBaseScores(analysis);
  const applyPenalties = (name: keyof SubScores): number =>
    analysis.mistakes.reduce(
      (score, { kind }) => Math.max(1, score - (PENALTIES[kind][name] ?? 0)),
      baseScores[name],
    );
  return {
    grammar: applyPenalties('grammar'),
    vocabulary: applyPenalties('vocabulary'),
    naturalness: applyPenalties('naturalness'),
    task: applyPenalties('task'),
  };
}
