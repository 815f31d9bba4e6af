import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasErrorCode } from '../../../api/ApiError';
import {
  Button,
  ButtonRow,
  ErrorBanner,
  LanguageChip,
  ProfileButton,
  RemainingQuota,
  Screen,
  ScreenTitle,
  Text,
  useErrorMessage,
} from '../../../components';
import type { Photo } from '../../../ports';
import { useWordLanguage } from '../../../stores/wordLanguage';
import { radius, spacing } from '../../../theme';
import { useSceneAnalysis } from '../hooks/useSceneAnalysis';
import { AnalysisProgress, SweepLine } from './AnalysisProgress';
import { PhotoBackdrop } from './PhotoBackdrop';

type Props = { photo: Photo; onClose: () => void };

/** The photo before, during and after a failed analysis. */
export function PhotoPreview({ photo, onClose }: Props) {
  const { t } = useTranslation(['scenes', 'common']);
  const [language, setLanguage] = useWordLanguage();
  const { startAnalysis, isPending, error } = useSceneAnalysis(photo, onClose);
  const { nextStep } = useErrorMessage(error);
  const isUnusable = hasErrorCode(error, 'content_refused', 'invalid_input', 'request_too_large');
  const canAnalyse = !error || nextStep !== null;
  const analyseLabel =
    error && nextStep === 'retry' ? t('common:actions.retry') : t('preview.analyse');
  const frameWidth = useWindowDimensions().width - 2 * spacing.gutter;

  return (
    <Screen header={<ScreenTitle title={t('common:tabs.scene')} trailing={<ProfileButton />} />}>
      <View style={[styles.frame, { maxHeight: (frameWidth * photo.height) / photo.width }]}>
        <PhotoBackdrop uri={photo.uri} />
        <Image
          source={{ uri: photo.uri }}
          accessible
          accessibilityLabel={t('preview.photo')}
          cachePolicy="memory"
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
        {isPending ? (
          <SweepLine />
        ) : (
          <View style={styles.language}>
            <LanguageChip variant="overlay" value={language} onChange={setLanguage} />
          </View>
        )}
      </View>
      {isPending ? (
        <AnalysisProgress />
      ) : (
        <>
          {error ? (
            <ErrorBanner
              error={error}
              message={isUnusable ? t('preview.unusablePhoto') : undefined}
            />
          ) : (
            <View style={styles.notes}>
              <RemainingQuota quota="scenes" weight="semibold" color="text" align="center" />
              <Text variant="secondary" color="textSecondary" align="center">
                {t('preview.privacy')}
              </Text>
            </View>
          )}
          <View style={styles.actions}>
            <ButtonRow>
              <Button
                label={t('preview.retake')}
                icon={canAnalyse ? undefined : 'camera'}
                variant={canAnalyse ? 'tonal' : 'primary'}
                onPress={onClose}
              />
              {canAnalyse && (
                <Button label={analyseLabel} onPress={() => startAnalysis(language)} />
              )}
            </ButtonRow>
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 120, overflow: 'hidden', borderRadius: radius.sheet },
  language: { position: 'absolute', top: spacing.md, left: spacing.md },
  notes: { gap: 2 },
  actions: { marginTop: 'auto' },
});
