import { useEffect, useEffectEvent, useRef } from 'react';

import { useAccount } from '../../../api/account';
import { invalidateProfiles } from '../../../api/profiles';
import { useIsOnline } from '../../../stores/network';
import { useAccountId } from '../../../stores/session';
import { submitPurchase, useUnconfirmedPurchaseToken } from '../purchaseSubmission';

/** The plan decides which profiles are read-only. */
function useProfileRefetch(): void {
  const accountId = useAccountId();
  const plan = useAccount().data?.plan;
  const previousPlan = useRef(plan);
  useEffect(() => {
    if (previousPlan.current && previousPlan.current !== plan) void invalidateProfiles(accountId);
    previousPlan.current = plan;
  }, [accountId, plan]);
}

/** Send an unconfirmed purchase again at launch and on reconnecting. */
function usePurchaseRecovery(): void {
  const accountId = useAccountId();
  const isOnline = useIsOnline();
  const purchaseToken = useUnconfirmedPurchaseToken();
  const isTokenLoaded = purchaseToken !== undefined;
  const resubmitPurchase = useEffectEvent(() => {
    // After a failure the token is still stored, and Plans shows it with Retry.
    if (purchaseToken) submitPurchase(accountId, purchaseToken).catch(() => undefined);
  });
  useEffect(() => {
    if (isOnline && isTokenLoaded) resubmitPurchase();
  }, [isOnline, isTokenLoaded]);
}

/** Mount once under the signed-in navigator. */
export function usePlanSync(): void {
  useProfileRefetch();
  usePurchaseRecovery();
}
