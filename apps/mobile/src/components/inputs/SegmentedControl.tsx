import { StyleSheet, View } from 'react-native';

import { shadows, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../content/Text';
import type { ChoiceProps } from './option';

type Props<Value extends string> = ChoiceProps<Value> & {
  /** `tab` for segments that switch views; `radio` for a form value. */
  role?: 'tab' | 'radio';
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  role = 'radio',
}: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.outline }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                isSelected && [shadows.card, { backgroundColor: colors.surface }],
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: 14 },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: { flexGrow: 1, minHeight: 38, justifyContent: 'center', borderRadius: 10 },
});
