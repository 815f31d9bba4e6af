import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Scene } from '../../../api/types';
import { Card, Skeleton, Text } from '../../../components';
import { SceneThumbnail } from '../../../components/scenes';
import { formatPastDay } from '../../../i18n';
import { useScenePhotoUri } from '../../../stores/scenePhotos';
import { radius, spacing } from '../../../theme';
import { hasReplies } from '../hasReplies';

const THUMBNAIL_SIZE = 92;

export function SceneRow({ scene }: { scene: Scene }) {
  const { t } = useTranslation('scenes');
  const navigation = useNavigation();
  const isPhotoMissing = useScenePhotoUri(scene.id) === null;

  function openScene(): void {
    navigation.navigate('Scene', { sceneId: scene.id });
    // A conversation in progress resumes above its scene, which Back reveals.
    if (hasReplies(scene)) navigation.navigate('Tutor', { sceneId: scene.id });
  }

  return (
    <Card onPress={openScene} style={styles.row}>
      <SceneThumbnail sceneId={scene.id} size={THUMBNAIL_SIZE} />
      <View style={styles.labels}>
        <View>
          <Text variant="section" language={scene.lang} numberOfLines={2}>
            {scene.title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {`${formatPastDay(scene.createdAt)} · ${t('wordCount', { count: scene.objects.length })}`}
          </Text>
        </View>
        {isPhotoMissing ? (
          <Text variant="secondary" color="textSecondary">
            {t('photo.missing')}
          </Text>
        ) : (
          <Text variant="secondary" language={scene.lang} numberOfLines={1}>
            {scene.lastMessageText}
          </Text>
        )}
      </View>
    </Card>
  );
}

export function SceneRowSkeleton() {
  return (
    <Card style={styles.row}>
      <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} style={styles.thumbnail} />
      <View style={styles.labels}>
        <Skeleton width="55%" height={18} />
        <Skeleton width="40%" height={12} />
        <Skeleton width="90%" height={12} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  thumbnail: { borderRadius: radius.thumbnail },
  labels: { flex: 1, gap: spacing.sm },
});
