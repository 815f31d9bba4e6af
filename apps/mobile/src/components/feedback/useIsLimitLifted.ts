import { useState } from 'react';

import { useCachedAccount } from '../../api/account';
import { hasErrorCode } from '../../api/ApiError';

/** Return true once an upgrade or the daily reset has lifted the limit that caused `error`. */
export function useIsLimitLifted(error: unknown): boolean {
  const account = useCachedAccount();
  const [refusal, setRefusal] = useState({ error, plan: account?.plan });
  if (refusal.error !== error || (account && !refusal.plan)) {
    setRefusal({ error, plan: account?.plan });
  }

  if (!account || !hasErrorCode(error, 'quota_exceeded', 'profile_read_only')) return false;
  const isUpgraded = refusal.plan === 'free' && account.plan === 'pro';
  const isReset = !!error.resetsAt && Date.parse(account.resetsAt) > Date.parse(error.resetsAt);
  return isUpgraded || isReset;
}
