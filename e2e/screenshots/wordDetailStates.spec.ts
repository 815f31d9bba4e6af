import type { WebSocketRoute } from '@playwright/test';

import { expect, test } from '../support';

const FAILURES = [
  { name: 'timeout', status: 504, code: 'provider_timeout', titleKey: 'timeout' },
  { name: 'malformed', status: 502, code: 'provider_error', titleKey: 'unexpected' },
  { name: 'throttled', status: 429, code: 'throttled', titleKey: 'throttled' },
  { name: 'not-found', status: 422, code: 'word_not_found', titleKey: 'word_not_found' },
  { name: 'unsuitable', status: 422, code: 'word_unsuitable', titleKey: 'word_unsuitable' },
  { name: 'refused', status: 422, code: 'content_refused', titleKey: 'content_refused' },
] as const;

test('waiting', async ({ page, app, lookup, network, t, captureScreen }) => {
  let socket: WebSocketRoute | undefined;
  await page.routeWebSocket('**/events', (route) => (socket = route));
  await app.open();
  await network.holdRequests('/explain');
  await lookup.scanPage();
  const request = page.waitForRequest('**/explain');
  await lookup.tapWord('Raie');
  await captureScreen('word-loading');

  const { requestId } = (await request).postDataJSON();
  const text = 'A flat sea fish with wide fins that';
  socket?.send(JSON.stringify({ type: 'completion.partial', requestId, text }));
  await expect(page.getByText(text)).toBeVisible();
  await captureScreen('word-streaming');

  await expect(page.getByText(t('wordDetail:slow'))).toBeVisible();
  await captureScreen('word-slow');
});

test('failures', async ({ page, app, lookup, network, t, captureScreen }) => {
  await app.open({ usage: { lookups: 20 } });
  await lookup.scanPage();
  await lookup.tapWord('Raie');
  await expect(lookup.sheet.getByText(t('quotaExceeded.lookups'))).toBeVisible();
  await captureScreen('word-quota');

  for (const { name, status, code, titleKey } of FAILURES) {
    await lookup.closeSheet();
    await network.failRequests('/explain', status, { code });
    await lookup.tapWord('Raie');
    await expect(
      lookup.sheet.getByText(t(`errors.${titleKey}.title`), { exact: true }),
    ).toBeVisible();
    await captureScreen(`word-${name}`);
  }
});

test('offline', async ({ page, app, lookup, network, t, captureScreen }) => {
  await app.open({ profiles: [{ readingLang: 'de' }] });
  await lookup.scanPage();
  await lookup.tapWord('Schloss', 1);
  await lookup.waitForEntry();
  await lookup.closeSheet();
  await network.goOffline();

  await lookup.tapWord('Gewitter');
  await expect(page.getByText(t('wordDetail:offline.title'))).toBeVisible();
  await captureScreen('word-offline');
  await lookup.closeSheet();

  await lookup.tapWord('Schloss', 2);
  await lookup.waitForEntry();
  await captureScreen('word-offline-fallback');
});

test('consent declined', async ({ page, app, lookup, t, captureScreen }) => {
  await app.open({ hasAiConsent: false });
  await lookup.submit('écluse');
  await page.getByRole('button', { name: t('consent:decline') }).click();
  await expect(lookup.sheet.getByText(t('errors.consent_required.title'))).toBeVisible();
  await captureScreen('word-consent-declined');
});
