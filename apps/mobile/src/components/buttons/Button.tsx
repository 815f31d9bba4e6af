import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing, useAppTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { Spinner } from '../feedback/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  text: { foreground: 'primary', background: 'transparent' },
  success: { foreground: 'surface', background: 'success' },

  danger: { foreground: 'surface', background: 'error' },
  dangerTonal: { foreground: 'error', background: 'errorContainer' },
  dangerText: { foreground: 'error', background: 'transparent' },
  onGradient: { foreground: 'photoAccent', background: 'onGradient' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

type Props = Omit<TouchableProps, 'children'> & {
  label: string;
  /** A smaller second line. */
  detail?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** 44 dp high with a smaller label, for use inside a row or a card. */
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  detail,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  onPress,
  style,
  ...props
}: Props) {
  const { colors } = useAppTheme();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...props}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        !isCompact && styles.regular,
        detail !== undefined && styles.twoLines,
        isCompact && background === 'transparent' && styles.inline,
        style,
      ]}
    >
      {isLoading && <Spinner color={foreground} isDecorative />}
      {!isLoading && icon && <Icon name={icon} size={20} color={foreground} />}
      <View style={styles.labels}>
        <Text
          variant={isCompact ? 'label' : 'body'}
          weight="semibold"
          color={foreground}
          align="center"
        >
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={foreground} align="center">
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  regular: { minHeight: sizes.button },
  twoLines: { minHeight: 64 },
  inline: { paddingHorizontal: spacing.sm },
  labels: { flexShrink: 1 },
});
