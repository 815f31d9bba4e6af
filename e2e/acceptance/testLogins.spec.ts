import type { Page } from '@playwright/test';

import { expect, test } from '../support';
import { choosePin, getProfileTile } from '../support/accountScreens';
import { openLibrary } from '../support/libraryWords';

async function chooseLogin(page: Page, title: string) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: title }).click();
}

test.beforeEach(({ app }) => app.openSignedOut());

test('the free login reaches the camera in three taps', async ({ page }) => {
  await chooseLogin(page, 'Free account');
  await getProfileTile(page, 'Sam').click();

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
});

test('the new login has no profile yet', async ({ page }) => {
  await chooseLogin(page, 'New account');

  await expect(page.getByRole('textbox', { name: 'Name' })).toBeVisible();
});

test('the Pro family has scenes', async ({ page, t }) => {
  await chooseLogin(page, 'Pro family');
  await page.getByText('Choose a parent PIN').waitFor({ timeout: 60_000 });
  await choosePin(page, t);
  await getProfileTile(page, 'Elif').click();

  await openLibrary(page, t);
  await page.getByRole('tab', { name: 'Scenes' }).click();

  await expect(page.getByRole('button', { name: 'Au bureau' })).toBeVisible();
});
