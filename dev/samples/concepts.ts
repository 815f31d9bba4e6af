import type { WordEntry } from '../../apps/mobile/src/api/types';
import { getMatchKey } from '../../apps/mobile/src/text/termKeys';
import conceptContent from './content/concepts.json';
import sceneContent from './content/scenes.json';
import { type LocalizedText } from './text';
import type { Language, SampleSceneId } from './types';

export type Sentence = { text: string; wordForm: string };

export type ConceptWord = {
  term: string;
  /** Inflections that a sample page uses. */
  otherForms?: string[];
  article?: string;
  gender?: NonNullable<WordEntry['gender']>;
  ipa: string;
  definition: string;
  example: Sentence;
  /** The tutor's request that elicits the word. */
  task: string;
  /** A correct reply to `task`. */
  answer: Sentence;
};

/** A scene object. Its words are parallel, so any language is the translation of any other. */
export type Concept = { id: string; emoji: string; words: Record<Language, ConceptWord> };

export type SceneScript = {
  title: LocalizedText;
  /** In the order in which the tutor asks for them. */
  conceptIds: string[];
  situations: LocalizedText[];
};

// A JSON import widens `gender` to string.
export const concepts = conceptContent as Concept[];
export const sceneScripts: Record<SampleSceneId, SceneScript> = sceneContent;

export function getConcept(conceptId: string): Concept {
  const concept = concepts.find(({ id }) => id === conceptId);
  if (!concept) throw new Error(`concepts.json has no concept with id=${conceptId}`);
  return concept;
}

/** Return the concepts that `terms` name in `language`, in the order of `terms`. */
export function findConcepts(terms: string[], language: Language): Concept[] {
  return terms.flatMap((term) =>
    concepts.filter(
      ({ words }) => getMatchKey(words[language].term, language) === getMatchKey(term, language),
    ),
  );
}
