import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api/ApiError';
import {
  AppMark,
  Button,
  ErrorBanner,
  LegalLinks,
  Text,
  useBottomInset,
  useTopInset,
} from '../../../components';
import { getInterfaceLanguage } from '../../../i18n';
import { usePorts } from '../../../ports';
import { startSession } from '../../../stores/sessionLifecycle';
import { spacing, useAppTheme } from '../../../theme';
import { WordCollage } from '../components/WordCollage';

export function SignInScreen() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useAppTheme();
  const { browserSignIn, secureStorage } = usePorts();
  const insets = { paddingTop: useTopInset(), paddingBottom: useBottomInset() - spacing.sm };
  const signIn = useMutation({
    mutationFn: async () => {
      const tokens = await browserSignIn.requestTokens({ language: getInterfaceLanguage() });
      if (tokens) await startSession(secureStorage, tokens);
    },
  });

  return (
    <LinearGradient
      colors={[colors.backgroundTint, colors.background]}
      locations={[0, 0.6]}
      style={styles.fill}
    >
      <ScrollView contentContainerStyle={[styles.content, insets]}>
        <WordCollage />
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <AppMark />
            <Text role="heading" variant="headword">
              {t('common:appName')}
            </Text>
          </View>
          <Text color="textSecondary" align="center">
            {t('purpose')}
          </Text>
        </View>
        <ErrorBanner
          error={signIn.error}
          message={hasErrorCode(signIn.error, 'invalid_grant') ? t('expired') : undefined}
        />
        <View style={styles.actions}>
          <Button
            label={t('signIn')}
            isLoading={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
          <LegalLinks note={t('noAds')} />
        </View>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  introduction: { flexGrow: 1, gap: spacing.sm, marginTop: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  actions: { gap: spacing.xs },
});
