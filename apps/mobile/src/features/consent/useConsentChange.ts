import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateAccount, updateAccount } from '../../api/account';
import { useAccountId } from '../../stores/session';

/** The mutation takes the provider name that the sheet showed, or null to withdraw consent. */
export function useConsentChange(): UseMutationResult<void, Error, string | null> {
  const accountId = useAccountId();
  return useMutation({
    mutationFn: (aiConsentProvider) => updateAccount({ aiConsentProvider }),
    // The server refuses an outdated provider name; the refetch shows the current one.
    onError: () => void invalidateAccount(accountId),
  });
}
