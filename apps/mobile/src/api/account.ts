import {
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getSession, useAccountId, useSessionStore } from '../stores/session';
import { apiClient } from './client';
import { queryClient, queryPersister, setPersistedQueryData } from './queryClient';
import type { components } from './schema';
import type { Account, Quota } from './types';

type AccountChanges = components['schemas']['PatchedAccountUpdateRequest'];

export function getAccountKey(accountId: string): QueryKey {
  return [accountId, 'account'];
}

async function fetchAccount(): Promise<Account> {
  const response = await apiClient.get<Account>('/account');
  return response.data;
}

function getAccountQueryOptions(accountId: string): UseQueryOptions<Account> {
  return {
    queryKey: getAccountKey(accountId),
    queryFn: fetchAccount,
    persister: queryPersister.persisterFn,
  };
}

export function useAccount(): UseQueryResult<Account> {
  return useQuery(getAccountQueryOptions(useAccountId()));
}

/** Observe the account without fetching it. Return undefined when signed out. */
export function useCachedAccount(): Account | undefined {
  const accountId = useSessionStore(({ session }) => session?.accountId ?? '');
  return useQuery({ ...getAccountQueryOptions(accountId), enabled: false }).data;
}

/** Return today's count of `quota`. A cached `account` can be from before the last reset. */
export function getCurrentUsage(account: Account, quota: Quota): number {
  return Date.parse(account.resetsAt) <= Date.now() ? 0 : account.usage[quota];
}

/** Return how many calls of `quota` are left today, or undefined while the account loads. */
export function useRemainingQuota(quota: Quota): number | undefined {
  const { data: account } = useAccount();
  if (!account) return undefined;
  return Math.max(0, account.limits[quota] - getCurrentUsage(account, quota));
}

export function getCachedAccount(): Account | undefined {
  return queryClient.getQueryData(getAccountKey(getSession().accountId));
}

export function storeAccount(account: Account): Promise<void> {
  return setPersistedQueryData(getAccountKey(account.id), () => account);
}

export function invalidateAccount(accountId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getAccountKey(accountId) });
}

export async function updateAccount(changes: AccountChanges): Promise<void> {
  const response = await apiClient.patch<Account>('/account', changes);
  await storeAccount(response.data);
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/account');
}
