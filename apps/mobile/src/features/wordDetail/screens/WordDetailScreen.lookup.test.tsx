import { act, screen, waitFor } from '@testing-library/react-native';

import { addDeferredLookup, evictCachedEntry, storeCacheRecord } from '../../../stores/lookups';
import { apiMock, holdPostResponse, listPostedBodies } from '../../../testing/apiMock';
import { buildWordEntry, PROFILE_ID, PROFILE_SCOPE } from '../../../testing/factories';
import { emitPartialText, EventSocket, installFakeWebSocket } from '../../../testing/fakeWebSocket';
import {
  buildCacheRecord,
  buildSelection,
  MENU_ITEM,
  readCacheRecords,
  readDeferredLookups,
} from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { WordDetailScreen } from './WordDetailScreen';

const EXPLANATION = 'To cook something slowly over low heat.';

beforeEach(installFakeWebSocket);
afterEach(() => jest.useRealTimers());

function renderSelection(selection = buildSelection()) {
  return renderScreen(
    <>
      <EventSocket />
      <WordDetailScreen />
    </>,
    { params: { selection } },
  );
}

async function waitForRequest() {
  await waitFor(() => expect(listPostedBodies('/explain')).toHaveLength(1));
  return listPostedBodies('/explain')[0];
}

test("sends the term with its sentence and the profile's level and age band", async () => {
  holdPostResponse('/explain');

  renderSelection();

  expect(await waitForRequest()).toEqual({
    requestId: expect.any(String),
    profileId: PROFILE_ID,
    term: 'mijotée',
    context: MENU_ITEM,
    lang: 'fr',
    level: 'B1',
    ageBand: 'adult',
  });
});

test('trims a long sentence around the term', async () => {
  holdPostResponse('/explain');
  const text = `${'mot '.repeat(200)}mijotée${' mot'.repeat(200)}`;

  renderSelection(buildSelection({ context: { text, startIndex: 800 } }));

  const { context } = await waitForRequest();
  expect(context).toContain('mijotée');
  expect(context.length).toBeLessThanOrEqual(400);
});

test('shows the word and its sentence while it waits', async () => {
  holdPostResponse('/explain');

  renderSelection();
  await waitForRequest();

  expect(screen.getByRole('heading', { name: 'mijotée' })).toBeVisible();
  expect(screen.getByText(MENU_ITEM)).toBeVisible();
  expect(screen.getByText('Looking it up…')).toBeVisible();
});

test('replaces the streamed text with the validated explanation', async () => {
  const respond = holdPostResponse('/explain');
  renderSelection();
  await emitPartialText((await waitForRequest()).requestId, 'To cook some');
  expect(screen.getByText('To cook some')).toBeVisible();

  respond(buildWordEntry());

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
  expect(screen.queryByText('To cook some')).toBeNull();
});

test('offers "Look up later" after five seconds', async () => {
  // StatusBar keeps its last immediate, and clearing a fake one later stalls Node's own queue.
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'clearImmediate'] });
  holdPostResponse('/explain');
  renderSelection();
  await waitForRequest();
  expect(screen.queryByRole('button', { name: 'Look up later' })).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(5_000));

  expect(screen.getByRole('button', { name: 'Look up later' })).toBeVisible();
});

test('caches a result that arrives after the sheet has closed', async () => {
  const respond = holdPostResponse('/explain');
  renderSelection();
  await waitForRequest();

  screen.unmount();
  respond(buildWordEntry());

  await waitFor(async () =>
    expect(await readCacheRecords()).toMatchObject([{ payload: buildWordEntry(), isRecent: true }]),
  );
});

test('joins the running request when the word is reopened', async () => {
  const respond = holdPostResponse('/explain');
  renderSelection();
  await waitForRequest();
  screen.unmount();

  renderSelection();
  await screen.findByText('Looking it up…');
  respond(buildWordEntry());

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
  expect(listPostedBodies('/explain')).toHaveLength(1);
});

test('opens a cached word without a request', async () => {
  await storeCacheRecord(PROFILE_SCOPE, buildCacheRecord());

  renderSelection();

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
  expect(listPostedBodies('/explain')).toEqual([]);
});

test('spends nothing when the open entry leaves the cache', async () => {
  await storeCacheRecord(PROFILE_SCOPE, buildCacheRecord());
  renderSelection();
  await screen.findByText(EXPLANATION);

  await act(() => evictCachedEntry(PROFILE_SCOPE, buildWordEntry()));

  expect(screen.getByText(EXPLANATION)).toBeVisible();
  expect(listPostedBodies('/explain')).toEqual([]);
});

test("opens a scene's word without a request", async () => {
  const sceneBox = { x: 0, y: 0, w: 0.5, h: 0.5 };
  const sceneWord = { entry: buildWordEntry(), sceneId: 'scene-1', sceneBox };

  renderScreen(<WordDetailScreen />, { params: { sceneWord } });

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
  expect(listPostedBodies('/explain')).toEqual([]);
});

test('removes a deferred lookup once it is answered', async () => {
  await addDeferredLookup(PROFILE_SCOPE, buildSelection());
  apiMock.onPost('/explain').reply(200, buildWordEntry());

  renderSelection();

  await waitFor(async () => expect(await readDeferredLookups()).toEqual([]));
});
