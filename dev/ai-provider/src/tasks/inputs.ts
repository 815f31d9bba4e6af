// The JSON that the server sends as the user message; see `replies.py` in each Django app.
import type { AgeBand } from '../../../../apps/mobile/src/api/types';
import type { Language } from '../../../samples/types';

export type LanguagePair = { lang: Language; explain_lang: Language };

export type ExplainInput = LanguagePair & {
  term: string;
  context: string | null;
  age_band: AgeBand;
};
export type SuggestInput = LanguagePair & { text: string };
export type AnalyseInput = LanguagePair & { box_max_x: number; box_max_y: number };
export type OpeningInput = LanguagePair & { scene_terms: string[]; previous_openings: string[] };

export type TurnInput = LanguagePair & {
  scene_terms: string[];
  unused_terms: string[];
  history: { role: 'tutor' | 'user'; text: string }[];
  reply: string;
};
