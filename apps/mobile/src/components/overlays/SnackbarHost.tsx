import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, radius, shadows, sizes, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../content/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { TAB_BAR_HEIGHT, useBottomInset } from '../layout/insets';
import { dismissSnackbar, pressSnackbarAction, useSnackbarStore } from './snackbar';

export function SnackbarHost({ footerHeight }: { footerHeight: number }) {
  const { colors } = useAppTheme();
  const snackbar = useSnackbarStore((state) => state.snackbar);
  const keyboardHeight = useKeyboardState((state) => state.height);
  // High enough to clear the tab bar, or a footer with one row of buttons.
  const minClearance = Math.max(useBottomInset(), keyboardHeight) + TAB_BAR_HEIGHT;
  const bottom = Math.max(minClearance, footerHeight) + spacing.sm;
  useAnnouncement(snackbar?.message);

  useEffect(() => {
    if (!snackbar) return;
    const timer = setTimeout(dismissSnackbar, snackbar.expiresAt - Date.now());
    return () => clearTimeout(timer);
  }, [snackbar]);

  if (!snackbar) return null;
  return (
    <Animated.View
      role="status"
      aria-live="polite"
      entering={FadeIn.duration(durations.short)}
      style={[styles.snackbar, { bottom, backgroundColor: colors.inverseSurface }]}
    >
      <Text variant="secondary" weight="medium" color="onInverseSurface" style={styles.message}>
        {snackbar.message}
      </Text>
      {snackbar.action && (
        <Touchable onPress={pressSnackbarAction} style={styles.action}>
          <Text variant="label" color="inversePrimary" align="center">
            {snackbar.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    ...shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', maxWidth: '45%' },
});
