import { setTimeout } from 'node:timers/promises';

import { prepareBackend } from './backend';
import { preparePreview, PREVIEW_DIRECTORY } from './expo';
import { requireFreePorts, runServices } from './processes';
import { DEV_SETTINGS, getLoopbackUrl } from './settings';

const POLL_INTERVAL_MS = 250;

async function waitForResponse(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await setTimeout(POLL_INTERVAL_MS);
}

async function printUrlWhenReady(previewUrl: string, apiUrl: string): Promise<void> {
  await Promise.all([previewUrl, `${apiUrl}/health`].map(waitForResponse));
  console.log(`\nOpen ${previewUrl} in a browser. Ctrl-C stops everything.\n`);
}

async function main(): Promise<void> {
  const { apiPort, previewPort, providerPort } = DEV_SETTINGS;
  await requireFreePorts({
    API_PORT: apiPort,
    PREVIEW_PORT: previewPort,
    AI_PROVIDER_PORT: providerPort,
  });
  const backend = prepareBackend(DEV_SETTINGS);
  const preview = {
    name: 'preview',
    command: `npx expo start --localhost --port ${previewPort}`,
    cwd: PREVIEW_DIRECTORY,
    env: preparePreview(DEV_SETTINGS),
  };

  void printUrlWhenReady(getLoopbackUrl(previewPort), getLoopbackUrl(apiPort));
  await runServices([...backend, preview]);
}

void main();
