import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, Spinner, Text, useAnnouncement } from '../../../components';
import { gradients, spacing, useAppTheme } from '../../../theme';

const SWEEP_TIMING = { duration: 2200, easing: Easing.inOut(Easing.quad) };

/** A band that sweeps down its parent. Under reduced motion it rests in the middle. */
export function SweepLine() {
  const { colors } = useAppTheme();
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 0.5 : 0);
  useEffect(() => {
    if (!isMotionReduced) progress.set(withRepeat(withTiming(1.15, SWEEP_TIMING), -1));
  }, [isMotionReduced, progress]);
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(progress.get() - 1) * 100}%` }],
  }));

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.track, position]}>
      <LinearGradient colors={gradients.sweep} style={styles.band} />
      <View style={[styles.line, { backgroundColor: colors.onOverlay }]} />
    </Animated.View>
  );
}

export function AnalysisProgress() {
  const { t } = useTranslation('scenes');
  useAnnouncement(t('preview.progress'));
  return (
    <Card role="status" aria-live="polite" style={styles.card}>
      <View style={styles.heading}>
        <Spinner isDecorative />
        <Text variant="section" style={styles.title}>
          {t('preview.progress')}
        </Text>
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('preview.privacy')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { justifyContent: 'flex-end' },
  band: { height: '15%' },
  line: { height: 3 },
  card: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
