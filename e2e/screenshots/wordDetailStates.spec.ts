import type { WebSocketRoute } from '@playwright/test';

import { expect, test } from '../support';
import { closeWordDetail, getWordDetail, submitLookup, waitForEntry } from '../support/lookup';
import { openTextView, tapTextViewWord } from '../support/scannedPage';

const FAILURES = [
  { name: 'timeout', status: 504, code: 'provider_timeout', titleKey: 'timeout' },
  { name: 'malformed', status: 502, code: 'provider_error', titleKey: 'unexpected' },
  { name: 'throttled', status: 429, code: 'throttled', titleKey: 'throttled' },
  { name: 'not-found', status: 422, code: 'word_not_found', titleKey: 'word_not_found' },
  { name: 'unsuitable', status: 422, code: 'word_unsuitable', titleKey: 'word_unsuitable' },
  { name: 'refused', status: 422, code: 'content_refused', titleKey: 'content_refused' },
] as const;

test('waiting', async ({ app, page, network, t, captureScreen }) => {
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket('**/events', (route) => (socket = route));
  await app.open();
  await network.holdRequests('/explain');
  await openTextView(page, t);
  const request = page.waitForRequest('**/explain');
  await tapTextViewWord(page, 'Raie');
  await captureScreen('word-loading');

  const { requestId } = (await request).postDataJSON();
  const text = 'A flat sea fish with wide fins that';
  socket?.send(JSON.stringify({ type: 'completion.partial', requestId, text }));
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen('word-streaming');

  await expect(page.getByText(t('wordDetail:slow'))).toBeVisible();
  await captureScreen('word-slow');
});

test('failures', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ usage: { lookups: 20 } });
  await openTextView(page, t);
  await tapTextViewWord(page, 'Raie');
  await expect(getWordDetail(page, t).getByText(t('quotaExceeded.lookups'))).toBeVisible();
  await captureScreen('word-quota');

  for (const { name, status, code, titleKey } of FAILURES) {
    await closeWordDetail(page, t);
    await network.failRequests('/explain', status, { code });
    await tapTextViewWord(page, 'Raie');
    await expect(
      getWordDetail(page, t).getByText(t(`errors.${titleKey}.title`), { exact: true }),
    ).toBeVisible();
    await captureScreen(`word-${name}`);
  }
});

test('offline', async ({ app, page, network, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'de' }] });
  await openTextView(page, t);
  await tapTextViewWord(page, 'Schloss', 1);
  await waitForEntry(page, t);
  await closeWordDetail(page, t);
  await network.goOffline();

  await tapTextViewWord(page, 'Gewitter');
  await expect(page.getByText(t('wordDetail:offline.title'))).toBeVisible();
  await captureScreen('word-offline');
  await closeWordDetail(page, t);

  await tapTextViewWord(page, 'Schloss', 2);
  await waitForEntry(page, t);
  await captureScreen('word-offline-fallback');
});

test('consent declined', async ({ app, page, t, captureScreen }) => {
  await app.open({ hasAiConsent: false });
  await submitLookup(page, t, 'écluse');
  await page.getByRole('button', { name: t('consent:decline') }).click();
  await expect(getWordDetail(page, t).getByText(t('errors.consent_required.title'))).toBeVisible();
  await captureScreen('word-consent-declined');
});
