import { useMutation } from '@tanstack/react-query';

import { useSyncNow } from '../../../stores/savedWords';

export function useSyncRetry(): { retrySync: () => void; isRetrying: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: useSyncNow() });
  return { retrySync: () => mutate(), isRetrying: isPending };
}
