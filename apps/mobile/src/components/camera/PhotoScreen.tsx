import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useAppTheme } from '../../theme';
import { useTopInset } from '../layout/insets';

type Props = {
  /** Controls in a row at the top, spread to both edges. */
  toolbar: ReactNode;
  /** Fills the screen behind the toolbar and the content. */
  background?: ReactNode;
  children?: ReactNode;
};

/** A screen that is dark in both themes, for the viewfinder and for a photo. */
export function PhotoScreen({ toolbar, background, children }: Props) {
  const { colors } = useAppTheme();
  const isFocused = useIsFocused();
  const topInset = useTopInset();
  return (
    <View style={[styles.screen, { backgroundColor: colors.camera }]}>
      {isFocused && <StatusBar style="light" />}
      {background}
      <View style={[styles.toolbar, { marginTop: topInset }]}>{toolbar}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
  },
});
