import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateScene } from '../../../api/scenes';
import type { SceneObject } from '../../../api/types';
import { ConfirmDialog } from '../../../components';
import { useProfileScope } from '../../../stores/activeProfile';

type Props = {
  sceneId: string;
  object: SceneObject;
  isVisible: boolean;
  onClose: () => void;
  onRemoved: () => void;
};

export function RemoveObjectDialog({ sceneId, object, isVisible, onClose, onRemoved }: Props) {
  const { t } = useTranslation('scenes');
  const scope = useProfileScope();
  const removal = useMutation({
    mutationFn: () => updateScene(scope, sceneId, { removedObjectIds: [object.id] }),
    onSuccess() {
      onClose();
      onRemoved();
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('remove.title', { label: object.label })}
      message={t('remove.message')}
      confirmLabel={t('remove.confirm')}
      isDestructive
      mutation={removal}
      onConfirm={removal.mutate}
      onClose={onClose}
    />
  );
}
