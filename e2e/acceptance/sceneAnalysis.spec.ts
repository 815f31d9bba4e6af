import type { Page, Route } from '@playwright/test';

import { API_URL, expect, test } from '../support';
import { getButton } from '../support/controls';
import { getChips, listStoredPhotos, openScene, takeScenePhoto } from '../support/scenes';

const ANALYSIS_URL = `${API_URL}/scenes/analyse`;

/**
 * Lets the server answer each upload, then drops the response. Playwright cannot replay a body
 * that holds a file, so the request itself goes through and the browser fails its response.
 */
async function dropAnalysisResponses(page: Page) {
  const session = await page.context().newCDPSession(page);
  const dropped = { count: 0 };
  session.on('Fetch.requestPaused', ({ requestId, request }) => {
    if (request.method !== 'POST') return void session.send('Fetch.continueRequest', { requestId });
    dropped.count += 1;
    void session.send('Fetch.failRequest', { requestId, errorReason: 'ConnectionReset' });
  });
  await session.send('Fetch.enable', {
    patterns: [{ urlPattern: ANALYSIS_URL, requestStage: 'Response' }],
  });
  return dropped;
}

function abortRequest(route: Route) {
  return route.abort();
}

test('after a lost response the scene opens, sent and charged once', async ({ app, page, t }) => {
  const { api } = await app.open();
  const dropped = await dropAnalysisResponses(page);
  await takeScenePhoto(page, t);

  await page.getByRole('button', { name: 'Analyse' }).click();

  await expect(getChips(page, t)).toHaveCount(6, { timeout: 30_000 });
  expect(dropped.count).toBe(1);
  expect((await api.getAccount()).usage.scenes).toBe(1);
});

test('after a lost response and a restart the scene has its photo', async ({ app, page, t }) => {
  await app.open();
  await dropAnalysisResponses(page);
  await takeScenePhoto(page, t);
  await page.route(`${API_URL}/scenes/*-*`, abortRequest);
  await page.getByRole('button', { name: 'Analyse' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();

  await app.restart();

  await openScene(page, t, { title: 'Au bureau' });
  await expect(page.getByTestId('scene-photo')).toBeVisible();
});

test('a reader who left the tab is offered the scene', async ({ app, page, network, t }) => {
  await app.open();
  const release = await network.holdRequests('/scenes/analyse');
  await takeScenePhoto(page, t);
  await page.getByRole('button', { name: 'Analyse' }).click();
  await page.getByRole('tab', { name: 'Lookup' }).click();

  release();

  await getButton(page, 'Open').click();
  await expect(getChips(page, t)).toHaveCount(6);
});

test('a refused analysis leaves no photo on the phone', async ({ app, page, t }) => {
  await app.open({ usage: { scenes: 3 } });
  await takeScenePhoto(page, t);

  await page.getByRole('button', { name: 'Analyse' }).click();

  await expect(page.getByText('No scenes left today')).toBeVisible();
  expect(await listStoredPhotos(page)).toEqual([]);
});

test('the photo of an upload that never arrived is deleted later', async ({ app, page, t }) => {
  await app.open();
  await page.route(ANALYSIS_URL, abortRequest);
  await takeScenePhoto(page, t);
  await page.getByRole('button', { name: 'Analyse' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  expect(await listStoredPhotos(page)).toHaveLength(1);

  await page.clock.setSystemTime(Date.now() + 3 * 60_000);
  await app.restart();

  await expect.poll(() => listStoredPhotos(page)).toEqual([]);
});
