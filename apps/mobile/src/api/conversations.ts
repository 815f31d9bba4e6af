import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

import type { ProfileScope } from '../storage/keys';
import { useProfileScope } from '../stores/activeProfile';
import { sendAiRequest } from './aiRequest';
import { apiClient } from './client';
import { queryClient, queryPersister, setPersistedQueryData } from './queryClient';
import { invalidateScenes, updateCachedScene } from './scenes';
import type { Conversation, TutorTurn } from './types';

export type ConversationRef = Pick<Conversation, 'id' | 'sceneId'>;

// The scene's id is in the key so that deleting the scene erases its conversations.
function getConversationKey(scope: ProfileScope, { id, sceneId }: ConversationRef): QueryKey {
  return [scope.accountId, scope.profileId, sceneId, 'conversations', id];
}

async function fetchConversation(conversationId: string): Promise<Conversation> {
  const response = await apiClient.get<Conversation>(`/conversations/${conversationId}`);
  return response.data;
}

function cacheConversation(scope: ProfileScope, conversation: Conversation): Promise<void> {
  return setPersistedQueryData(getConversationKey(scope, conversation), () => conversation);
}

export function useConversation(ref: ConversationRef): UseQueryResult<Conversation> {
  return useQuery({
    queryKey: getConversationKey(useProfileScope(), ref),
    queryFn: () => fetchConversation(ref.id),
    persister: queryPersister.persisterFn,
  });
}

/** Store a conversation for offline reading, unless the cache already has `turnCount` turns. */
export async function downloadConversation(
  scope: ProfileScope,
  ref: ConversationRef,
  turnCount: number,
): Promise<void> {
  const queryKey = getConversationKey(scope, ref);
  if (queryClient.getQueryData<Conversation>(queryKey)?.turnCount === turnCount) return;
  const conversation = await fetchConversation(ref.id);
  await setPersistedQueryData<Conversation>(queryKey, (cached) =>
    cached && cached.turnCount > conversation.turnCount ? cached : conversation,
  );
}

/** Refetch a conversation and its scene, which another phone or a lost response may have changed. */
export function invalidateConversation(scope: ProfileScope, ref: ConversationRef): void {
  void queryClient.invalidateQueries({ queryKey: getConversationKey(scope, ref) });
  void invalidateScenes(scope);
}

/** Close the scene's conversation and open another, which takes `ref.id` as its id. */
export async function createConversation(scope: ProfileScope, ref: ConversationRef): Promise<void> {
  const { data: conversation } = await sendAiRequest(() =>
    apiClient.post<Conversation>(`/scenes/${ref.sceneId}/conversations`, { requestId: ref.id }),
  );
  await cacheConversation(scope, conversation);
  await invalidateScenes(scope);
}

/** Send a reply, which takes `requestId` as its id, and add the turn to the cache. */
export async function sendMessage(
  scope: ProfileScope,
  ref: ConversationRef,
  request: { requestId: string; text: string },
): Promise<void> {
  const response = await sendAiRequest(() =>
    apiClient.post<TutorTurn>(`/conversations/${ref.id}/messages`, request),
  );
  const { userMessage, tutorMessage, turnCount, usedObjectIds } = response.data;
  const queryKey = getConversationKey(scope, ref);
  const cached = queryClient.getQueryData<Conversation>(queryKey);
  if (cached?.turnCount !== turnCount - 1) {
    // The cache lacks a turn from another phone, or already has this one.
    await downloadConversation(scope, ref, turnCount);
  } else {
    const messages = [...cached.messages, userMessage, tutorMessage];
    await cacheConversation(scope, { ...cached, turnCount, usedObjectIds, messages });
  }
  await updateCachedScene(scope, ref.sceneId, (scene) => ({
    ...scene,
    lastMessageText: tutorMessage.text,
    updatedAt: tutorMessage.createdAt,
    conversations: scene.conversations.map((summary) =>
      summary.id === ref.id ? { ...summary, turnCount } : summary,
    ),
  }));
}
