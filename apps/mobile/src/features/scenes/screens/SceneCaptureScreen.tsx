import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import { ErrorState, ProfileButton, Screen, ScreenTitle } from '../../../components';
import { PhotoCapture, useTemporaryPhoto } from '../../../components/camera';
import { useActiveProfile } from '../../../stores/activeProfile';
import { PhotoPreview } from '../components/PhotoPreview';

const READ_ONLY_ERROR = new ApiError('profile_read_only');

export function SceneCaptureScreen() {
  const { t } = useTranslation(['scenes', 'common']);
  const { isReadOnly } = useActiveProfile();
  const [photo, setPhoto] = useTemporaryPhoto();
  const title = t('common:tabs.scene');

  if (photo) return <PhotoPreview photo={photo} onClose={() => setPhoto(null)} />;
  if (isReadOnly) {
    return (
      <Screen header={<ScreenTitle title={title} trailing={<ProfileButton />} />}>
        <ErrorState error={READ_ONLY_ERROR} />
      </Screen>
    );
  }
  return (
    <PhotoCapture
      title={title}
      hint={t('capture.hint')}
      permissionText={{
        title: t('capture.permissionTitle'),
        message: t('capture.permissionMessage'),
      }}
      onPhoto={setPhoto}
    />
  );
}
