import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

const BLUR_RADIUS = 60;

/** A dim, blurred copy of the photo that fills the space around it. */
export function PhotoBackdrop({ uri }: { uri: string }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Image source={uri} cachePolicy="none" blurRadius={BLUR_RADIUS} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, overflow: 'hidden', opacity: 0.35 },
  image: { flex: 1 },
});
