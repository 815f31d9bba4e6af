import { expect, test } from '../support';

test('acceptance check 6: a 21st lookup is refused and not counted', async ({ app, lookup }) => {
  const { api } = await app.open({ usage: { lookups: 20 } });

  await lookup.submit('écluse');

  await expect(lookup.sheet.getByText('No lookups left today')).toBeVisible();
  expect((await api.getAccount()).usage.lookups).toBe(20);
});

test('acceptance check 11: offline, a saved word opens and Lookup says so', async ({
  page,
  app,
  lookup,
  network,
}) => {
  await app.open();
  await lookup.submit('écluse');
  await lookup.pressButton('actions.save');
  await expect(lookup.sheet.getByText('Saved')).toBeVisible();
  await network.goOffline();
  await app.restart();

  await page.getByRole('tab', { name: 'Library' }).click();
  await page.getByText('l’écluse').click();
  await lookup.waitForEntry();
  await lookup.closeSheet();
  await lookup.submit('flâner');

  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await expect(lookup.field).toHaveValue('flâner');
});

test('the explanation shows before the response arrives', async ({ page, app, lookup }) => {
  const isSocketReady = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.open();
  await isSocketReady;
  // The server gets the request, and its response is never delivered.
  await page.route('**/explain', (route) => route.fetch());
  await lookup.scanPage();

  await lookup.tapWord('mijotée');

  await expect(lookup.sheet.getByText(/slowly over low heat/)).toBeVisible();
  await expect(lookup.sheet.getByRole('heading', { name: 'Examples' })).toBeHidden();
});

test('a lookup works with the socket closed', async ({ page, app, lookup }) => {
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await app.open();

  await lookup.submit('mijoter');

  await expect(lookup.sheet.getByText(/slowly over low heat/)).toBeVisible();
});

test('a recent lookup reopens free after a restart', async ({ page, app, lookup }) => {
  const { api } = await app.open();
  await lookup.submit('flâner');
  await lookup.waitForEntry();
  await app.restart();

  await lookup.openTab();
  await page.getByRole('button', { name: /flâner/ }).click();

  await lookup.waitForEntry();
  expect((await api.getAccount()).usage.lookups).toBe(1);
});

test('Retry after a lost response is charged once', async ({ page, app, lookup }) => {
  const { api } = await app.open();
  await page.route('**/explain', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await lookup.submit('écluse');

  await lookup.pressButton('actions.retry');

  await lookup.waitForEntry();
  expect((await api.getAccount()).usage.lookups).toBe(1);
});

test('a lookup continues by itself once consent is given', async ({ page, app, lookup }) => {
  await app.open({ hasAiConsent: false });
  await lookup.submit('mijoter');

  await page.getByRole('button', { name: 'Allow', exact: true }).click();

  await expect(lookup.sheet.getByText(/slowly over low heat/)).toBeVisible();
});

test('the editor turns a word into a phrase', async ({ page, app, lookup }) => {
  await app.open();
  await lookup.scanPage();
  await lookup.tapWord('beurre');
  await lookup.waitForEntry();

  await lookup.pressButton('wordDetail:editor.open');
  await page.getByRole('checkbox', { name: 'noisette' }).click();
  await page.getByRole('button', { name: 'Look up', exact: true }).click();

  await expect(lookup.sheet.getByRole('heading', { name: /beurre noisette/ })).toBeVisible();
});

test('an image requested before a restart arrives after it', async ({ page, app, lookup }) => {
  const { api } = await app.open({ profiles: [{ readingLang: 'sv' }] });
  await lookup.submit('igelkott');
  await page.route('**/images/*', (route) => route.abort());
  const response = page.waitForResponse('**/image');
  await lookup.pressButton('wordDetail:image.generate');
  await response;

  await page.unrouteAll();
  await app.restart();
  await lookup.submit('igelkott');

  const image = page.getByRole('img', { name: 'Image for “igelkott”' });
  await expect(image).toBeVisible({ timeout: 60_000 });
  expect((await api.getAccount()).usage.images).toBe(1);
});

test('a reported explanation leaves the recent lookups', async ({ page, app, lookup }) => {
  await app.open();
  await lookup.submit('dépaysement');

  await lookup.pressButton('wordDetail:report');
  await page.getByRole('radio', { name: 'Incorrect' }).click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Another sense is meant.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thank you. Your report was sent.')).toBeVisible();
  await lookup.closeSheet();
  await expect(page.getByText('Which word puzzles you?')).toBeVisible();
});
