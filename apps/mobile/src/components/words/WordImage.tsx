import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileUri } from '../../ports';
import { getScenePhotoPath } from '../../storage/filePaths';
import { useProfileScope } from '../../stores/activeProfile';
import type { SavedWord } from '../../stores/savedWords';
import type { Box } from '../../text/types';
import { radius, useAppTheme } from '../../theme';
import { Icon } from '../content/Icon';
import { getCropLayout } from './cropLayout';

const THUMBNAIL_SIZE = 48;

const SOURCE_ICONS = {
  scan: 'scan-outline',
  lookup: 'search-outline',
  scene: 'image-outline',
} as const;

type IllustratedWord = Pick<SavedWord, 'imagePath' | 'sceneId' | 'sceneBox' | 'sourceType'>;
type ImageSource = { uri: string; box: Box | null };

/** Return the generated image, else the scene photo with its crop, else null. */
export function useWordImageSource(word: IllustratedWord): ImageSource | null {
  const scope = useProfileScope();
  const { imagePath, sceneId, sceneBox } = word;
  const imageUri = useFileUri(imagePath);
  const photoUri = useFileUri(
    imageUri === null && sceneId && sceneBox ? getScenePhotoPath(scope, sceneId) : null,
  );
  if (imageUri) return { uri: imageUri, box: null };
  return photoUri ? { uri: photoUri, box: sceneBox } : null;
}

function CroppedImage({ uri, box, size }: ImageSource & { size: number }) {
  const [aspectRatio, setAspectRatio] = useState<number>();
  const layout = box && aspectRatio ? getCropLayout(box, aspectRatio, size) : null;
  return (
    <Image
      source={{ uri }}
      alt=""
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onLoad={({ source }) => setAspectRatio((ratio) => ratio ?? source.width / source.height)}
      style={[styles.image, layout ?? { width: size, height: size, opacity: box ? 0 : 1 }]}
    />
  );
}

type Props = { word: IllustratedWord; size: number; borderRadius?: number };

/** A decorative square: the word's picture or, without one, the icon of its source. */
export function WordImage({ word, size, borderRadius = radius.card }: Props) {
  const { colors } = useAppTheme();
  const source = useWordImageSource(word);
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size, borderRadius, backgroundColor: colors.primaryContainer },
      ]}
    >
      {source ? (
        <CroppedImage key={source.uri} {...source} size={size} />
      ) : (
        <Icon name={SOURCE_ICONS[word.sourceType]} size={size / 2} color="primary" />
      )}
    </View>
  );
}

export function WordThumbnail({ word }: Pick<Props, 'word'>) {
  return <WordImage word={word} size={THUMBNAIL_SIZE} borderRadius={radius.thumbnail} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  image: { position: 'absolute' },
});
