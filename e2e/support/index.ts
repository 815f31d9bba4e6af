import { expect, test as base } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '../../apps/mobile/src/i18n/locales';
import { AppDriver } from './AppDriver';
import { NetworkDriver } from './NetworkDriver';
import { capturePage } from './screenCapture';

export { expect };
export { createAccount, createEmailAddress, getSamplePath, type TestAccount } from './accounts';
export { API_URL, STATE_DIRECTORY } from './environment';

type Fixtures = {
  app: AppDriver;
  network: NetworkDriver;
  /** Translates into the interface language, which follows the `locale` option. */
  t: TFunction;
  captureScreen: (name: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page }, use) => use(new AppDriver(page)),

  network: async ({ page }, use) => use(await NetworkDriver.attach(page)),

  t: async ({ locale }, use) => {
    const t = await createInstance().init({
      resources,
      lng: locale?.split('-')[0],
      defaultNS: 'common',
      interpolation: { escapeValue: false },
      parseMissingKeyHandler: (key) => {
        throw new Error(`The translation key "${key}" does not exist in ${locale}.`);
      },
    });
    await use(t);
  },

  captureScreen: ({ page }, use, { project }) =>
    use((name) => capturePage(page, project.metadata.variant ?? 'light', name)),
});
