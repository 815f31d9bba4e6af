import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePartialText } from '../../../api/events';
import { Text } from '../../../components';
import type { Language } from '../../../text/types';
import { durations, radius, spacing, useAppTheme } from '../../../theme';
import { Bubble } from './Bubble';

const DOT_DELAYS_MS = [0, 100, 200];

function Dot({ delayMs }: { delayMs: number }) {
  const { colors } = useAppTheme();
  const opacity = useSharedValue(0.3);
  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: durations.long }), -1, true);
    opacity.set(withDelay(delayMs, pulse));
  }, [delayMs, opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.textSecondary }, pulseStyle]} />
  );
}

/** Three dots, then the tutor's provisional text as the model writes it. */
export function TypingBubble({ requestId, language }: { requestId: string; language: Language }) {
  const { t } = useTranslation('tutor');
  const partialText = usePartialText(requestId);
  return (
    <Bubble>
      {partialText ? (
        <Text language={language}>{partialText}</Text>
      ) : (
        <View accessible role="progressbar" aria-label={t('typing')} style={styles.dots}>
          {DOT_DELAYS_MS.map((delayMs) => (
            <Dot key={delayMs} delayMs={delayMs} />
          ))}
        </View>
      )}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: 6, paddingVertical: 7 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
