import { randomUUID } from 'node:crypto';
import type { ServerResponse } from 'node:http';

import { HttpError } from './http';
import type { Mode, ModeRegistry } from './modes';
import { scheduleTokens, splitTokens } from './pacing';
import { buildTaskReply, type TaskRequest } from './tasks/buildTaskReply';

type ContentPart = { text?: string; image_url?: { url: string } };

export type ChatRequest = {
  model: string;
  messages?: { role: string; content: string | ContentPart[] }[];
  response_format?: { json_schema?: { name: string } };
  stream?: boolean;
};

export type TokenEvent = {
  taskName: string;
  userText: string;
  tokenIndex: number;
  tokenCount: number;
  /** This token alone. */
  text: string;
  /** Unix time in fractional milliseconds, comparable across processes on one machine. */
  sentAt: number;
};

export type StreamOptions = {
  firstTokenDelayMs: number;
  tokensPerSecond: number;
  onToken?: (event: TokenEvent) => void;
};

function parseTaskRequest({ messages, response_format, stream }: ChatRequest): TaskRequest {
  const content = messages?.findLast(({ role }) => role === 'user')?.content;
  const taskName = response_format?.json_schema?.name;
  if (!content || !taskName || !stream) {
    throw new HttpError(
      400,
      'a user message, response_format.json_schema.name and stream=true are required',
    );
  }
  const parts = typeof content === 'string' ? [{ text: content }] : content;
  const base64 = parts.find((part) => part.image_url)?.image_url?.url.split('base64,')[1];
  return {
    taskName,
    userText: parts.map(({ text }) => text ?? '').join(''),
    jpeg: base64 ? Buffer.from(base64, 'base64') : undefined,
  };
}

function buildReplyText(request: TaskRequest, mode: Mode): string {
  if (mode === 'refusing') return 'I can’t help with that request.';
  const json = JSON.stringify(buildTaskReply(request));
  return mode === 'malformed' ? json.slice(0, json.length / 2) : json;
}

export function streamChatCompletion(
  body: ChatRequest,
  response: ServerResponse,
  modes: ModeRegistry,
  options: StreamOptions,
): void {
  const receivedAt = performance.now();
  const request = parseTaskRequest(body);
  const { taskName, userText } = request;
  const { mode, delayMs } = modes.getBehavior(taskName, userText);
  if (mode === 'unavailable') throw new HttpError(503, 'mode=unavailable');

  const tokens = splitTokens(buildReplyText(request, mode));
  const envelope = {
    id: `chatcmpl-${randomUUID()}`,
    object: 'chat.completion.chunk',
    created: Math.floor(Date.now() / 1000),
    model: body.model,
  };
  const formatEvent = (delta: object, finishReason: 'stop' | null = null): string =>
    `data: ${JSON.stringify({ ...envelope, choices: [{ index: 0, delta, finish_reason: finishReason }] })}\n\n`;

  response.writeHead(200, { 'content-type': 'text/event-stream', 'cache-control': 'no-cache' });
  response.write(formatEvent({ role: 'assistant' }));
  const pacing = {
    firstTokenAt: receivedAt + options.firstTokenDelayMs + delayMs,
    tokensPerSecond: options.tokensPerSecond,
  };
  const cancelTokens = scheduleTokens(tokens, pacing, (text, tokenIndex) => {
    response.write(formatEvent(mode === 'refusing' ? { refusal: text } : { content: text }));
    const sentAt = performance.timeOrigin + performance.now();
    options.onToken?.({ taskName, userText, tokenIndex, tokenCount: tokens.length, text, sentAt });
    if (tokenIndex === tokens.length - 1)
      response.end(`${formatEvent({}, 'stop')}data: [DONE]\n\n`);
  });
  response.on('close', cancelTokens);
}
