import { useMutation, useQuery } from '@tanstack/react-query';

import { hasErrorCode } from '../../../api/ApiError';
import { requireConnection } from '../../../api/connection';
import type { Account } from '../../../api/types';
import { usePorts, type Offer, type PurchaseResult, type RestoreResult } from '../../../ports';
import { runWithParentPin } from '../../../stores/parentPin';
import { submitPurchase, useUnconfirmedPurchaseToken } from '../purchaseSubmission';

type Operation = 'upgrade' | 'restore' | 'resubmit';
type Outcome = PurchaseResult['status'] | RestoreResult['status'] | 'invalid';

export type PurchaseStatus = Outcome | 'unconfirmed' | 'restorable';

type Purchase = {
  /** Undefined while the store is asked; null when it sells nothing. */
  offer: Offer | null | undefined;
  status: PurchaseStatus | undefined;
  error: Error | null;
  pendingOperation: Operation | null;
  startOperation: (operation: Operation) => void;
  /** Set when the store could not be asked for its offer. */
  retryOffer: (() => void) | null;
};

async function submitResult(
  accountId: string,
  result: PurchaseResult | RestoreResult,
): Promise<Outcome> {
  if (result.status !== 'completed') return result.status;
  try {
    await submitPurchase(accountId, result.purchaseToken);
    return 'completed';
  } catch (error) {
    if (hasErrorCode(error, 'purchase_invalid')) return 'invalid';
    throw error;
  }
}

export function usePurchase(account: Account): Purchase {
  const { billing } = usePorts();
  const unconfirmedToken = useUnconfirmedPurchaseToken();
  const store = useQuery({
    queryKey: [account.id, 'billing'],
    queryFn: async () => ({ offer: await billing.getOffer(), plan: await billing.getPlan() }),
    staleTime: 0,
  });
  const mutation = useMutation({
    mutationFn: async (operation: Operation) => {
      requireConnection();
      if (operation === 'resubmit' && unconfirmedToken) {
        return submitResult(account.id, { status: 'completed', purchaseToken: unconfirmedToken });
      }
      const result = await (operation === 'upgrade' ? billing.purchase('pro') : billing.restore());
      return submitResult(account.id, result);
    },
  });

  function getStatus(): PurchaseStatus | undefined {
    if (mutation.isPending) return undefined;
    if (unconfirmedToken) return 'unconfirmed';
    if (account.plan === 'pro') return mutation.data === 'pending' ? 'completed' : mutation.data;
    return mutation.data ?? (store.data?.plan === 'pro' ? 'restorable' : undefined);
  }

  return {
    offer: store.data?.offer,
    status: getStatus(),
    // An unconfirmed purchase has its own message, and may since have been confirmed.
    error:
      unconfirmedToken || (account.plan === 'pro' && mutation.variables !== 'restore')
        ? null
        : mutation.error,
    pendingOperation: mutation.isPending ? mutation.variables : null,
    startOperation: (operation) =>
      void runWithParentPin('purchase', () => mutation.mutate(operation)),
    retryOffer: store.isLoadingError ? () => void store.refetch() : null,
  };
}
