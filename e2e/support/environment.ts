import { existsSync } from 'node:fs';
import path from 'node:path';

import { DEV_SETTINGS, E2E_SETTINGS, getLoopbackUrl } from '../../dev/scripts/settings';

/** With `E2E_TARGET=dev`, the tests use a running `npm run dev` and start nothing. */
export const USES_DEV_STACK = process.env.E2E_TARGET === 'dev';

const settings = USES_DEV_STACK ? DEV_SETTINGS : E2E_SETTINGS;

export const API_URL = getLoopbackUrl(settings.apiPort);
export const PREVIEW_URL = getLoopbackUrl(settings.previewPort);
export const PROVIDER_URL = getLoopbackUrl(settings.providerPort);
export const STATE_DIRECTORY = settings.stateDirectory;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap((directory: string) => CHROMIUM_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Set CHROMIUM_PATH.');
  return executablePath;
}
