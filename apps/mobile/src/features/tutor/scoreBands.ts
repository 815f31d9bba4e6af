export const MAX_SCORE = 10;

export function getScoreColor(score: number): 'barHigh' | 'barLow' {
  return score >= 8 ? 'barHigh' : 'barLow';
}

export function getScoreBand(
  overall: number,
  correctionCount: number,
): 'perfect' | 'nearlyPerfect' | 'good' | 'fair' | 'low' {
  if (overall >= 9.5 && correctionCount === 0) return 'perfect';
  if (overall >= 8.5) return 'nearlyPerfect';
  if (overall >= 7) return 'good';
  return overall >= 5 ? 'fair' : 'low';
}
