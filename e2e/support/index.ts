import { test as base, expect, type Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import { resources } from '../../apps/mobile/src/i18n/locales';
import { AppDriver } from './AppDriver';
import { PROVIDER_URL } from './environment';
import { LookupDriver } from './LookupDriver';
import { NetworkDriver } from './NetworkDriver';
import { capturePage } from './screenCapture';

export { expect };
export { createAccount, createEmailAddress, getSamplePath, type TestAccount } from './accounts';
export { API_URL, STATE_DIRECTORY } from './environment';
export { readEmailedCode } from './mail';

type ProviderMode = 'normal' | 'slow' | 'malformed' | 'refusing' | 'unavailable';

type Fixtures = {
  app: AppDriver;
  lookup: LookupDriver;
  network: NetworkDriver;
  /** Translates into the interface language, which follows the `locale` option. */
  t: TFunction;
  /** `target` defaults to the app's page. */
  captureScreen: (name: string, target?: Page) => Promise<void>;
  /**
   * Sets how the provider answers requests whose user text contains `match`, until the test ends.
   * Tests run in parallel, so no other test may send that text.
   */
  setProviderMode: (mode: ProviderMode, match: string) => Promise<void>;
};

export const test = base.extend<Fixtures>({
  page: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },

  app: ({ page }, use) => use(new AppDriver(page)),

  lookup: ({ page, t }, use) => use(new LookupDriver(page, t)),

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
    use((name, target = page) => capturePage(target, project.metadata.variant ?? 'light', name)),

  setProviderMode: async ({ request }, use) => {
    const matches = new Set<string>();
    async function setMode(mode: ProviderMode, match: string) {
      matches.add(match);
      const url = `${PROVIDER_URL}/control/mode`;
      await request.put(url, { data: { mode, match }, failOnStatusCode: true });
    }
    await use(setMode);
    for (const match of matches) await setMode('normal', match);
  },
});
