import type { Box, Language, RecognizedBlock } from '../../apps/mobile/src/text/types';

export type { Box, Language, RecognizedBlock };

export type SamplePageId = 'fr-menu' | 'de-book' | 'sv-sign' | 'es-menu' | 'tr-book' | 'en-book';
export type SampleSceneId = 'desk' | 'cafe' | 'park';

type SampleImage = {
  title: string;
  /** File name in `dev/samples/images`. */
  fileName: string;
  width: number;
  height: number;
};

export type SamplePage = SampleImage & {
  id: SamplePageId;
  language: Language;
  blocks: RecognizedBlock[];
};

export type SampleSceneObject = { conceptId: string; box: Box };
export type SampleScene = SampleImage & { id: SampleSceneId; objects: SampleSceneObject[] };
