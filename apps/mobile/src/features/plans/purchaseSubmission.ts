import { hasErrorCode } from '../../api/ApiError';
import { createPurchase } from '../../api/purchases';
import { defineStoredValue, updateStoredValue, useStoredValue } from '../../storage/storedValue';
import { useAccountId } from '../../stores/session';

const getStoredToken = defineStoredValue<string | null>('unconfirmedPurchaseToken', null);

async function storeToken(accountId: string, purchaseToken: string | null): Promise<void> {
  // Full storage must not stop a paid purchase from being sent; Restore still finds it.
  await updateStoredValue(getStoredToken({ accountId }), () => purchaseToken).catch(
    () => undefined,
  );
}

/** Send a purchase to the server. Its token stays stored until the server accepts or rejects it. */
export async function submitPurchase(accountId: string, purchaseToken: string): Promise<void> {
  await storeToken(accountId, purchaseToken);
  try {
    await createPurchase(purchaseToken);
  } catch (error) {
    if (hasErrorCode(error, 'purchase_invalid')) await storeToken(accountId, null);
    throw error;
  }
  await storeToken(accountId, null);
}

/** Return the token of a purchase that the store completed and the server has not answered. */
export function useUnconfirmedPurchaseToken(): string | null | undefined {
  return useStoredValue(getStoredToken({ accountId: useAccountId() }));
}
