import { onlineManager } from '@tanstack/react-query';

import { ApiError } from './ApiError';

/** Throw `offline` without a connection. For work that must not start unless it can be sent. */
export function requireConnection(): void {
  if (!onlineManager.isOnline()) throw new ApiError('offline');
}
