import { useMutation } from '@tanstack/react-query';

import { useAccount } from '../../../../apps/mobile/src/api/account';
import { apiClient } from '../../../../apps/mobile/src/api/client';
import { queryClient } from '../../../../apps/mobile/src/api/queryClient';
import type { Account, QuotaCounts } from '../../../../apps/mobile/src/api/types';
import { useAccountId } from '../../../../apps/mobile/src/stores/session';
import type { DevAccountChanges } from '../testData/TestAccountApi';
import { OptionGroup } from './OptionGroup';

const USAGE_LABELS = { unused: 'Unused', oneLeft: 'One left', spent: 'Spent' };
type UsageLevel = keyof typeof USAGE_LABELS;

function buildUsage({ limits }: Account, level: UsageLevel): QuotaCounts {
  const counts = Object.entries(limits).map(([quota, limit]) => [
    quota,
    { unused: 0, oneLeft: limit - 1, spent: limit }[level],
  ]);
  return Object.fromEntries(counts) as QuotaCounts;
}

function findUsageLevel(account: Account): UsageLevel | undefined {
  return (Object.keys(USAGE_LABELS) as UsageLevel[]).find(
    (level) => JSON.stringify(buildUsage(account, level)) === JSON.stringify(account.usage),
  );
}

export function AccountControls() {
  const accountId = useAccountId();
  const { data: account } = useAccount();
  const { mutate: changeAccount, error } = useMutation({
    mutationFn: (changes: DevAccountChanges) => apiClient.patch('/dev/account', changes),
    // The plan also decides which profiles are read-only.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [accountId] }),
  });
  if (!account) return null;

  return (
    <section>
      <OptionGroup
        label="Plan"
        options={{ free: 'Free', pro: 'Pro' }}
        value={account.plan}
        onChange={(plan) => changeAccount({ plan })}
      />
      <OptionGroup
        label="Today’s quotas"
        options={USAGE_LABELS}
        value={findUsageLevel(account)}
        onChange={(level) => changeAccount({ usage: buildUsage(account, level) })}
      />
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
