import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { deleteScene, evictCachedScene } from '../../api/scenes';
import type { Scene } from '../../api/types';
import { usePorts } from '../../ports';
import { useProfileScope } from '../../stores/activeProfile';
import { eraseRecords } from '../../stores/localData';
import { deleteScenePhoto } from '../../stores/scenePhotos';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';
import { ConfirmDialog } from '../overlays/ConfirmDialog';
import { showSnackbar } from '../overlays/snackbar';

type Props = { scene: Scene; isVisible: boolean; onClose: () => void };

export function DeleteSceneDialog({ scene, isVisible, onClose }: Props) {
  const { t } = useTranslation(['scenes', 'common']);
  const navigation = useNavigation();
  const scope = useProfileScope();
  const { files } = usePorts();
  const deletion = useMutation({
    mutationFn: () => deleteScene(scene.id),
    async onSuccess() {
      // Leaving comes first, so that no open screen reports the scene as missing.
      navigation.dispatch(StackActions.popTo('Home'));
      showSnackbar({ message: t('delete.done') });
      await evictCachedScene(scope, scene.id);
      await eraseRecords(scene.id).catch(showErrorSnackbar);
      await deleteScenePhoto(files, scope, scene.id).catch(showErrorSnackbar);
    },
  });

  return (
    <ConfirmDialog
      isVisible={isVisible}
      title={t('delete.title', { title: scene.title })}
      message={t('delete.message')}
      confirmLabel={t('common:actions.delete')}
      isDestructive
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
