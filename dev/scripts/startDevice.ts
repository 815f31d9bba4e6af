import { networkInterfaces } from 'node:os';

import { prepareBackend } from './backend';
import { APP_DIRECTORY, EXPO_ENVIRONMENT } from './expo';
import { exitWithMessage, requireFreePorts, runServices } from './processes';
import { DEV_SETTINGS } from './settings';

const PRIVATE_ADDRESS = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;

function findLocalNetworkAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry && PRIVATE_ADDRESS.test(entry.address))?.address;
}

async function main(): Promise<void> {
  const { apiPort, previewPort: metroPort, providerPort } = DEV_SETTINGS;
  const host =
    process.env.DEV_HOST ??
    findLocalNetworkAddress() ??
    exitWithMessage("No local network was found. Set DEV_HOST to this computer's address.");
  await requireFreePorts({
    API_PORT: apiPort,
    PREVIEW_PORT: metroPort,
    AI_PROVIDER_PORT: providerPort,
  });
  const backend = prepareBackend(DEV_SETTINGS, host);
  const metro = {
    name: 'metro',
    command: `npx expo start --dev-client --port ${metroPort}`,
    cwd: APP_DIRECTORY,
    env: {
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: `http://${host}:${apiPort}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  };

  console.log(`\nIn the development build, open http://${host}:${metroPort}.\n`);
  await runServices([...backend, metro]);
}

void main();
