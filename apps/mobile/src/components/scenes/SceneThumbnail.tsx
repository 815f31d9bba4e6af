import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useScenePhotoUri } from '../../stores/scenePhotos';
import { radius, useAppTheme } from '../../theme';
import { Icon } from '../content/Icon';

/** A decorative square: the scene's photo, or a placeholder when this phone lacks it. */
export function SceneThumbnail({ sceneId, size }: { sceneId: string; size: number }) {
  const { colors } = useAppTheme();
  const uri = useScenePhotoUri(sceneId);
  return (
    <View
      aria-hidden
      style={[styles.frame, { width: size, height: size, backgroundColor: colors.surfaceVariant }]}
    >
      {uri === null && (
        <Icon name="image-outline" size={Math.min(size / 2, 30)} color="textSecondary" />
      )}
      {uri && (
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={sceneId}
          // A disk cache would keep a copy of a deleted photo.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.thumbnail,
  },
});
