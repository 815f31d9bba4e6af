import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radius, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../content/Text';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const THUMB_TRAVEL = 18;

/** A label and its switch as one target. */
export function SwitchRow({ label, value, onChange, isDisabled, style }: Props) {
  const { colors } = useAppTheme();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durations.short }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.row, style]}
    >
      <Text variant="secondary" weight="medium" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: value ? colors.onPrimary : colors.textSecondary },
            thumbPosition,
          ]}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  label: { flexShrink: 1 },
  track: { width: 46, height: 28, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
