const NON_ASCII = /[^ -~]/;
const LIGATURES = /[\uFB00-\uFB06]/g;
const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u2060\uFEFF]/g;

/**
 * Return `text` in NFC, with ligatures expanded and soft hyphens and zero-width characters removed.
 * NFKC is applied to ligatures only: elsewhere it would turn the footnote mark `²` into a digit.
 */
export function normalizeText(text: string): string {
  if (!NON_ASCII.test(text)) return text;
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(LIGATURES, (ligature) => ligature.normalize('NFKC'))
    .normalize('NFC');
}
