import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../../api/ApiError';
import { Banner, ErrorBanner, Illustration, Spinner, Text } from '../../../components';
import { useIsOnline } from '../../../stores/network';
import { useSavedWordsStore, type SavedWord } from '../../../stores/savedWords';
import { radius, spacing, useAppTheme } from '../../../theme';
import { dismissImageFailure, useImageRequestStates } from '../images/imageRequests';
import { GeneratedImage } from './GeneratedImage';

function ImageFailure({ error }: { error: unknown }) {
  const { t } = useTranslation('wordDetail');
  const isRefused = hasErrorCode(error, 'content_refused', 'word_unsuitable');
  if (!isRefused && !hasErrorCode(error, 'provider_error', 'not_found')) {
    return <ErrorBanner error={error} />;
  }
  const title = t(isRefused ? 'image.refused' : 'image.failed');
  return <Banner isAlert icon="image-outline" title={title} message={t('image.notCounted')} />;
}

function ImageProgress({ isStalled }: { isStalled: boolean }) {
  const { t } = useTranslation('wordDetail');
  const { colors } = useAppTheme();
  return (
    <View aria-live="polite" style={[styles.progress, { backgroundColor: colors.surfaceVariant }]}>
      <Illustration name="picture" size={80} />
      {!isStalled && <Spinner label={t('image.pending')} />}
      <Text variant="secondary" color="textSecondary" align="center">
        {t(isStalled ? 'image.stalled' : 'image.pendingHint')}
      </Text>
    </View>
  );
}

/** A saved word's generated image, or its progress or failure. */
export function ImageSection({ savedWord }: { savedWord: SavedWord }) {
  const state = useImageRequestStates((states) => states[savedWord.id]);
  const isOnline = useIsOnline();
  const store = useSavedWordsStore();
  useEffect(() => () => dismissImageFailure(store, savedWord.id), [savedWord.id, store]);

  if (savedWord.imageId && savedWord.imagePath)
    return <GeneratedImage savedWord={savedWord} imageId={savedWord.imageId} />;
  if (state?.status === 'failed') return <ImageFailure error={state.error} />;
  if (!savedWord.imageId) return null;
  return <ImageProgress isStalled={!isOnline || state?.status === 'downloadFailed'} />;
}

const styles = StyleSheet.create({
  progress: {
    minHeight: 190,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.hero,
  },
});
