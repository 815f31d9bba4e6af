import type { Language } from './types';

export type LocalizedText = Record<Language, string>;

/** Split `text` at everything but letters and inner hyphens, so `l’oignon` gives two words. */
export function splitWords(text: string): string[] {
  return text.normalize('NFC').match(/\p{L}+(?:-\p{L}+)*/gu) ?? [];
}

export function mapLanguages<Value>(
  getValue: (language: Language) => Value,
): Record<Language, Value> {
  return {
    en: getValue('en'),
    tr: getValue('tr'),
    sv: getValue('sv'),
    de: getValue('de'),
    fr: getValue('fr'),
    es: getValue('es'),
  };
}
