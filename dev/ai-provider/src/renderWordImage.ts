import { renderAsync } from '@resvg/resvg-js';

import { findSenses } from '../../samples/dictionary';
import { hasEmoji, renderEmoji } from '../../samples/emoji';
import type { Language } from '../../samples/types';
import { pickCyclic } from './phrases';

export type ImageSubject = { word: string; lang: Language; meaning: string };

const IMAGE_SIZE = 512;
// Small enough to survive the app's landscape crop.
const EMOJI_SIZE = 264;
const FALLBACK_EMOJI = 'artist-palette';
const GRADIENTS = [
  ['#fff6dc', '#dcf2d6'],
  ['#e3f2fd', '#fdeef4'],
  ['#fdeee3', '#f0e6fb'],
  ['#e0f5f3', '#fff6dc'],
];

/** Prefer the sense whose explanation is `meaning`, so that each `Schloss` gets its own picture. */
function findEmojiName({ word, lang, meaning }: ImageSubject): string {
  const senses = findSenses(word, lang);
  const explainedSense = senses.find(({ meanings }) =>
    Object.values(meanings).some(({ explanation }) =>
      meaning.includes(explanation.replace(/\. .*/, '')),
    ),
  );
  const englishName = lang === 'en' ? word.toLowerCase().replaceAll(' ', '-') : '';
  return (
    (explainedSense ?? senses[0])?.emoji ?? (hasEmoji(englishName) ? englishName : FALLBACK_EMOJI)
  );
}

export async function renderWordImage(subject: ImageSubject): Promise<Buffer> {
  const [topColor, bottomColor] = pickCyclic(GRADIENTS, subject.word.length);
  const margin = (IMAGE_SIZE - EMOJI_SIZE) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE}" height="${IMAGE_SIZE}">
    <linearGradient id="background" x2="0" y2="1">
      <stop offset=".15" stop-color="${topColor}"/><stop offset=".85" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>
    <circle cx="50%" cy="50%" r="30%" fill="#fff" opacity=".45"/>
    ${renderEmoji(findEmojiName(subject), margin, margin, EMOJI_SIZE)}
  </svg>`;
  const image = await renderAsync(svg, { font: { loadSystemFonts: false } });
  return image.asPng();
}
