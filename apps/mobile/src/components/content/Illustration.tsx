import { Image, StyleSheet, View } from 'react-native';

import { radius, useAppTheme } from '../../theme';
import { illustrations, type IllustrationName } from './illustrations';

type Props = { name: IllustrationName; size?: number; hasCircle?: boolean };

const IMAGE_TO_CIRCLE_RATIO = 0.58;

/** A decorative picture. `size` is the outer size: the circle's, or the picture's without one. */
export function Illustration({ name, size = 148, hasCircle = true }: Props) {
  const { colors } = useAppTheme();
  const imageSize = hasCircle ? size * IMAGE_TO_CIRCLE_RATIO : size;
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        { width: size, height: size },
        hasCircle && { backgroundColor: colors.primaryContainer },
      ]}
    >
      <Image source={illustrations[name]} style={{ width: imageSize, height: imageSize }} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
