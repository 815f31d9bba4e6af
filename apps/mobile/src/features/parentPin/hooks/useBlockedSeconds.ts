import { useSyncExternalStore } from 'react';

import { getBlockedSeconds, useParentPinStore } from '../../../stores/parentPin';

const TICK_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Return the seconds until the PIN can be entered again, or 0. */
export function useBlockedSeconds(): number {
  const blockedAt = useParentPinStore((state) => state.blockedAt);
  return useSyncExternalStore(subscribeToClock, () => getBlockedSeconds(blockedAt, Date.now()));
}
