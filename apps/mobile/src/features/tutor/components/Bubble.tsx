import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadows, spacing, useAppTheme } from '../../../theme';

const TAIL_RADIUS = 6;

export function Bubble({ isOwn, style, ...props }: ViewProps & { isOwn?: boolean }) {
  const { colors } = useAppTheme();
  const backgroundColor = isOwn ? colors.primary : colors.surface;
  return (
    <View
      {...props}
      style={[styles.bubble, isOwn ? styles.own : styles.other, { backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.hero,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: TAIL_RADIUS },
  other: { alignSelf: 'flex-start', borderBottomLeftRadius: TAIL_RADIUS, ...shadows.card },
});
