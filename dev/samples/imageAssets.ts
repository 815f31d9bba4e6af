import type { SamplePageId, SampleSceneId } from './types';

/** Metro asset modules by sample id. Node cannot import this file; it reads `images/` instead. */
export const sampleImageAssets: Record<SamplePageId | SampleSceneId, number> = {
  'fr-menu': require('./images/fr-menu.jpg'),
  'de-book': require('./images/de-book.jpg'),
  'sv-sign': require('./images/sv-sign.jpg'),
  'es-menu': require('./images/es-menu.jpg'),
  'tr-book': require('./images/tr-book.jpg'),
  'en-book': require('./images/en-book.jpg'),
  desk: require('./images/desk.jpg'),
  cafe: require('./images/cafe.jpg'),
  park: require('./images/park.jpg'),
};
