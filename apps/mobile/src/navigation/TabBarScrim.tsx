import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { TAB_BAR_HEIGHT, useBottomInset } from '../components';
import { useAppTheme } from '../theme';

/** Fades a list into the background, so that no fragment of a row shows below the tab bar. */
export function TabBarScrim() {
  const { background } = useAppTheme().colors;
  const height = useBottomInset() + TAB_BAR_HEIGHT;
  return (
    <LinearGradient
      // `transparent` has black RGB channels, which iOS would blend into grey.
      colors={[`${background}00`, background]}
      locations={[0, 0.5]}
      style={[styles.scrim, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
