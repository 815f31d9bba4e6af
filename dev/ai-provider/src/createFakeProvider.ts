import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';

import { streamChatCompletion, type ChatRequest, type StreamOptions } from './chatCompletions';
import { HttpError, sendJson } from './http';
import { generateImage, type ImageRequest } from './imageGenerations';
import { createModeRegistry, parseModeRule } from './modes';

export type { TokenEvent } from './chatCompletions';

export type FakeProviderOptions = Partial<StreamOptions>;

/** Slow enough that streaming is visible, fast enough that a scene takes under two seconds. */
const DEFAULT_OPTIONS: StreamOptions = { firstTokenDelayMs: 250, tokensPerSecond: 400 };
const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function allowLoopbackOrigin({ headers }: IncomingMessage, response: ServerResponse): void {
  if (!headers.origin || !LOOPBACK_ORIGIN_PATTERN.test(headers.origin)) return;
  response.setHeader('access-control-allow-origin', headers.origin);
  response.setHeader('access-control-allow-methods', 'GET, PUT');
  response.setHeader('access-control-allow-headers', 'content-type');
}

function sendError(response: ServerResponse, error: unknown): void {
  if (error instanceof HttpError) {
    sendJson(response, error.status, { error: { message: error.message, code: error.code } });
  } else if (error instanceof SyntaxError) {
    sendJson(response, 400, {
      error: { message: 'the body or its user text is not JSON', code: null },
    });
  } else {
    console.error(error);
    sendJson(response, 500, { error: { message: String(error), code: null } });
  }
}

/** Create an OpenAI-compatible server with canned replies. The caller makes it listen. */
export function createFakeProvider(options: FakeProviderOptions = {}): Server {
  const streamOptions = { ...DEFAULT_OPTIONS, ...options };
  const modes = createModeRegistry();

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const route = `${request.method} ${request.url}`;
    switch (route) {
      case 'POST /v1/chat/completions':
        return streamChatCompletion(
          (await json(request)) as ChatRequest,
          response,
          modes,
          streamOptions,
        );
      case 'POST /v1/images/generations':
        return sendJson(
          response,
          200,
          await generateImage((await json(request)) as ImageRequest, modes),
        );
      case 'PUT /control/mode': {
        const rule = parseModeRule(await json(request));
        modes.setRule(rule);
        return sendJson(response, 200, rule);
      }
      case 'GET /control/mode':
        return sendJson(response, 200, { mode: modes.getBehavior('', '').mode });
      case 'OPTIONS /control/mode':
      case 'GET /health':
        return sendJson(response, 200, { status: 'ok' });
      default:
        throw new HttpError(404, `no route for ${route}`);
    }
  }

  return createServer((request, response) => {
    allowLoopbackOrigin(request, response);
    handleRequest(request, response).catch((error: unknown) => sendError(response, error));
  });
}
