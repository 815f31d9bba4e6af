import { createFakeProvider } from './createFakeProvider';

const HOST = '127.0.0.1';
const port = Number(process.env.AI_PROVIDER_PORT ?? 8001);

createFakeProvider().listen(port, HOST, () => {
  console.log(`Fake AI provider: http://${HOST}:${port}/v1`);
});
