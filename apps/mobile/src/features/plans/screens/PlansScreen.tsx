import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '../../../api/account';
import {
  ErrorBanner,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  Spinner,
} from '../../../components';
import { Subscription } from '../components/Subscription';
import { UsageCard } from '../components/UsageCard';

export function PlansScreen() {
  const { t } = useTranslation('plans');
  const { data: account, error, refetch } = useAccount();
  // Another phone may have spent quota or changed the plan within the query's stale time.
  useEffect(() => void refetch(), [refetch]);

  function renderContent() {
    if (account) {
      return (
        <>
          <ErrorBanner error={error} message={t('outdatedUsage')} onRetry={refetch} />
          <UsageCard account={account} />
          <Subscription account={account} />
        </>
      );
    }
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <>
        <Skeleton height={272} />
        <Skeleton height={220} />
        <Spinner />
      </>
    );
  }

  return <Screen header={<ScreenHeader title={t('title')} />}>{renderContent()}</Screen>;
}
