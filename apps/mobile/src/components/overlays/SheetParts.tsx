import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useAppTheme } from '../../theme';

// These replace the library's handle and background, which have English accessibility labels.

export function SheetHandle() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.indicator, { backgroundColor: colors.outline }]} />
    </View>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useAppTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

const styles = StyleSheet.create({
  handle: { alignItems: 'center', paddingVertical: spacing.sm },
  indicator: { width: 40, height: 4, borderRadius: radius.pill },
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
});
