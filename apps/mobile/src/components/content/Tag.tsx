import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radius, spacing, toneColors, useAppTheme, type Tone } from '../../theme';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; style?: StyleProp<ViewStyle> };

export function Tag({ label, tone = 'primary', style }: Props) {
  const { colors } = useAppTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      <Text variant="caption" weight="semibold" color={foreground} align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.tag, paddingHorizontal: spacing.sm, paddingVertical: 3 },
});
