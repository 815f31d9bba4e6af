import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SceneObject } from '../../../api/types';
import { useTopInset } from '../../../components';
import { gradients, useAppTheme } from '../../../theme';
import type { SceneWords } from '../hooks/useSceneWords';
import { useStageLayout } from '../hooks/useStageLayout';
import { getMaxChipWidth, getMinStageHeight } from '../layout/computeStageLayout';
import { LeaderLines } from './LeaderLines';
import { ObjectChip } from './ObjectChip';
import { PhotoBackdrop } from './PhotoBackdrop';

type Props = {
  /** Undefined while the file is resolved. */
  uri: string | undefined;
  objects: SceneObject[];
  words: SceneWords;
  onError: () => void;
};

/** The scene's photo, with a chip on each object. */
export function PhotoStage({ uri, objects, words, onError }: Props) {
  const { t } = useTranslation('scenes');
  const { colors } = useAppTheme();
  const windowSize = useWindowDimensions();
  const topInset = useTopInset();
  const { layout, setPhotoSize, setChipSize } = useStageLayout(objects);
  const height = layout?.height ?? getMinStageHeight(windowSize.height);
  const photo = layout?.photo ?? { x: 0, y: 0, width: windowSize.width, height };

  return (
    <View
      role="group"
      aria-label={t('photo.objects')}
      style={[styles.stage, { height, backgroundColor: colors.camera }]}
    >
      {uri && (
        <>
          <PhotoBackdrop uri={uri} />
          <Image
            testID="scene-photo"
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit="contain"
            onLoad={({ source }) => setPhotoSize(source)}
            onError={onError}
            style={[
              styles.photo,
              { left: photo.x, top: photo.y, width: photo.width, height: photo.height },
            ]}
          />
        </>
      )}
      <LinearGradient colors={gradients.statusBarScrim} style={{ height: topInset }} />
      {layout && <LeaderLines chips={layout.chips} />}
      {objects.map((object, index) => (
        <ObjectChip
          key={object.id}
          object={object}
          index={index}
          isSaved={words.isSaved(object)}
          maxWidth={getMaxChipWidth(windowSize.width)}
          position={layout?.chips[index]?.rect}
          onMeasure={(size) => setChipSize(object.id, size)}
          onPress={() => words.openWord(object)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  photo: { position: 'absolute' },
});
