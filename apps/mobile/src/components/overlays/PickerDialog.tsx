import { View } from 'react-native';

import { Icon } from '../content/Icon';
import type { ChoiceProps } from '../inputs/option';
import { ListRow } from '../layout/ListRow';
import { Dialog, type DialogProps } from './Dialog';

type Props<Value extends string> = Omit<ChoiceProps<Value>, 'isDisabled'> &
  Pick<DialogProps, 'isVisible' | 'onClose'>;

/** A list of options titled `label`. Choosing one closes the dialog. */
export function PickerDialog<Value extends string>({
  label,
  options,
  value,
  onChange,
  isVisible,
  onClose,
}: Props<Value>) {
  return (
    <Dialog title={label} isVisible={isVisible} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              title={option.label}
              language={option.language}
              leading={
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  color={isSelected ? 'primary' : 'textSecondary'}
                />
              }
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          );
        })}
      </View>
    </Dialog>
  );
}
