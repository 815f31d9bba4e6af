import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { gradients, radius, shadows, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';

type CardProps = ViewProps & { onPress?: () => void };

/** A padded surface. With `onPress` it is one button, so it must hold no other control. */
export function Card({ onPress, style, ...props }: CardProps) {
  const { colors } = useAppTheme();
  const cardStyle = [styles.card, { backgroundColor: colors.surface }, style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={cardStyle} />;
  return <View {...props} style={cardStyle} />;
}

/** The blue gradient card. Its text and buttons use the `onGradient` colour and variant. */
export function HeroCard({ style, ...props }: ViewProps) {
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      {...props}
      style={[styles.hero, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radius.card, ...shadows.card },
  hero: { padding: spacing.gutter, borderRadius: radius.hero, overflow: 'hidden' },
});
