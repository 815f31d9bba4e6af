import { expect } from '@playwright/test';

import { API_URL, PROVIDER_URL } from './environment';

/** Playwright's `webServer` waits for the preview only. */
export default async function waitForBackend() {
  for (const url of [`${API_URL}/health`, `${PROVIDER_URL}/health`]) {
    const response = expect(async () => expect((await fetch(url)).status, url).toBe(200));
    await response.toPass({ timeout: 60_000 });
  }
}
