import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { SceneObject } from '../../../api/types';
import { Icon, Text, Touchable } from '../../../components';
import type { Point, Size } from '../../../geometry';
import { durations, radius, shadows, spacing, useAppTheme } from '../../../theme';

type Props = {
  object: SceneObject;
  index: number;
  isSaved: boolean;
  maxWidth: number;
  /** The chip is invisible until it has been measured and positioned. */
  position: Point | undefined;
  onMeasure: (size: Size) => void;
  onPress: () => void;
};

const STAGGER_MS = 70;
const POP_TIMING = { duration: durations.long, easing: Easing.out(Easing.back(2)) };
const BOOKMARK_SIZE = 14;
const BOOKMARK_GAP = spacing.xs;

export function ObjectChip(props: Props) {
  const { object, index, isSaved, maxWidth, position, onMeasure, onPress } = props;
  const { t } = useTranslation('scenes');
  const { colors } = useAppTheme();
  const isPositioned = position !== undefined;
  const progress = useSharedValue(0);
  useEffect(() => {
    if (isPositioned) progress.set(withDelay(index * STAGGER_MS, withTiming(1, POP_TIMING)));
  }, [index, isPositioned, progress]);
  const popIn = useAnimatedStyle(() => ({
    opacity: Math.min(progress.get(), 1),
    transform: [{ scale: 0.6 + 0.4 * progress.get() }],
  }));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => onMeasure(layout)}
      // A transform, unlike `left`, does not change the width that the label can use.
      style={[
        styles.slot,
        {
          maxWidth,
          transform: [{ translateX: position?.x ?? 0 }, { translateY: position?.y ?? 0 }],
        },
      ]}
    >
      <Touchable
        aria-label={isSaved ? t('photo.savedObject', { label: object.label }) : undefined}
        accessibilityLanguage={object.entry.lang}
        onPress={onPress}
        style={[styles.target, !isSaved && styles.bookmarkSpace]}
      >
        <Animated.View style={[styles.chip, { backgroundColor: colors.photoChip }, popIn]}>
          {isSaved && <Icon name="bookmark" size={BOOKMARK_SIZE} color="photoAccent" />}
          <Text
            variant="secondary"
            weight="bold"
            color="onPhotoChip"
            language={object.entry.lang}
            style={styles.label}
          >
            {object.label}
          </Text>
        </Animated.View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: 0, left: 0 },
  target: { justifyContent: 'center', paddingVertical: spacing.xs },
  // The size is the same with and without the bookmark, so saving a word moves no chip.
  bookmarkSpace: { paddingHorizontal: (BOOKMARK_SIZE + BOOKMARK_GAP) / 2 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: BOOKMARK_GAP,
    marginHorizontal: 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.hero,
    ...shadows.raised,
  },
  label: { flexShrink: 1 },
});
