import { storeAccount } from './account';
import { apiClient } from './client';
import type { Account } from './types';

/** Have the server verify a store purchase and grant Pro. Repeating a token is safe. */
export async function createPurchase(purchaseToken: string): Promise<void> {
  const response = await apiClient.post<Account>('/purchases', { purchaseToken });
  await storeAccount(response.data);
}
