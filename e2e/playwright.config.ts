import { defineConfig } from '@playwright/test';

import { findChromium, PREVIEW_URL, USES_DEV_STACK } from './support/environment';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  de: { locale: 'de-DE', viewport: SMALL_PHONE },
  tr: { locale: 'tr-TR', viewport: SMALL_PHONE },
} as const;

const selectedVariants = process.env.VARIANT?.split(',') ?? Object.keys(SCREENSHOT_VARIANTS);

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: USES_DEV_STACK ? 1 : '50%',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: PHONE,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-background-networking', '--disable-component-update'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    ...Object.entries(SCREENSHOT_VARIANTS)
      .filter(([variant]) => selectedVariants.includes(variant))
      .map(([variant, options]) => ({
        name: `screenshots-${variant}`,
        testDir: 'screenshots',
        metadata: { variant },
        use: { ...options, deviceScaleFactor: 2 },
      })),
  ],
  webServer: USES_DEV_STACK
    ? undefined
    : {
        command: 'npx tsx dev/scripts/startTestStack.ts',
        cwd: '..',
        url: PREVIEW_URL,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
      },
  globalSetup: './support/waitForBackend.ts',
});
