import { StyleSheet, View } from 'react-native';

import { radius, sizes, useAppTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../content/Icon';
import { Spinner } from '../feedback/Spinner';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  plain: { foreground: 'text', background: 'transparent' },
  outlined: { foreground: 'text', background: 'surface' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  filled: { foreground: 'onPrimary', background: 'primary' },
  overlay: { foreground: 'onOverlay', background: 'overlay' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: keyof typeof VARIANTS;
  /** The circle's diameter. The target stays at least 44 dp. */
  size?: number;
  color?: ColorName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'plain',
  size = sizes.touchTarget,
  color = VARIANTS[variant].foreground,
  isLoading,
  onPress,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      {...props}
      style={[styles.centered, style]}
    >
      <View
        style={[
          styles.centered,
          { width: size, height: size, backgroundColor: colors[VARIANTS[variant].background] },
          variant === 'outlined' && { borderWidth: 1, borderColor: colors.outline },
        ]}
      >
        {isLoading ? (
          <Spinner color={color} isDecorative />
        ) : (
          <Icon name={icon} size={Math.min(size / 2, 24)} color={color} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
