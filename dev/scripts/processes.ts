import { once } from 'node:events';
import { createServer } from 'node:net';

import { concurrently } from 'concurrently';

import { LOOPBACK_HOST, ROOT_DIRECTORY } from './settings';

export type Service = {
  name: string;
  command: string;
  cwd?: string;
  env?: Record<string, string>;
};

export function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

/** Exits when a port is in use. The keys are the variables that select another port. */
export async function requireFreePorts(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, LOOPBACK_HOST);
    await once(server, 'listening').catch(() =>
      exitWithMessage(`Port ${port} is in use. Stop what listens on it, or set ${variableName}.`),
    );
    await once(server.close(), 'close');
  }
}

/** Runs `services` until one of them exits or this process gets a signal, then stops them all. */
export async function runServices(services: Service[]): Promise<never> {
  const { result } = concurrently(services, {
    cwd: ROOT_DIRECTORY,
    prefix: 'name',
    prefixColors: ['auto'],
    padPrefix: true,
    killOthersOn: ['success', 'failure'],
    // The Celery worker takes several seconds to act on a second SIGTERM.
    killSignal: 'SIGKILL',
  });
  const exitCode = await result.then(
    () => 0,
    () => 1,
  );
  process.exit(exitCode);
}
