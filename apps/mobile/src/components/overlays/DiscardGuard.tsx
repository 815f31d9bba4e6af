import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';

type Props = { isActive: boolean; title: string; confirmLabel: string; cancelLabel: string };

/** While `isActive`, asks before the route closes. */
export function DiscardGuard({ isActive, ...labels }: Props) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmDialog
      isVisible={!!blockedAction}
      isDestructive
      {...labels}
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
