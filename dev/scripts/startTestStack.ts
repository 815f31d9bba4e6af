// Playwright's web server: the backend and a production export of the preview.
import path from 'node:path';

import { prepareBackend } from './backend';
import { exportProject, preparePreview, PREVIEW_DIRECTORY } from './expo';
import { requireFreePorts, runServices } from './processes';
import { E2E_SETTINGS, LOOPBACK_HOST } from './settings';

async function main(): Promise<void> {
  const { apiPort, previewPort, providerPort, stateDirectory } = E2E_SETTINGS;
  await requireFreePorts({
    E2E_API_PORT: apiPort,
    E2E_PREVIEW_PORT: previewPort,
    E2E_AI_PROVIDER_PORT: providerPort,
  });
  // The tests expect the stand-in's replies, and must never spend a real provider's credit.
  for (const name of Object.keys(process.env)) {
    if (name.startsWith('AI_')) delete process.env[name];
  }
  const backend = prepareBackend(E2E_SETTINGS);
  exportProject({
    projectDirectory: PREVIEW_DIRECTORY,
    cacheDirectory: path.join(stateDirectory, `cache-${apiPort}-${providerPort}`),
    outputDirectory: 'dist',
    flags: '--platform web --no-minify',
    env: preparePreview(E2E_SETTINGS),
  });
  const preview = {
    name: 'preview',
    command: `npx sirv dist --single --quiet --host ${LOOPBACK_HOST} --port ${previewPort}`,
    cwd: PREVIEW_DIRECTORY,
  };
  await runServices([...backend, preview]);
}

void main();
