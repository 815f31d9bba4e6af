import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { SyncedWord } from '../../apps/mobile/src/api/types';
import { buildSyncedWord } from '../../apps/mobile/src/testing/factories';
import { createAccount } from './accounts';

const DAY_MS = 86_400_000;

export function addDays(dayCount: number) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

export function openLibrary(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.library') }).click();
}

export const LIBRARY_WORDS: Partial<SyncedWord>[] = [
  {
    sourceType: 'scan',
    translation: 'to simmer, to slow-cook',
    context: 'Joue de bœuf mijotée au vin rouge, purée maison',
    createdAt: addDays(-1),
  },
  {
    term: 'tout à fait',
    lemma: 'tout à fait',
    partOfSpeech: 'phrase',
    ipa: 'tu.t‿a fɛ',
    translation: 'absolutely, quite',
    explanation: 'Completely; also said to agree strongly.',
    examples: [{ text: 'Tu as tout à fait raison.', wordForm: 'tout à fait', translation: null }],
    reviewState: 'learning',
    nextReviewAt: addDays(-1),
    createdAt: addDays(-3),
  },
  {
    term: 'Geschwindigkeitsbegrenzung',
    lemma: 'Geschwindigkeitsbegrenzung',
    article: 'die',
    lang: 'de',
    partOfSpeech: 'noun',
    ipa: 'ɡəˈʃvɪndɪçkaɪ̯tsbəˌɡʁɛntsʊŋ',
    translation: 'speed limit',
    explanation: 'The highest speed at which you may drive on a stretch of road.',
    context: 'Auf dieser Strecke gilt nachts eine Geschwindigkeitsbegrenzung von 30 km/h.',
    sourceType: 'scan',
    reviewState: 'known',
    nextReviewAt: addDays(-1),
    createdAt: addDays(-6),
  },
];

/** An account with LIBRARY_WORDS and a scene's words, of which the first is the most overdue. */
export async function createLibraryAccount() {
  const account = await createAccount({ words: LIBRARY_WORDS, scenes: ['desk'] });
  const [scene] = account.scenes;
  const sceneWords = scene.objects.slice(0, 4).map(({ entry, box }, index) =>
    buildSyncedWord({
      ...entry,
      sourceType: 'scene',
      sceneId: scene.id,
      sceneBox: box,
      reviewState: index === 0 ? 'learning' : 'known',
      nextReviewAt: addDays(index === 0 ? -2 : 3),
      createdAt: addDays(-1.5 - index),
    }),
  );
  await account.api.saveWords(account.profiles[0], sceneWords);
  return account;
}
