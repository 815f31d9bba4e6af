import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getCachedAccount } from '../../../api/account';
import { fetchTokenAccount, revokeRefreshToken } from '../../../api/auth';
import { getInterfaceLanguage } from '../../../i18n';
import { usePorts } from '../../../ports';
import { useAccountId } from '../../../stores/session';

type Outcome = 'sameAccount' | 'otherAccount' | 'cancelled';

/** Run the emailed sign-in as proof of owning the account. The current session is not replaced. */
export function useAccountHolderCheck(): UseMutationResult<Outcome, Error, void> {
  const { browserSignIn } = usePorts();
  const accountId = useAccountId();
  return useMutation({
    mutationFn: async () => {
      const tokens = await browserSignIn.requestTokens({
        language: getInterfaceLanguage(),
        loginHint: getCachedAccount()?.email,
      });
      if (!tokens) return 'cancelled';
      const account = await fetchTokenAccount(tokens);
      // The token is stored nowhere, so a failed revocation leaves nothing that can be used.
      revokeRefreshToken(tokens.refreshToken).catch(() => undefined);
      return account.id === accountId ? 'sameAccount' : 'otherAccount';
    },
  });
}
