import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { radius, sizes, spacing, useAppTheme } from '../../theme';
import { Touchable } from '../buttons/Touchable';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';
import { PickerDialog } from '../overlays/PickerDialog';
import type { ChoiceProps } from './option';

/** Shows the selected option, and opens a PickerDialog titled `label`. */
export function SelectField<Value extends string>({ isDisabled, ...props }: ChoiceProps<Value>) {
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = props.options.find((option) => option.value === props.value);
  return (
    <>
      <Touchable
        aria-label={[props.label, selectedOption?.label].filter(Boolean).join(': ')}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
      >
        <Text language={selectedOption?.language} style={styles.value}>
          {selectedOption?.label}
        </Text>
        <Icon name="chevron-down" size={20} />
      </Touchable>
      <PickerDialog {...props} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  value: { flex: 1 },
});
