import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Opens Word detail as a reader does, in any interface language. */
export class LookupDriver {
  readonly field: Locator;
  readonly sheet: Locator;

  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {
    this.field = page.getByRole('textbox', { name: t('lookup:field'), exact: true });
    this.sheet = page.getByRole('dialog', { name: t('wordDetail:title') });
  }

  async openTab() {
    await this.page.getByRole('tab', { name: this.t('tabs.lookup'), exact: true }).click();
  }

  async submit(term: string) {
    await this.openTab();
    await this.field.fill(term);
    await this.page.getByRole('button', { name: this.t('lookup:submit'), exact: true }).click();
  }

  /** Photographs the camera's sample page and shows it as tappable text. */
  async scanPage() {
    await this.page.getByRole('button', { name: this.t('camera:capture') }).click();
    await this.page.getByRole('switch', { name: this.t('scan:textView') }).click();
  }

  async tapWord(word: string, index = 0) {
    await this.page.getByRole('link', { name: word, exact: true }).nth(index).click();
  }

  /** Presses the sheet's button whose label has the translation key `key`. */
  async pressButton(key: string) {
    await this.sheet.getByRole('button', { name: this.t(key), exact: true }).click();
  }

  async waitForEntry() {
    const heading = this.sheet.getByRole('heading', { name: this.t('wordDetail:examples') });
    await expect(heading).toBeVisible();
  }

  async closeSheet() {
    const backdrop = this.sheet.getByRole('button', { name: this.t('actions.close') });
    await backdrop.click({ position: { x: 20, y: 20 } });
    await expect(this.sheet).toBeHidden();
  }
}
