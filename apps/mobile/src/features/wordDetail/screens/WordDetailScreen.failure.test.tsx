import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { storeCacheRecord } from '../../../stores/lookups';
import * as prompts from '../../../stores/prompts';
import { apiMock, listPostedBodies } from '../../../testing/apiMock';
import { buildAccount, buildWordEntry, PROFILE_SCOPE } from '../../../testing/factories';
import { buildCacheRecord, buildSelection, readDeferredLookups } from '../../../testing/lookups';
import { renderScreen } from '../../../testing/renderScreen';
import { WordDetailScreen } from './WordDetailScreen';

const EXPLANATION = 'To cook something slowly over low heat.';
const QUOTA_ERROR = { code: 'quota_exceeded', quota: 'lookups', resetsAt: '2100-01-01T00:00:00Z' };

function renderSelection(options = {}) {
  const params = { selection: buildSelection() };
  return renderScreen(<WordDetailScreen />, { params, ...options });
}

test.each([
  [429, QUOTA_ERROR, 'No lookups left today', ['Look up later', 'See plans']],
  [429, { code: 'throttled' }, 'Too many tries', ['Look up later', 'Retry']],
  [502, { code: 'provider_error' }, 'Something went wrong, try again', ['Retry', 'Look up later']],
  [504, { code: 'provider_timeout' }, 'That took too long', ['Retry', 'Look up later']],
  [409, { code: 'request_in_progress' }, 'Still working on it', ['Retry']],
  [422, { code: 'word_not_found' }, 'Word not found', ['Fix the spelling']],
  [422, { code: 'word_unsuitable' }, 'Ask a grown-up', ['Done']],
  [422, { code: 'content_refused' }, 'The AI can’t help with this', ['Done']],
  [403, { code: 'profile_read_only' }, 'This profile is read-only', ['See plans']],
])('a %i %j says "%s" and offers %j', async (status, body, title, buttonNames) => {
  apiMock.onPost('/explain').reply(status, body);

  renderSelection();

  expect(await screen.findByText(title)).toBeVisible();
  for (const name of buttonNames) expect(screen.getByRole('button', { name })).toBeVisible();
});

test('Retry after a timeout reuses the request id', async () => {
  apiMock.onPost('/explain').timeoutOnce().onPost('/explain').reply(200, buildWordEntry());
  const { user } = renderSelection();

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
  const [firstRequest, secondRequest] = listPostedBodies('/explain');
  expect(secondRequest.requestId).toBe(firstRequest.requestId);
});

test('does not retry by itself on reconnecting or returning to the foreground', async () => {
  apiMock.onPost('/explain').networkError();
  renderSelection();
  await screen.findByText('Needs connection');

  for (const isActive of [false, true]) {
    await act(async () => {
      onlineManager.setOnline(isActive);
      focusManager.setFocused(isActive);
    });
  }

  expect(listPostedBodies('/explain')).toHaveLength(1);
});

test('keeps a word for later, with its sentence, when offline', async () => {
  const { user } = renderSelection({ isOnline: false });
  await screen.findByText('Needs connection');

  await user.press(screen.getByRole('button', { name: 'Look up later' }));

  expect(await screen.findByText('“mijotée” is waiting in Lookup')).toBeVisible();
  expect(await readDeferredLookups()).toEqual([buildSelection()]);
});

test("offline, shows another sentence's entry and says so", async () => {
  const context = { text: 'Une sauce mijotée', startIndex: 10 };
  await storeCacheRecord(PROFILE_SCOPE, buildCacheRecord(buildSelection({ context })));

  renderSelection({ isOnline: false });

  expect(await screen.findByText(/This meaning is from another sentence/)).toBeVisible();
  expect(screen.getByText('Une sauce mijotée')).toBeVisible();
  expect(screen.getByText(EXPLANATION)).toBeVisible();
});

test('sends nothing when consent is declined', async () => {
  jest.spyOn(prompts, 'openPrompt').mockResolvedValueOnce(false);

  renderSelection({ account: buildAccount({ hasAiConsent: false }) });

  expect(await screen.findByText('This needs your permission')).toBeVisible();
  expect(listPostedBodies('/explain')).toEqual([]);
});

test('shows the entry although storage is too full to cache it', async () => {
  apiMock.onPost('/explain').reply(() => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
    return [200, buildWordEntry()];
  });

  renderSelection();

  expect(await screen.findByText(EXPLANATION)).toBeVisible();
});

test('says that a word deleted on another phone is gone', async () => {
  renderSelection({ params: { savedWordId: 'word-1' } });

  expect(await screen.findByText('This is no longer here')).toBeVisible();
});
