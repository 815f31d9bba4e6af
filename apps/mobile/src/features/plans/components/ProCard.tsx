import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '../../../api/types';
import { HeroCard, Icon, Illustration, Text } from '../../../components';
import { spacing } from '../../../theme';
import { QUOTAS } from '../quotas';

/** What Pro includes, above `children`. */
export function ProCard({ account, children }: { account: Account; children: ReactNode }) {
  const { t } = useTranslation('plans');
  const benefits = [
    ...QUOTAS.map((quota) => t(`benefits.${quota}`, { limit: account.proLimits[quota] })),
    t('benefits.profiles', { limit: account.proProfileLimit }),
  ];
  return (
    <HeroCard style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="heading" color="onGradient" style={styles.title}>
          {t('proName')}
        </Text>
        <Illustration name="gem" size={36} hasCircle={false} />
      </View>
      <View style={styles.benefits}>
        {benefits.map((benefit) => (
          <View key={benefit} style={[styles.row, styles.benefit]}>
            <Icon name="checkmark" size={16} color="onGradient" />
            <Text variant="secondary" color="onGradient" style={styles.benefitLabel}>
              {benefit}
            </Text>
          </View>
        ))}
      </View>
      {children}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flex: 1 },
  benefits: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 6, marginBottom: spacing.xs },
  benefit: { flexGrow: 1, flexBasis: 150, paddingRight: spacing.xs },
  benefitLabel: { flexShrink: 1 },
});
