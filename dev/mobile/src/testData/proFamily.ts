import { API_URL } from '../../../../apps/mobile/src/api/config';
import type { Profile, SessionTokens, SyncedWord } from '../../../../apps/mobile/src/api/types';
import type { SampleSceneId } from '../../../samples';
import { listSampleSavedWords } from '../../../samples/savedWords';
import { buildSyncedWord } from './buildSyncedWord';
import { getSampleUri, storeSamplePhoto } from './sampleImages';
import { TestAccountApi } from './TestAccountApi';

const DAY_MS = 24 * 60 * 60 * 1000;
const SCENE_SAMPLE_IDS: SampleSceneId[] = ['cafe', 'desk'];
const DESK_REPLY = 'Tu peux allumer le lampe ? Je ne vois pas mon carnet.';

/** Words take these states in turn, so that half of them are due. */
const REVIEW_STATES = [
  { reviewState: 'new', dueInDays: 0 },
  { reviewState: 'learning', dueInDays: -1 },
  { reviewState: 'known', dueInDays: 3 },
  { reviewState: 'learning', dueInDays: 1 },
] as const;

function formatDayFromNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

function buildWords({ readingLang }: Profile): SyncedWord[] {
  // The other half of the sample page's words is left to be looked up.
  const words = listSampleSavedWords(readingLang).filter((_, index) => index % 2 === 0);
  return words.map((word, index) => {
    const { reviewState, dueInDays } = REVIEW_STATES[index % REVIEW_STATES.length]!;
    return buildSyncedWord({
      ...word,
      reviewState,
      nextReviewAt: formatDayFromNow(dueInDays),
      createdAt: formatDayFromNow(-2 - index / 3),
    });
  });
}

/** The id is derived, so that any browser can tell which sample a scene was made from. */
function getSceneId(profile: Profile, sampleId: SampleSceneId): string {
  return profile.id.slice(0, -1) + SCENE_SAMPLE_IDS.indexOf(sampleId);
}

async function seedFamily(api: TestAccountApi): Promise<void> {
  await api.changeAccount({ plan: 'pro' });
  const elif = await api.createProfile({ name: 'Elif', readingLang: 'fr', level: 'B1' });
  const jonas = await api.createProfile({ name: 'Jonas', readingLang: 'es', level: 'A2' });
  const mia = await api.createProfile({
    name: 'Mia',
    ageBand: 'child10_13',
    readingLang: 'de',
    level: 'A1',
  });
  for (const profile of [elif, jonas, mia]) await api.saveWords(profile, buildWords(profile));

  await Promise.all(
    SCENE_SAMPLE_IDS.map(async (sampleId) => {
      const photo = await (await fetch(getSampleUri(sampleId))).blob();
      const scene = await api.createScene(elif, photo, getSceneId(elif, sampleId));
      if (sampleId === 'desk') await api.sendReply(scene, DESK_REPLY);
    }),
  );
}

export async function signInToProFamily(): Promise<SessionTokens> {
  const api = await TestAccountApi.signIn(API_URL, 'family@example.com');
  if ((await api.listProfiles()).length === 0) {
    await seedFamily(api).catch(async (error: unknown) => {
      // The next attempt must not mistake a partly seeded account for a finished one.
      await api.client.delete('/account');
      throw error;
    });
  }

  // The server keeps no photos, so each browser stores its own copies.
  const [{ id: accountId }, [profile]] = await Promise.all([api.getAccount(), api.listProfiles()]);
  if (profile) {
    for (const sampleId of SCENE_SAMPLE_IDS) {
      const sceneId = getSceneId(profile, sampleId);
      await storeSamplePhoto({ accountId, profileId: profile.id, sceneId, sampleId });
    }
  }
  return api.tokens;
}
