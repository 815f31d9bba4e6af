import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const LOOPBACK_HOST = '127.0.0.1';

export type StackSettings = {
  apiPort: number;
  previewPort: number;
  providerPort: number;
  databaseUrl: string;
  /** Holds sent emails, generated images and the job queue. */
  stateDirectory: string;
};

const { env } = process;

export const DEV_SETTINGS: StackSettings = {
  apiPort: Number(env.API_PORT ?? 8000),
  previewPort: Number(env.PREVIEW_PORT ?? 8081),
  providerPort: Number(env.AI_PROVIDER_PORT ?? 8001),
  databaseUrl: env.DATABASE_URL ?? 'postgres://localhost:5432/wordglass',
  stateDirectory: path.resolve(ROOT_DIRECTORY, env.DEV_STATE_DIRECTORY ?? '.dev'),
};

/** The Playwright suite shares nothing with `npm run dev`, so both can run at once. */
export const E2E_SETTINGS: StackSettings = {
  apiPort: Number(env.E2E_API_PORT ?? 8100),
  previewPort: Number(env.E2E_PREVIEW_PORT ?? 8181),
  providerPort: Number(env.E2E_AI_PROVIDER_PORT ?? 8101),
  databaseUrl: DEV_SETTINGS.databaseUrl.replace(/(\?|$)/, '_e2e$1'),
  stateDirectory: path.join(DEV_SETTINGS.stateDirectory, 'e2e'),
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
