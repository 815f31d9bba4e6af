import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { SetFooterHeightContext } from './footerHeight';
import { SnackbarHost } from './SnackbarHost';

/**
 * Draws a route's dialogs and the snackbar. Every route of the root stack has its own, because
 * iOS presents modal routes above anything that is rendered at the app's root.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Portal.Host>
      {/* A modal view hides its siblings from VoiceOver, so the snackbar must not be one. */}
      <View collapsable={false} style={styles.content}>
        <SetFooterHeightContext value={setFooterHeight}>{children}</SetFooterHeightContext>
      </View>
      {isFocused && <SnackbarHost footerHeight={footerHeight} />}
    </Portal.Host>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
