import type { Sentence } from '../../samples/concepts';
import type { Language } from '../../samples/types';
import phrases from './content/phrases.json';

export { phrases };

/** Replace each `{name}` in `template` with `values[name]`. */
export function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

export function buildGenericExamples(term: string, lang: Language): Sentence[] {
  return phrases.genericExamples.map((template) => ({
    text: fillTemplate(template[lang], { term }),
    wordForm: term,
  }));
}

/** Return `items[index]`, wrapping around at the end of the non-empty list. */
export function pickCyclic<Item>(items: Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items must not be empty');
  return item;
}
