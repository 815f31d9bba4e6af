import { sampleScenes, type SampleSceneObject } from '../../../samples';
import { getConcept, sceneScripts } from '../../../samples/concepts';
import { phrases, pickCyclic } from '../phrases';
import { recognizeScene } from '../recognizeScene';
import { buildTaskMessage } from '../tutor/messages';
import type { AnalyseInput } from './inputs';

const EMPTY_REPLY = {
  is_age_appropriate: true,
  title: '',
  objects: [],
  opening: { text: '', translation: null, hint: null },
};

function buildObject({ conceptId, box }: SampleSceneObject, input: AnalyseInput): object {
  const { words } = getConcept(conceptId);
  const { term, article, gender, example, answer } = words[input.lang];
  return {
    term,
    article: article ?? null,
    gender: gender ?? null,
    box: {
      left: Math.round(box.x * input.box_max_x),
      top: Math.round(box.y * input.box_max_y),
      right: Math.round((box.x + box.w) * input.box_max_x),
      bottom: Math.round((box.y + box.h) * input.box_max_y),
    },
    explanation: words[input.explain_lang].definition,
    translation: input.lang === input.explain_lang ? null : words[input.explain_lang].term,
    examples: [example, answer].map(({ text, wordForm }) => ({ text, word_form: wordForm })),
  };
}

/** An unknown photo gets the first sample's objects, with a title and opening that say so. */
export function analyseScene(input: AnalyseInput, jpeg: Buffer): object {
  const result = recognizeScene(jpeg);
  if (result === 'blank') return EMPTY_REPLY;

  const isSample = result !== 'unknown';
  const scene = isSample ? result : pickCyclic(sampleScenes, 0);
  const { title, conceptIds, situations } = sceneScripts[scene.id];
  const objects = conceptIds.flatMap((id) =>
    scene.objects.filter(({ conceptId }) => conceptId === id),
  );
  const introduction = isSample ? pickCyclic(situations, 0) : phrases.sampleNotice;
  return {
    is_age_appropriate: true,
    title: (isSample ? title : phrases.sampleTitle)[input.lang],
    objects: objects.map((object) => buildObject(object, input)),
    opening: buildTaskMessage(introduction, getConcept(pickCyclic(conceptIds, 0)), input),
  };
}
