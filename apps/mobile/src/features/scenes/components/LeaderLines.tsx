import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { durations, useAppTheme } from '../../../theme';
import { getCenter, type PositionedChip } from '../layout/computeStageLayout';

/** Connects each chip that had to move off its object to that object. */
export function LeaderLines({ chips }: { chips: PositionedChip[] }) {
  const { colors } = useAppTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.delay(durations.long).duration(durations.long)}
      style={StyleSheet.absoluteFill}
    >
      <Svg width="100%" height="100%">
        {chips.map(({ rect, leaderTarget }, index) => {
          if (!leaderTarget) return null;
          const { x, y } = getCenter(rect);
          const line = { x1: x, y1: y, x2: leaderTarget.x, y2: leaderTarget.y };
          return (
            <Fragment key={index}>
              <Line {...line} stroke={colors.onPhotoChip} strokeOpacity={0.3} strokeWidth={4} />
              <Line {...line} stroke={colors.photoChip} strokeWidth={2} />
              <Circle
                cx={leaderTarget.x}
                cy={leaderTarget.y}
                r={5}
                fill={colors.photoAccent}
                stroke={colors.photoChip}
                strokeWidth={2}
              />
            </Fragment>
          );
        })}
      </Svg>
    </Animated.View>
  );
}
