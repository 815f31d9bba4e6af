import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCurrentUsage } from '../../../api/account';
import { useProfiles } from '../../../api/profiles';
import type { Account } from '../../../api/types';
import { Card, Divider, ProgressBar, Text } from '../../../components';
import { formatResetTime } from '../../../i18n';
import { spacing } from '../../../theme';
import { QUOTAS } from '../quotas';

function UsageBar({ label, used, limit }: { label: string; used: number; limit: number }) {
  const { t } = useTranslation('plans');
  return (
    <View style={styles.usage}>
      <View style={styles.row}>
        <Text variant="secondary" weight="medium">
          {label}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('usage', { used, limit })}
        </Text>
      </View>
      <ProgressBar
        label={label}
        value={used}
        max={limit}
        color={used >= limit ? 'barLow' : undefined}
      />
    </View>
  );
}

export function UsageCard({ account }: { account: Account }) {
  const { t } = useTranslation(['plans', 'common']);
  const { data: profiles } = useProfiles();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="section">
          {t(`current.${account.plan}`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {t('resets', { time: formatResetTime(account.resetsAt) })}
        </Text>
      </View>
      {QUOTAS.map((quota) => (
        <UsageBar
          key={quota}
          label={t(`common:quotas.${quota}`)}
          used={getCurrentUsage(account, quota)}
          limit={account.limits[quota]}
        />
      ))}
      {account.plan === 'pro' && profiles && (
        <>
          <Divider style={styles.divider} />
          <UsageBar label={t('profiles')} used={profiles.length} limit={account.profileLimit} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  usage: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  divider: { marginTop: spacing.xs },
});
