import type { Conversation, Message, Score } from '../../api/types';

export type ChatRow = { id: string } & (
  | { type: 'tutor'; message: Message }
  | { type: 'user'; text: string }
  | { type: 'score'; score: Score; isLatest: boolean }
  | { type: 'typing'; requestId: string }
);

type PendingState = {
  /** A reply that the server has not confirmed. */
  reply?: { requestId: string; text: string };
  /** The request whose tutor message is being written. */
  runningRequestId?: string;
};

function buildMessageRows(message: Message, messagesAfterCount: number): ChatRow[] {
  const { id, role, text, score } = message;
  if (role === 'tutor') return [{ id, type: 'tutor', message }];
  const userRow: ChatRow = { id, type: 'user', text };
  if (!score) return [userRow];
  return [userRow, { id: `${id}:score`, type: 'score', score, isLatest: messagesAfterCount === 1 }];
}

export function buildChatRows(
  { messages }: Conversation,
  { reply, runningRequestId }: PendingState = {},
): ChatRow[] {
  const rows = messages.flatMap((message, index) =>
    buildMessageRows(message, messages.length - index - 1),
  );
  if (reply) rows.push({ id: reply.requestId, type: 'user', text: reply.text });
  if (runningRequestId) rows.push({ id: 'typing', type: 'typing', requestId: runningRequestId });
  return rows;
}
