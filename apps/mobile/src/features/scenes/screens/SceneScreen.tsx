import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { useScene } from '../../../api/scenes';
import { ErrorState, Screen, ScreenHeader, Skeleton, Spinner } from '../../../components';
import { useRouteParams } from '../../../routes';
import { radius } from '../../../theme';
import { SceneContent } from '../components/SceneContent';

const NOT_FOUND_ERROR = new ApiError('not_found');

export function SceneScreen() {
  const { t } = useTranslation();
  const { sceneId } = useRouteParams<'Scene'>();
  const { data: scene, error, isPending, refetch } = useScene(sceneId);
  if (scene) return <SceneContent key={scene.id} scene={scene} />;

  return (
    <Screen header={<ScreenHeader title={t('tabs.scene')} />}>
      {isPending ? (
        <>
          <Skeleton height={280} style={{ borderRadius: radius.sheet }} />
          <Spinner />
        </>
      ) : (
        <ErrorState error={scene === null ? NOT_FOUND_ERROR : error} onRetry={refetch} />
      )}
    </Screen>
  );
}
