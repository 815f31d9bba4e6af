import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../../../api/ApiError';
import {
  ErrorState,
  LanguageChip,
  ProfileButton,
  Screen,
  ScreenTitle,
  showErrorSnackbar,
} from '../../../components';
import { PhotoCapture } from '../../../components/camera';
import { usePorts, type Photo } from '../../../ports';
import { useActiveProfile } from '../../../stores/activeProfile';
import { useWordLanguage } from '../../../stores/wordLanguage';
import { PhotoPreview } from '../components/PhotoPreview';

const READ_ONLY_ERROR = new ApiError('profile_read_only');

export function SceneCaptureScreen() {
  const { t } = useTranslation(['scenes', 'common']);
  const { photos } = usePorts();
  const { isReadOnly } = useActiveProfile();
  const [language, setLanguage] = useWordLanguage();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const title = t('common:tabs.scene');

  useEffect(() => {
    if (photo) return () => void photos.discard(photo.uri).catch(showErrorSnackbar);
  }, [photo, photos]);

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
      toolbar={
        <>
          <LanguageChip variant="overlay" value={language} onChange={setLanguage} />
          <ProfileButton />
        </>
      }
      onPhoto={setPhoto}
    />
  );
}
