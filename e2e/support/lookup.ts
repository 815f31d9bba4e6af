import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { getButton, pressBackdrop } from './controls';

export function getLookupField(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('lookup:field'), exact: true });
}

export function getWordDetail(page: Page, t: TFunction) {
  return page.getByRole('dialog', { name: t('wordDetail:title') });
}

export function openLookup(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('tabs.lookup'), exact: true }).click();
}

export async function submitLookup(page: Page, t: TFunction, term: string) {
  await openLookup(page, t);
  await getLookupField(page, t).fill(term);
  await getButton(page, t('lookup:submit')).click();
}

/** Presses the button of Word detail whose label has the translation key `key`. */
export function pressWordDetailButton(page: Page, t: TFunction, key: string) {
  return getWordDetail(page, t)
    .getByRole('button', { name: t(key), exact: true })
    .click();
}

export async function waitForEntry(page: Page, t: TFunction) {
  const heading = getWordDetail(page, t).getByRole('heading', { name: t('wordDetail:examples') });
  await expect(heading).toBeVisible();
}

export async function closeWordDetail(page: Page, t: TFunction) {
  await pressBackdrop(page, t);
  await expect(getWordDetail(page, t)).toBeHidden();
}
