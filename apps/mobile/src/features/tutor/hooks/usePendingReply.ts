import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';
import { create } from 'zustand';

import { invalidateConversation, sendMessage } from '../../../api/conversations';
import type { Conversation } from '../../../api/types';
import { showErrorSnackbar } from '../../../components';
import type { ProfileScope } from '../../../storage/keys';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../../storage/storedValue';
import { useProfileScope } from '../../../stores/activeProfile';

type Reply = { requestId: string; conversationId: string; text: string };
type Attempt = { reply: Reply; isSending: boolean; error?: unknown };

export type PendingReply = Partial<Attempt> & {
  sendReply: (text: string) => void;
  retryReply: () => void;
  discardReply: () => void;
};

/** The last attempt of each scene. It is outside the screen so that sending outlives the screen. */
export const useAttempts = create<Record<string, Attempt | undefined>>(() => ({}));

/** The unconfirmed reply, which a restart offers to send again under the same request id. */
function getStoredReply(scope: ProfileScope, sceneId: string) {
  return defineStoredValue<Reply | null>(`${sceneId}:pendingReply`, null)(scope);
}

function storeReply(scope: ProfileScope, sceneId: string, reply: Reply | null): Promise<void> {
  return updateStoredValue(getStoredReply(scope, sceneId), () => reply).catch(showErrorSnackbar);
}

async function clearReply(scope: ProfileScope, sceneId: string): Promise<void> {
  await storeReply(scope, sceneId, null);
  useAttempts.setState({ [sceneId]: undefined });
}

async function sendPendingReply(scope: ProfileScope, sceneId: string, reply: Reply): Promise<void> {
  if (useAttempts.getState()[sceneId]?.isSending) return;
  useAttempts.setState({ [sceneId]: { reply, isSending: true } });
  await storeReply(scope, sceneId, reply);
  const { conversationId, ...request } = reply;
  const ref = { id: conversationId, sceneId };
  try {
    await sendMessage(scope, ref, request);
    await clearReply(scope, sceneId);
  } catch (error) {
    useAttempts.setState({ [sceneId]: { reply, isSending: false, error } });
    invalidateConversation(scope, ref);
  }
}

export function usePendingReply({ id, sceneId, messages }: Conversation): PendingReply {
  const scope = useProfileScope();
  const storedReply = useStoredValue(getStoredReply(scope, sceneId));
  const attempt = useAttempts((attempts) => attempts[sceneId]);
  const reply = attempt?.reply ?? storedReply ?? undefined;
  const isDelivered = messages.some((message) => message.id === reply?.requestId);
  const isResponseLost = isDelivered && !attempt?.isSending;

  useEffect(() => {
    if (isResponseLost) void clearReply(scope, sceneId);
  }, [isResponseLost, scope, sceneId]);

  return {
    ...(!isDelivered && { ...attempt, reply }),
    sendReply: (text) =>
      void sendPendingReply(scope, sceneId, { requestId: randomUUID(), conversationId: id, text }),
    retryReply: () => reply && void sendPendingReply(scope, sceneId, reply),
    discardReply: () => void clearReply(scope, sceneId),
  };
}
