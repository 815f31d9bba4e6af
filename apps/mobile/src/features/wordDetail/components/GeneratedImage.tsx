import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, showErrorSnackbar } from '../../../components';
import { useFileUri } from '../../../ports';
import { useSavedWordsStore, type SavedWord } from '../../../stores/savedWords';
import { durations, radius, spacing, useAppTheme } from '../../../theme';

export function GeneratedImage({ savedWord, imageId }: { savedWord: SavedWord; imageId: string }) {
  const { t } = useTranslation('wordDetail');
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const store = useSavedWordsStore();
  const uri = useFileUri(savedWord.imagePath);

  useEffect(() => {
    // Clearing the path of a missing file makes the app download it again.
    if (uri === null) store.updateWord(savedWord.id, { imagePath: null }).catch(showErrorSnackbar);
  }, [savedWord.id, store, uri]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={t('image.label', { term: savedWord.lemma })}
          // A disk cache would keep a copy of a deleted word's image.
          cachePolicy="memory"
          transition={durations.medium}
          style={StyleSheet.absoluteFill}
        />
      )}
      <IconButton
        icon="flag-outline"
        label={t('image.report')}
        variant="outlined"
        size={32}
        color="textSecondary"
        onPress={() => navigation.navigate('Report', { contentType: 'image', imageId })}
        style={styles.reportButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, borderRadius: radius.hero, overflow: 'hidden' },
  reportButton: { position: 'absolute', right: spacing.xs, bottom: spacing.xs },
});
