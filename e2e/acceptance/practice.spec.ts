import { expect, test } from '../support';
import { getButton } from '../support/controls';
import { dragHorizontally } from '../support/drag';
import { LIBRARY_WORDS, openLibrary } from '../support/libraryWords';
import { SimulatedPhone } from '../support/SimulatedPhone';

const LEARNING_WORD = LIBRARY_WORDS[1];

test('an answer given offline survives a restart and syncs on reconnect', async ({
  app,
  page,
  network,
  t,
}) => {
  const otherPhone = new SimulatedPhone(await app.open({ words: [LEARNING_WORD] }));
  await openLibrary(page, t);
  await expect(page.getByText('1 word due')).toBeVisible();
  await network.goOffline();

  await getButton(page, 'Practise').click();
  await page.getByRole('button', { name: 'Show answer' }).click();
  await page.getByRole('button', { name: 'Knew it' }).click();
  await expect(page.getByText('Nicely done')).toBeVisible();
  await app.restart();
  await network.goOnline();

  await expect
    .poll(() => otherPhone.sync().then(() => otherPhone.listWords()))
    .toMatchObject([{ reviewState: 'known' }]);
});

for (const [distance, count] of [
  [140, 'Knew it: 1'],
  [-140, 'Again: 1'],
] as const) {
  test(`a swipe of ${distance} px counts as "${count}"`, async ({ app, page, t }) => {
    await app.open({ words: [LEARNING_WORD] });
    await openLibrary(page, t);
    await page.getByRole('button', { name: 'Practise tout à fait' }).click();
    await page.getByText('What does it mean?').click();

    await dragHorizontally(page.getByRole('heading', { name: 'tout à fait' }), distance);
    await page.mouse.up();

    await expect(page.getByLabel(count)).toBeVisible();
  });
}
