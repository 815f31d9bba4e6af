import { setTimeout } from 'node:timers/promises';

import type { Language } from '../../samples/types';
import { HttpError } from './http';
import type { ModeRegistry } from './modes';
import { renderWordImage, type ImageSubject } from './renderWordImage';
import { isUnsuitableTerm } from './wordLists';

export type ImageRequest = { prompt: string };

const LANGUAGES_BY_NAME: Record<string, Language> = {
  English: 'en',
  Turkish: 'tr',
  Swedish: 'sv',
  German: 'de',
  French: 'fr',
  Spanish: 'es',
};

/** The last line of the server's prompt is JSON that describes the word. */
function parseSubject(prompt: string): ImageSubject {
  const { word, language, meaning } = JSON.parse(prompt.trim().split('\n').at(-1) ?? '');
  const lang = LANGUAGES_BY_NAME[language];
  if (!lang) throw new HttpError(400, `language=${language} in the prompt is not supported`);
  return { word, lang, meaning };
}

export async function generateImage(
  { prompt }: ImageRequest,
  modes: ModeRegistry,
): Promise<object> {
  const subject = parseSubject(prompt);
  const { mode, delayMs } = modes.getBehavior('generate_image', prompt);
  if (mode === 'unavailable') throw new HttpError(503, 'mode=unavailable');
  if (mode === 'refusing' || isUnsuitableTerm(subject.word, subject.lang)) {
    throw new HttpError(400, 'prompt was rejected by moderation', 'moderation_blocked');
  }
  await setTimeout(delayMs);
  const image = mode === 'malformed' ? Buffer.from('not an image') : await renderWordImage(subject);
  return { created: Math.floor(Date.now() / 1000), data: [{ b64_json: image.toString('base64') }] };
}
