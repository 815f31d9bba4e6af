import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radius, useAppTheme } from '../../theme';

type Props = { width?: DimensionValue; height?: DimensionValue; style?: StyleProp<ViewStyle> };

const PULSE_DURATION_MS = 900;

/** A pulsing placeholder for content that is loading. */
export function Skeleton({ width = '100%', height = 14, style }: Props) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.8);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.4, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius.tag, backgroundColor: colors.outline },
        style,
        pulse,
      ]}
    />
  );
}
