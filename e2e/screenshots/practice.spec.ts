import { expect, test } from '../support';
import { dragHorizontally } from '../support/drag';
import { createLibraryAccount, openLibrary } from '../support/libraryWords';

test('a round', async ({ app, page, t, captureScreen }) => {
  function pressButton(name: string) {
    return page.getByRole('button', { name }).click();
  }
  const directionSwitch = page.getByRole('switch', { name: t('practice:reverse') });
  await app.openAccount(await createLibraryAccount());
  await openLibrary(page, t);
  await page.getByRole('button', { name: t('actions.practise'), exact: true }).click();

  await directionSwitch.click();
  await captureScreen('practice-meaning-first');
  await directionSwitch.click();
  await pressButton(t('practice:reveal'));
  await captureScreen('practice-back');

  await dragHorizontally(page.getByRole('heading').last(), 130);
  await captureScreen('practice-swipe');
  await page.mouse.up();

  await pressButton(t('practice:reveal'));
  await pressButton(t('practice:answers.again'));
  await expect(page.getByRole('heading', { name: 'mijoter' })).toBeVisible();
  await captureScreen('practice-front');

  await pressButton(t('practice:reveal'));
  await pressButton(t('practice:answers.again'));
  await pressButton(t('practice:reveal'));
  await captureScreen('practice-long-word');

  await pressButton(t('practice:answers.knewIt'));
  await expect(page.getByText(t('practice:summary.title'))).toBeVisible();
  await captureScreen('practice-summary');

  await pressButton(t('practice:summary.repeat', { count: 2 }));
  await pressButton(t('practice:reveal'));
  await captureScreen('practice-repeat');
});
