import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { useScene } from '../../../api/scenes';
import { ErrorState, Screen, ScreenHeader } from '../../../components';
import { useRouteParams } from '../../../routes';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { SceneChat } from '../components/SceneChat';

export function TutorScreen() {
  const { t } = useTranslation('tutor');
  const { data: scene, error, isPending, refetch } = useScene(useRouteParams<'Tutor'>().sceneId);
  const activeId = scene?.conversations[0]?.id;
  if (scene && activeId) return <SceneChat key={activeId} scene={scene} activeId={activeId} />;

  return (
    <Screen header={<ScreenHeader title={t('title')} />}>
      {isPending ? (
        <ChatSkeleton />
      ) : (
        <ErrorState error={error ?? new ApiError('not_found')} onRetry={refetch} />
      )}
    </Screen>
  );
}
