import { buildSyncedWord } from '../../apps/mobile/src/testing/factories';
import { createAccount, expect, test } from '../support';
import { dragHorizontally } from '../support/drag';
import { addDays, createLibraryAccount, LIBRARY_WORDS, openLibrary } from '../support/libraryWords';

const SYNC_PATH = '/profiles/*/words/sync';

test('words, search and filters', async ({ app, page, t, captureScreen }) => {
  await app.openAccount(await createLibraryAccount());
  await openLibrary(page, t);
  await expect(page.getByText('mijoter')).toBeVisible();
  await captureScreen('library-words');

  await page.getByRole('button', { name: t('library:filters.toggle') }).click();
  await page.getByRole('radio', { name: t('library:states.known') }).click();
  await captureScreen('library-filters');

  await page.getByRole('button', { name: t('library:filters.clear') }).click();
  await page.getByRole('button', { name: t('library:filters.toggle') }).click();
  await page.getByLabel(t('library:search.label')).fill('it');
  await captureScreen('library-search');

  await page.getByLabel(t('library:search.label')).fill('zebra');
  await expect(page.getByText(t('library:noMatch.title'))).toBeVisible();
  await captureScreen('library-no-match');
});

test('deleting a word', async ({ app, page, t, captureScreen }) => {
  await app.open({ words: LIBRARY_WORDS });
  await openLibrary(page, t);

  await dragHorizontally(page.getByText('mijoter'), -150);
  await captureScreen('library-swipe');

  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('actions.undo') })).toBeVisible();
  await captureScreen('library-undo');
});

test('nothing due, for a child', async ({ app, page, t, captureScreen }) => {
  const review = { reviewState: 'known', nextReviewAt: addDays(3) } as const;
  const words = LIBRARY_WORDS.map((word) => ({ ...word, ...review }));
  await app.open({ words, profiles: [{ name: 'Deniz', ageBand: 'child10_13' }] });
  await openLibrary(page, t);
  await expect(page.getByText(t('library:due.none'))).toBeVisible();
  await captureScreen('library-nothing-due');
});

test('loading, then empty', async ({ app, page, network, t, captureScreen }) => {
  const releaseRequests = await network.holdRequests(SYNC_PATH);
  await app.open();
  await openLibrary(page, t);
  await captureScreen('library-loading');

  releaseRequests();
  await expect(page.getByText(t('library:empty.title'))).toBeVisible();
  await captureScreen('library-empty');
});

test('a failed restore', async ({ app, page, network, t, captureScreen }) => {
  await network.failRequests(SYNC_PATH, 503, { code: 'service_unavailable' });
  await app.open();
  await openLibrary(page, t);
  await expect(page.getByText(t('library:restoreFailed.title'))).toBeVisible();
  await captureScreen('library-restore-failed');
});

test('stuck changes', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ words: LIBRARY_WORDS });
  await openLibrary(page, t);
  await page.getByRole('button', { name: t('library:row.practise', { word: 'mijoter' }) }).click();
  await network.failRequests(SYNC_PATH, 503, { code: 'service_unavailable' });
  await page.getByRole('button', { name: t('practice:reveal') }).click();
  await page.getByRole('button', { name: t('practice:answers.knewIt') }).click();
  await page.getByRole('button', { name: t('actions.done') }).click();

  // The banner waits for the third failed attempt.
  await expect(page.getByText(t('library:sync.unreachable'))).toBeVisible({ timeout: 45_000 });
  await captureScreen('library-sync-stuck');
});

test('a read-only profile', async ({ app, page, t, captureScreen }) => {
  const account = await createAccount({ plan: 'pro', profiles: [{}, { name: 'Jonas' }] });
  await account.api.saveWords(account.profiles[1], LIBRARY_WORDS.map(buildSyncedWord));
  await account.api.changeAccount({ plan: 'free' });
  await app.openAccount(account, { activeProfileIndex: 1 });
  await openLibrary(page, t);
  await expect(page.getByText('mijoter')).toBeVisible();
  await captureScreen('library-read-only');
});
