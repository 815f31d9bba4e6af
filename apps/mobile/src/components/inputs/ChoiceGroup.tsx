import { StyleSheet, View } from 'react-native';

import { radius, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Text } from '../content/Text';
import type { ChoiceProps } from './option';

type Props<Value extends string> = ChoiceProps<Value> & {
  /** The most chips in a row; they then fill it. Without it, each chip fits its label. */
  columnCount?: number;
};

/** A single choice among outlined chips. */
export function ChoiceGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  columnCount,
}: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <View
            key={option.value}
            style={[
              styles.cell,
              columnCount !== undefined && { flexGrow: 1, minWidth: `${99 / columnCount}%` },
            ]}
          >
            <Touchable
              role="radio"
              aria-checked={isSelected}
              isDisabled={isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.chip,
                columnCount !== undefined && styles.columnChip,
                { backgroundColor: colors.surface, borderColor: colors.outline },
                isSelected && {
                  backgroundColor: colors.primaryContainer,
                  borderColor: colors.primary,
                  boxShadow: `inset 0 0 0 1px ${colors.primary}`,
                },
              ]}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'text'}
                align="center"
                language={option.language}
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs, maxWidth: '100%' },
  chip: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  columnChip: { paddingHorizontal: spacing.sm },
});
