import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { exitWithMessage, type Service } from './processes';
import { LOOPBACK_HOST, ROOT_DIRECTORY, type StackSettings } from './settings';

const API_DIRECTORY = path.join(ROOT_DIRECTORY, 'services/api');

function requireServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import django'], {
    cwd: API_DIRECTORY,
  });
  if (error) exitWithMessage('Poetry was not found. Install Poetry 2 and add it to PATH.');
  if (status !== 0) {
    exitWithMessage("The server's packages are missing. Run: poetry -C services/api install");
  }
}

/**
 * Creates and migrates the database, and returns the API, its worker and the stand-in provider.
 * With `networkHost`, the API listens on that address instead of loopback, without test logins.
 */
export function prepareBackend(settings: StackSettings, networkHost?: string): Service[] {
  requireServerPackages();
  const cwd = API_DIRECTORY;
  const env = {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    DATABASE_URL: settings.databaseUrl,
    DEV_STATE_DIRECTORY: settings.stateDirectory,
    AI_PROVIDER_PORT: String(settings.providerPort),
    // Sign-in emails must reach the terminal at once.
    PYTHONUNBUFFERED: '1',
    ...(networkHost && { DEV_HOST: networkHost, TEST_LOGINS: 'false' }),
  };

  const { status } = spawnSync('poetry', ['run', 'python', 'manage.py', 'prepare_database'], {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);

  const address = `--host ${networkHost ?? LOOPBACK_HOST} --port ${settings.apiPort}`;
  const api = `poetry run uvicorn config.asgi:application ${address} --log-level warning`;
  const worker = 'poetry run celery --quiet -A config worker --pool=threads';
  return [
    { name: 'api', command: api, cwd, env },
    { name: 'worker', command: worker, cwd, env },
    { name: 'provider', command: 'npm start --silent --workspace dev/ai-provider', env },
  ];
}
