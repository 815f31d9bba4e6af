import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AccountOptions } from './accounts';
import { PARENT_PIN } from './AppDriver';
import { getButton, getHeading } from './controls';
import { readEmailedCode } from './mail';

export const CHILD = {
  name: 'Deniz',
  ageBand: 'child6_9',
  readingLang: 'sv',
  level: 'A1',
} as const;

/** Elif and Jonas are adults. Open it with `activeProfileIndex: CHILD_INDEX` to lock the app. */
export const FAMILY: AccountOptions = {
  plan: 'pro',
  profiles: [{}, { name: 'Jonas', readingLang: 'tr', level: 'A2' }, CHILD],
};
export const CHILD_INDEX = 2;

export function getProfileTile(page: Page, name: string) {
  return getButton(page, new RegExp(`^${name},`));
}

/** Returns the row of the Settings tab whose title is `title`, whatever its value. */
export function getSettingsRow(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function openSettings(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.settings') }).click();
}

export function openProfilePicker(page: Page, t: TFunction, activeName: string) {
  return getButton(page, t('profileButton', { name: activeName })).click();
}

export async function openPlans(page: Page, t: TFunction) {
  await openSettings(page, t);
  await getSettingsRow(page, t('settings:plan')).click();
  await expect(getHeading(page, t('plans:title'))).toBeVisible();
}

export async function enterPin(page: Page, pin = PARENT_PIN) {
  for (const digit of pin) await getButton(page, digit).click();
}

export async function choosePin(page: Page, t: TFunction, pin = PARENT_PIN) {
  await expect(getHeading(page, t('parentPin:create.title'))).toBeVisible();
  await enterPin(page, pin);
  await enterPin(page, pin);
}

/** Presses `button`, and completes the hosted sign-in that it opens. The page must be English. */
export async function signInWithEmail(button: Locator, email: string) {
  const page = button.page();
  await button.click();
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    page.getByRole('button', { name: 'Sign in with email' }).click(),
  ]);
  await popup.getByLabel('Email address').fill(email);
  await getButton(popup, 'Send code').click();
  await popup.getByLabel('Code', { exact: true }).fill(await readEmailedCode(email));
  await getButton(popup, 'Sign in').click();
}
