import { prepareBackend } from './backend';
import { preparePreview, PREVIEW_DIRECTORY } from './expo';
import { requireFreePorts, runServices } from './processes';
import { DEV_SETTINGS, getLoopbackUrl } from './settings';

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

  console.log(`\nOpen ${getLoopbackUrl(previewPort)} in a browser. Ctrl-C stops everything.\n`);
  await runServices([...backend, preview]);
}

void main();
