import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Text } from '../../../components';
import type { ReviewAnswer } from '../../../stores/savedWords';
import { durations, radius, shadows, spacing, useAppTheme } from '../../../theme';

const ANSWER_DISTANCE = 100;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.1;
const DRAG_SLOP = 12;
const DIRECTIONS: Record<ReviewAnswer, number> = { again: -1, knewIt: 1 };

/** Fades in as the card is dragged towards `answer`. */
function AnswerOverlay({ answer, offset }: { answer: ReviewAnswer; offset: SharedValue<number> }) {
  const { t } = useTranslation('practice');
  const { colors } = useAppTheme();
  const color = answer === 'knewIt' ? 'success' : 'error';
  const direction = DIRECTIONS[answer];
  const fade = useAnimatedStyle(() => ({
    opacity: interpolate(offset.get() * direction, [0, ANSWER_DISTANCE], [0, 1], 'clamp'),
  }));
  const alignItems = answer === 'knewIt' ? 'flex-start' : 'flex-end';
  return (
    <Animated.View
      aria-hidden
      style={[styles.overlay, { alignItems, borderColor: colors[color] }, fade]}
    >
      <Text
        variant="section"
        color="surface"
        style={[styles.overlayLabel, { backgroundColor: colors[color] }]}
      >
        {t(`answers.${answer}`)}
      </Text>
    </Animated.View>
  );
}

type Props = {
  /** Sends the card off the screen on that answer's side. Removing it brings the card back. */
  answer?: ReviewAnswer;
  isSwipeEnabled?: boolean;
  /** Resolves to false if the answer was not taken; the card then returns. */
  onSwipe: (answer: ReviewAnswer) => Promise<boolean>;
  children: ReactNode;
};

export function SwipeCard({ answer, isSwipeEnabled = false, onSwipe, children }: Props) {
  const { colors } = useAppTheme();
  const exitDistance = useWindowDimensions().width * 1.4;
  const targetOffset = answer ? DIRECTIONS[answer] * exitDistance : 0;
  const offset = useSharedValue(targetOffset);
  useEffect(() => {
    offset.set(withTiming(targetOffset, { duration: durations.long }));
  }, [offset, targetOffset]);

  async function finishDrag(distance: number): Promise<void> {
    const isAnswered =
      Math.abs(distance) >= ANSWER_DISTANCE && (await onSwipe(distance > 0 ? 'knewIt' : 'again'));
    if (!isAnswered) offset.set(withTiming(0, { duration: durations.medium }));
  }

  const pan = Gesture.Pan()
    .withTestId(isSwipeEnabled ? 'revealedCard' : 'inactiveCard')
    .enabled(isSwipeEnabled)
    .activeOffsetX([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      scheduleOnRN(finishDrag, isCompleted ? translationX + velocityX * FLICK_SECONDS : 0);
    });

  const position = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${(offset.get() / exitDistance) * 20}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        aria-hidden={answer !== undefined}
        style={[styles.card, { backgroundColor: colors.surface }, position]}
      >
        <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        <AnswerOverlay answer="again" offset={offset} />
        <AnswerOverlay answer="knewIt" offset={offset} />
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { ...StyleSheet.absoluteFill, borderRadius: radius.sheet, ...shadows.raised },
  scroll: { borderRadius: radius.sheet },
  content: { flexGrow: 1, padding: spacing.gutter, paddingBottom: spacing.md },
  overlay: {
    ...StyleSheet.absoluteFill,
    padding: spacing.lg,
    borderRadius: radius.sheet,
    borderWidth: 3,
    pointerEvents: 'none',
  },
  overlayLabel: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.thumbnail,
    overflow: 'hidden',
  },
});
