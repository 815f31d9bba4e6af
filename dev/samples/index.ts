import pages from './recordings/pages.json';
import scenes from './recordings/scenes.json';
import type { SamplePage, SampleScene } from './types';

export type * from './types';

// The generator writes both files from these types; a JSON import widens their unions to string.
export const samplePages = pages as SamplePage[];
export const sampleScenes = scenes as SampleScene[];
