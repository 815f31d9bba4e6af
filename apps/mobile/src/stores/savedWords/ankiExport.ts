import { formatHeadword } from '../../text/wordText';
import type { SavedWord } from './types';

// With the id as GUID, Anki keeps two meanings of a word apart and skips rows it already has.
const HEADER_LINES = [
  '#separator:tab',
  '#html:true',
  '#notetype:Basic',
  '#deck:Wordglass',
  '#guid column:1',
  '#tags column:4',
];

// Besides HTML's characters: the separator, the quote character, and the `[` of `[sound:…]`.
const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '[': '&#91;',
};

function escapeText(text: string): string {
  return text.replace(/\r\n?|[\n&<>"\t[]/g, (match) => ESCAPES[match] ?? '<br>');
}

function formatLine(tag: 'b' | 'i' | 'span', text: string | null): string {
  return text ? `<div><${tag}>${escapeText(text)}</${tag}></div>` : '';
}

function formatRow(word: SavedWord): string {
  const front = formatLine('b', formatHeadword(word)) + formatLine('i', word.context);
  const back = [
    formatLine('b', word.translation),
    formatLine('span', word.explanation),
    ...word.examples.map(({ text }) => formatLine('i', text)),
  ].join('');
  const tags = `wordglass::${word.lang} wordglass::${word.sourceType}`;
  return [word.id, front, back, tags].join('\t');
}

/** Return an Anki text import of `words`. They are newest first; the rows are oldest first. */
export function formatAnkiExport(words: readonly SavedWord[]): string {
  return [...HEADER_LINES, ...words.map(formatRow).reverse(), ''].join('\n');
}
