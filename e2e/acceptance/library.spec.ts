import type { Page } from '@playwright/test';

import { expect, test, type TestAccount } from '../support';
import { dragHorizontally } from '../support/drag';
import { LIBRARY_WORDS, openLibrary } from '../support/libraryWords';
import { SimulatedPhone } from '../support/SimulatedPhone';

function getRow(page: Page, headword: string) {
  return page.getByRole('button', { name: new RegExp(`^${headword}`) });
}

async function listLemmasOnAnotherPhone(account: TestAccount) {
  const phone = new SimulatedPhone(account);
  await phone.sync();
  return (await phone.listWords()).map(({ lemma }) => lemma);
}

test('a word restored from the account opens offline after a restart', async ({
  app,
  page,
  network,
  t,
}) => {
  await app.open({ words: LIBRARY_WORDS });
  await openLibrary(page, t);
  await expect(getRow(page, 'mijoter')).toBeVisible();
  await network.goOffline();

  await app.restart();
  await openLibrary(page, t);
  await getRow(page, 'mijoter').click();

  await expect(page.getByText('To cook something slowly over low heat.')).toBeVisible();
});

test('an empty device shows the account’s words with their review state', async ({
  app,
  page,
  t,
}) => {
  await app.open({ words: LIBRARY_WORDS });

  await openLibrary(page, t);

  await expect(getRow(page, 'mijoter')).toContainText('New');
  await expect(getRow(page, 'tout à fait')).toContainText('Learning');
  await expect(getRow(page, 'die Geschwindigkeitsbegrenzung')).toContainText('Known');
});

test('a word that is swiped away leaves the account once Undo expires', async ({
  app,
  page,
  t,
}) => {
  const account = await app.open({ words: LIBRARY_WORDS.slice(0, 2) });
  await openLibrary(page, t);

  await dragHorizontally(getRow(page, 'mijoter'), -150);
  await page.mouse.up();

  await expect
    .poll(() => listLemmasOnAnotherPhone(account), { timeout: 30_000 })
    .toEqual(['tout à fait']);
});

test('Undo puts a swiped row back', async ({ app, page, t }) => {
  await app.open({ words: LIBRARY_WORDS });
  await openLibrary(page, t);
  await dragHorizontally(getRow(page, 'mijoter'), -150);
  await page.mouse.up();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getRow(page, 'mijoter')).toBeInViewport({ ratio: 1 });
  await expect(getRow(page, 'tout à fait')).toBeInViewport({ ratio: 1 });
});

test('a profile that another phone deleted is erased from this one', async ({ app, page, t }) => {
  const { api, profiles } = await app.open({ words: LIBRARY_WORDS });
  await openLibrary(page, t);
  await expect(getRow(page, 'mijoter')).toBeVisible();
  await api.client.delete(`/profiles/${profiles[0].id}`);

  await app.restart();

  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .not.toContain(profiles[0].id);
});
