import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations, gradients, radius, useAppTheme } from '../../theme';

type Props = {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  /** A solid fill instead of the blue gradient. */
  color?: 'barHigh' | 'barLow';
  height?: number;
  style?: StyleProp<ViewStyle>;
};

export function ProgressBar({ label, value, max, color, height = 8, style }: Props) {
  const { colors } = useAppTheme();
  const clampedValue = Math.min(value, max);
  const percentage = useSharedValue(0);
  useEffect(() => {
    const target = max > 0 ? (clampedValue / max) * 100 : 0;
    percentage.set(withTiming(target, { duration: durations.long }));
  }, [clampedValue, max, percentage]);
  const fillWidth = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={clampedValue}
      style={[styles.bar, { height, backgroundColor: colors.outline }, style]}
    >
      <Animated.View style={[styles.bar, { height, minWidth: value > 0 ? height : 0 }, fillWidth]}>
        <LinearGradient
          colors={color ? [colors[color], colors[color]] : gradients.progress}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: radius.pill, overflow: 'hidden' } });
