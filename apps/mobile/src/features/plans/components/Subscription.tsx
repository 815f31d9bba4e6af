import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Account } from '../../../api/types';
import { Button, ErrorBanner, LegalLinks, Spinner, Text } from '../../../components';
import { formatDate } from '../../../i18n';
import { usePurchase } from '../hooks/usePurchase';
import { ProCard } from './ProCard';
import { PurchaseBanner } from './PurchaseBanner';

/** The Pro offer or the running subscription, with Restore and the terms. */
export function Subscription({ account }: { account: Account }) {
  const { t } = useTranslation(['plans', 'common']);
  const { offer, status, error, pendingOperation, startOperation, retryOffer } =
    usePurchase(account);
  const isOffered = account.plan === 'free' && offer;

  const renderNote = (note: string) => (
    <Text weight="semibold" color="onGradient">
      {note}
    </Text>
  );
  const renderButton = (label: string, operation: 'upgrade' | 'resubmit') => (
    <Button
      label={label}
      variant="onGradient"
      isLoading={pendingOperation === operation}
      isDisabled={pendingOperation === 'restore'}
      onPress={() => startOperation(operation)}
    />
  );

  function renderAction() {
    // A purchase that is paid for or under way replaces Upgrade, so that nobody pays twice.
    if (status === 'unconfirmed' || pendingOperation === 'resubmit')
      return renderButton(t('activate'), 'resubmit');
    if (account.plan === 'pro') {
      const { planExpiresAt } = account;
      return renderNote(
        planExpiresAt ? t('activeUntil', { date: formatDate(planExpiresAt) }) : t('active'),
      );
    }
    if (status === 'pending') return null;
    if (retryOffer)
      return <Button label={t('retryOffer')} variant="onGradient" onPress={retryOffer} />;
    if (offer === undefined) return <Spinner size="large" color="onGradient" />;
    if (offer === null) return renderNote(t('notForSale'));
    return renderButton(t(`upgrade.${offer.period}`, { price: offer.price }), 'upgrade');
  }

  return (
    <>
      <ProCard account={account}>
        {status && <PurchaseBanner status={status} />}
        <ErrorBanner error={error} />
        {renderAction()}
      </ProCard>
      <View>
        <Button
          label={t('restore')}
          variant="text"
          isLoading={pendingOperation === 'restore'}
          isDisabled={pendingOperation !== null && pendingOperation !== 'restore'}
          onPress={() => startOperation('restore')}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('dailyLimits')} {isOffered && t(`renewal.${offer.period}`, { price: offer.price })}
          {account.plan === 'pro' && offer && t('manage')}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}
