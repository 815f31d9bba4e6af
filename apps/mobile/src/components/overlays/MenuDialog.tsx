import { View } from 'react-native';

import type { IconName } from '../content/Icon';
import type { Action } from '../feedback/Banner';
import { ListRow } from '../layout/ListRow';
import { Dialog, type DialogProps } from './Dialog';

export type MenuAction = Action & { icon: IconName; isDestructive?: boolean; isDisabled?: boolean };

type Props = Omit<DialogProps, 'children'> & { actions: MenuAction[] };

/** A list of actions. Choosing one closes the dialog and then runs the action. */
export function MenuDialog({ actions, ...props }: Props) {
  return (
    <Dialog {...props}>
      <View>
        {actions.map(({ label, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            title={label}
            {...rowProps}
            onPress={() => {
              props.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Dialog>
  );
}
