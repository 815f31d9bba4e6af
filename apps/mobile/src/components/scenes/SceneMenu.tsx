import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Scene } from '../../api/types';
import { useActiveProfile } from '../../stores/activeProfile';
import { IconButton, type IconButtonProps } from '../buttons/IconButton';
import { Dialog } from '../overlays/Dialog';
import { MenuDialog, type MenuAction } from '../overlays/MenuDialog';
import { DeleteSceneDialog } from './DeleteSceneDialog';
import { RenameSceneForm } from './RenameSceneForm';

type Props = {
  scene: Scene;
  variant?: IconButtonProps['variant'];
  /** The screen's own actions, listed before Rename and Delete. */
  actions?: MenuAction[];
};

/** A "More options" button with its menu. Deleting the scene returns to Home. */
export function SceneMenu({ scene, variant, actions = [] }: Props) {
  const { t } = useTranslation(['scenes', 'common']);
  const { isReadOnly } = useActiveProfile();
  const [dialog, setDialog] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common:actions.more')}
        variant={variant}
        onPress={() => {
          Keyboard.dismiss();
          setDialog('menu');
        }}
      />
      <MenuDialog
        title={scene.title}
        isVisible={dialog === 'menu'}
        onClose={closeDialog}
        actions={[
          ...actions,
          {
            label: t('rename.title'),
            icon: 'create-outline',
            isDisabled: isReadOnly,
            onPress: () => setDialog('rename'),
          },
          {
            label: t('delete.action'),
            icon: 'trash-outline',
            isDestructive: true,
            isDisabled: isReadOnly,
            onPress: () => setDialog('delete'),
          },
        ]}
      />
      <Dialog title={t('rename.title')} isVisible={dialog === 'rename'} onClose={closeDialog}>
        <RenameSceneForm scene={scene} onClose={closeDialog} />
      </Dialog>
      <DeleteSceneDialog scene={scene} isVisible={dialog === 'delete'} onClose={closeDialog} />
    </>
  );
}
