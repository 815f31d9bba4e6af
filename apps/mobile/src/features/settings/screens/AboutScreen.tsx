import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppMark,
  ListGroup,
  ListRow,
  Screen,
  ScreenHeader,
  Text,
  useOpenHostedPage,
} from '../../../components';
import { spacing } from '../../../theme';

const CREDITS = [
  ['illustrations', 'Fluent Emoji'],
  ['typeface', 'Inter'],
  ['icons', 'Ionicons'],
  ['textRecognition', 'ML Kit'],
] as const;

export function AboutScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const openHostedPage = useOpenHostedPage();
  const version = Constants.expoConfig?.version;
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <View style={styles.brand}>
        <AppMark size={72} />
        <Text variant="heading" style={styles.appName}>
          {t('common:appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('about.promise')}
        </Text>
      </View>
      <ListGroup>
        <ListRow
          hasChevron
          role="link"
          icon="shield-checkmark-outline"
          title={t('about.privacy')}
          onPress={() => openHostedPage('privacy')}
        />
        <ListRow
          hasChevron
          role="link"
          icon="document-text-outline"
          title={t('about.terms')}
          onPress={() => openHostedPage('terms')}
        />
      </ListGroup>
      <ListGroup title={t('about.creditsTitle')}>
        {CREDITS.map(([category, name]) => (
          <ListRow key={category} title={name} subtitle={t(`about.credits.${category}`)} />
        ))}
      </ListGroup>
      {version && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('about.version', { version })}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  appName: { marginTop: spacing.sm },
});
