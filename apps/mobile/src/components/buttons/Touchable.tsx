import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../../theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'disabled'> & {
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a button role, a full-size target, pressed and disabled looks. */
export function Touchable({ isDisabled, style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      {...props}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
