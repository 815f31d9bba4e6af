import type { Language } from '../text/types';

/** `ended` covers an utterance that was completed, stopped or replaced. */
export type SpeechResult = 'ended' | 'noVoice';

export type Speech = {
  /** Replaces the current utterance and resolves when this one ends. Rejects on an engine error. */
  speak(text: string, language: Language): Promise<SpeechResult>;
  stop(): Promise<void>;
};
