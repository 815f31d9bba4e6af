import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

/** Presses the last button called `name`: a dialog's button follows those of its screen. */
export function pressTopmostButton(page: Page, name: string) {
  return getButton(page, name).last().click();
}

/** Closes the topmost sheet by pressing its backdrop, whose centre the sheet can cover. */
export function pressBackdrop(page: Page, t: TFunction) {
  const backdrop = page.getByRole('dialog').getByRole('button', { name: t('actions.close') });
  return backdrop.last().click({ position: { x: 20, y: 20 } });
}
