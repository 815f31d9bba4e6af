import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { ErrorState, IconTile, Skeleton, StateView, Text } from '../../../components';
import { spacing } from '../../../theme';

const DATA_ICONS = [
  ['words', 'text-outline'],
  ['scenes', 'image-outline'],
  ['profile', 'person-outline'],
] as const;

/** Says what is sent, and to which provider. */
export function AiDisclosure() {
  const { t } = useTranslation('consent');
  const { data: account, error, refetch } = useAccount();
  if (!account) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={320} />
    );
  }
  return (
    <>
      <StateView
        isCompact
        illustration="sparkles"
        title={t('title')}
        message={t('introduction', { provider: account.aiProviderName })}
      />
      {DATA_ICONS.map(([category, icon]) => (
        <View key={category} style={styles.row}>
          <IconTile icon={icon} />
          <View style={styles.labels}>
            <Text weight="semibold">{t(`data.${category}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`data.${category}.detail`)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  labels: { flex: 1 },
});
