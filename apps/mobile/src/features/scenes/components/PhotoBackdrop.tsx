import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '../../../theme';

const BLUR_RADIUS = 40;

/** Fills the space that a whole photo leaves in its frame with a blurred, dimmed copy. */
export function PhotoBackdrop({ uri }: { uri: string }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.camera }]}>
      <Image
        source={{ uri }}
        alt=""
        cachePolicy="memory"
        blurRadius={BLUR_RADIUS}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    </View>
  );
}

// The scale moves the blur's transparent edge out of the frame.
const styles = StyleSheet.create({ image: { opacity: 0.75, transform: [{ scale: 1.3 }] } });
