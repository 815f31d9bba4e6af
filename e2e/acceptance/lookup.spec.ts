import { expect, test } from '../support';
import { getButton } from '../support/controls';
import { openLibrary } from '../support/libraryWords';
import {
  closeWordDetail,
  getLookupField,
  getWordDetail,
  openLookup,
  pressWordDetailButton,
  submitLookup,
  waitForEntry,
} from '../support/lookup';
import { openTextView, tapTextViewWord } from '../support/scannedPage';

test('acceptance check 6: a 21st lookup is refused and not counted', async ({ app, page, t }) => {
  const { api } = await app.open({ usage: { lookups: 20 } });

  await submitLookup(page, t, 'écluse');

  await expect(getWordDetail(page, t).getByText('No lookups left today')).toBeVisible();
  expect((await api.getAccount()).usage.lookups).toBe(20);
});

test('acceptance check 11: offline, a saved word opens and Lookup says so', async ({
  app,
  page,
  network,
  t,
}) => {
  await app.open();
  await submitLookup(page, t, 'écluse');
  await pressWordDetailButton(page, t, 'actions.save');
  await expect(getWordDetail(page, t).getByText('Saved')).toBeVisible();
  await network.goOffline();
  await app.restart();

  await openLibrary(page, t);
  await page.getByText('l’écluse').click();
  await waitForEntry(page, t);
  await closeWordDetail(page, t);
  await submitLookup(page, t, 'flâner');

  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();
  await expect(getLookupField(page, t)).toHaveValue('flâner');
});

test('the explanation shows before the response arrives', async ({ app, page, t }) => {
  const isSocketReady = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await app.open();
  await isSocketReady;
  // The server gets the request, and its response is never delivered.
  await page.route('**/explain', (route) => route.fetch());
  await openTextView(page, t);

  await tapTextViewWord(page, 'mijotée');

  await expect(getWordDetail(page, t).getByText(/slowly over low heat/)).toBeVisible();
  await expect(getWordDetail(page, t).getByRole('heading', { name: 'Examples' })).toBeHidden();
});

test('a lookup works with the socket closed', async ({ app, page, t }) => {
  await page.routeWebSocket('**/events', (socket) => socket.close());
  await app.open();

  await submitLookup(page, t, 'mijoter');

  await expect(getWordDetail(page, t).getByText(/slowly over low heat/)).toBeVisible();
});

test('a recent lookup reopens free after a restart', async ({ app, page, t }) => {
  const { api } = await app.open();
  await submitLookup(page, t, 'flâner');
  await waitForEntry(page, t);
  await app.restart();

  await openLookup(page, t);
  await page.getByRole('button', { name: /flâner/ }).click();

  await waitForEntry(page, t);
  expect((await api.getAccount()).usage.lookups).toBe(1);
});

test('Retry after a lost response is charged once', async ({ app, page, t }) => {
  const { api } = await app.open();
  await page.route('**/explain', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await submitLookup(page, t, 'écluse');

  await pressWordDetailButton(page, t, 'actions.retry');

  await waitForEntry(page, t);
  expect((await api.getAccount()).usage.lookups).toBe(1);
});

test('a lookup continues by itself once consent is given', async ({ app, page, t }) => {
  await app.open({ hasAiConsent: false });
  await submitLookup(page, t, 'mijoter');

  await getButton(page, 'Allow').click();

  await expect(getWordDetail(page, t).getByText(/slowly over low heat/)).toBeVisible();
});

test('the editor turns a word into a phrase', async ({ app, page, t }) => {
  await app.open();
  await openTextView(page, t);
  await tapTextViewWord(page, 'beurre');
  await waitForEntry(page, t);

  await pressWordDetailButton(page, t, 'wordDetail:editor.open');
  await page.getByRole('checkbox', { name: 'noisette' }).click();
  await getButton(page, 'Look up').click();

  await expect(
    getWordDetail(page, t).getByRole('heading', { name: /beurre noisette/ }),
  ).toBeVisible();
});

test('an image requested before a restart arrives after it', async ({ app, page, t }) => {
  const { api } = await app.open({ profiles: [{ readingLang: 'sv' }] });
  await submitLookup(page, t, 'igelkott');
  await page.route('**/images/*', (route) => route.abort());
  const response = page.waitForResponse('**/image');
  await pressWordDetailButton(page, t, 'wordDetail:image.generate');
  await response;

  await page.unrouteAll();
  await app.restart();
  await submitLookup(page, t, 'igelkott');

  const image = page.getByRole('img', { name: 'Image for “igelkott”' });
  await expect(image).toBeVisible({ timeout: 60_000 });
  expect((await api.getAccount()).usage.images).toBe(1);
});

test('a reported explanation leaves the recent lookups', async ({ app, page, t }) => {
  await app.open();
  await submitLookup(page, t, 'dépaysement');

  await pressWordDetailButton(page, t, 'wordDetail:report');
  await page.getByRole('radio', { name: 'Incorrect' }).click();
  await page.getByRole('textbox', { name: 'Comment (optional)' }).fill('Another sense is meant.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thank you. Your report was sent.')).toBeVisible();
  await closeWordDetail(page, t);
  await expect(page.getByText('Which word puzzles you?')).toBeVisible();
});

test('a snackbar leaves the buttons of Word detail uncovered', async ({ app, page, t }) => {
  await app.open();
  await page.evaluate(() => (speechSynthesis.getVoices = () => []));
  await submitLookup(page, t, 'écluse');
  await waitForEntry(page, t);

  await page.getByRole('button', { name: 'Listen: l’écluse' }).click();

  const snackbar = page.getByRole('status').filter({ hasText: 'no French voice' });
  const snackbarBox = (await snackbar.boundingBox())!;
  const buttonBox = (await page.getByRole('button', { name: 'Generate image' }).boundingBox())!;
  expect(snackbarBox.y + snackbarBox.height).toBeLessThan(buttonBox.y);
});
