import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { fontFamilies, radius, sizes, spacing, typography, useAppTheme } from '../../theme';
import { Text } from '../content/Text';
import { FieldError } from './FieldError';

type Props = Omit<TextInputProps, 'style'> & {
  /** The accessible name, also shown inside the field unless `isLabelHidden`. */
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Styles the block of field and error. */
  style?: StyleProp<ViewStyle>;
  /** Styles the bordered box. */
  boxStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput | null>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  leading,
  trailing,
  style,
  boxStyle,
  ref,
  ...props
}: Props) {
  const { colors, isDark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current);

  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          Boolean(trailing) && styles.boxWithTrailing,
          boxStyle,
          props.readOnly && { backgroundColor: colors.surfaceVariant },
          isFocused && { borderColor: colors.primary },
          Boolean(error) && { borderColor: colors.error },
        ]}
      >
        {leading}
        <View style={styles.content}>
          {!isLabelHidden && (
            <Text
              aria-hidden
              variant="caption"
              color="textSecondary"
              onPress={() => inputRef.current?.focus()}
              style={styles.label}
            >
              {label}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholderTextColor={colors.textSecondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            {...props}
            onFocus={(event) => {
              setIsFocused(true);
              props.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              props.onBlur?.(event);
            }}
            style={[
              styles.input,
              { color: props.readOnly ? colors.textSecondary : colors.text },
              props.multiline && styles.multilineInput,
              !isLabelHidden && styles.labelledInput,
            ]}
          />
        </View>
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  boxWithTrailing: { paddingRight: spacing.xs },
  content: { flex: 1 },
  label: { paddingTop: 9 },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    // The box's border shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A margin, unlike padding, keeps scrolled lines clear of the border.
  multilineInput: { maxHeight: 132, marginVertical: 3, textAlignVertical: 'top' },
  // Overlaps the label so that the input alone is a full-size target.
  labelledInput: { marginTop: -spacing.md, paddingTop: 14, paddingBottom: 10 },
});
