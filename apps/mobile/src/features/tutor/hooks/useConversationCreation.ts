import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createConversation } from '../../../api/conversations';
import { useProfileScope } from '../../../stores/activeProfile';

export type ConversationCreation = {
  runningRequestId: string | undefined;
  error: unknown;
  startCreation: () => void;
  clearError: () => void;
};

export function useConversationCreation(sceneId: string): ConversationCreation {
  const scope = useProfileScope();
  const { mutate, reset, variables, isPending, error } = useMutation({
    mutationFn: (requestId: string) => createConversation(scope, { id: requestId, sceneId }),
  });
  return {
    runningRequestId: isPending ? variables : undefined,
    error,
    // A retry reuses the request id, so a call whose response was lost is charged once.
    startCreation: () => mutate(variables ?? randomUUID()),
    clearError: reset,
  };
}
