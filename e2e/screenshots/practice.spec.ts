import { expect, test } from '../support';
import { getButton } from '../support/controls';
import { dragHorizontally } from '../support/drag';
import { createLibraryAccount, openLibrary } from '../support/libraryWords';

test('a round', async ({ app, page, t, captureScreen }) => {
  const directionSwitch = page.getByRole('switch', { name: t('practice:reverse') });
  await app.openAccount(await createLibraryAccount());
  await openLibrary(page, t);
  await getButton(page, t('actions.practise')).click();

  await directionSwitch.click();
  await captureScreen('practice-meaning-first');
  await directionSwitch.click();
  await getButton(page, t('practice:reveal')).click();
  await captureScreen('practice-back');

  await dragHorizontally(page.getByRole('heading').last(), 130);
  await captureScreen('practice-swipe');
  await page.mouse.up();

  await getButton(page, t('practice:reveal')).click();
  await page.getByRole('button', { name: t('practice:answers.again') }).click();
  await expect(page.getByRole('heading', { name: 'mijoter' })).toBeVisible();
  await captureScreen('practice-front');

  await getButton(page, t('practice:reveal')).click();
  await page.getByRole('button', { name: t('practice:answers.again') }).click();
  await getButton(page, t('practice:reveal')).click();
  await captureScreen('practice-long-word');

  await page.getByRole('button', { name: t('practice:answers.knewIt') }).click();
  await expect(page.getByText(t('practice:summary.title'))).toBeVisible();
  await captureScreen('practice-summary');

  await getButton(page, t('practice:summary.repeat', { count: 2 })).click();
  await getButton(page, t('practice:reveal')).click();
  await captureScreen('practice-repeat');
});

test('no words', async ({ app, page, t, captureScreen }) => {
  await app.open();
  await openLibrary(page, t);
  await page.evaluate(() => window.navigationRef.navigate('Practice'));
  await expect(page.getByText(t('practice:empty.title'))).toBeVisible();
  await captureScreen('practice-empty');
});
