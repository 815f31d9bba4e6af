import { findConcepts, sceneScripts } from '../../../samples/concepts';
import { phrases, pickCyclic } from '../phrases';
import { buildFollowUpMessage, buildTaskMessage } from '../tutor/messages';
import type { OpeningInput } from './inputs';

export function openConversation(input: OpeningInput): object {
  const openingIndex = input.previous_openings.length;
  const concepts = findConcepts(input.scene_terms, input.lang);
  const script = Object.values(sceneScripts).find(({ conceptIds }) =>
    concepts.some(({ id }) => conceptIds.includes(id)),
  );
  const message = script
    ? buildTaskMessage(
        pickCyclic(script.situations, openingIndex),
        pickCyclic(concepts, openingIndex),
        input,
      )
    : buildFollowUpMessage(phrases.sampleNotice, openingIndex, input);
  return { is_age_appropriate: true, ...message };
}
