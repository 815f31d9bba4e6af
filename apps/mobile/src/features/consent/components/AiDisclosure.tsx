import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAccount } from '../../../api/account';
import { ErrorState, IconTile, Illustration, Skeleton, Text } from '../../../components';
import { spacing } from '../../../theme';

const DATA_ICONS = [
  ['words', 'text-outline'],
  ['scenes', 'image-outline'],
  ['profile', 'person-outline'],
] as const;

/** Below this, the illustration would push the buttons out of view. */
const SHORT_WINDOW_HEIGHT = 740;

/** Says what is sent, and to which provider. */
export function AiDisclosure() {
  const { t } = useTranslation('consent');
  const { data: account, error, refetch } = useAccount();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  if (!account) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <Skeleton height={320} />
    );
  }
  return (
    <>
      <View style={styles.introduction}>
        {!isShortWindow && <Illustration name="sparkles" size={104} />}
        <Text role="heading" variant="heading" align="center">
          {t('title')}
        </Text>
        <Text color="textSecondary" align="center" style={styles.recipient}>
          {t('introduction', { provider: account.aiProviderName })}
        </Text>
      </View>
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
  introduction: { alignItems: 'center', gap: spacing.sm, marginVertical: spacing.xs },
  recipient: { maxWidth: 280 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 2 },
  labels: { flex: 1 },
});
