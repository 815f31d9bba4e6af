import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const SLOW_THRESHOLD_MS = 5_000;

/** True after five seconds of `isWaiting`. Time spent under the consent sheet does not count. */
export function useIsSlow(isWaiting: boolean): boolean {
  const isTiming = useIsFocused() && isWaiting;
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    if (!isTiming) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isTiming]);
  return isSlow;
}
