import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LanguageChip, ProfileButton, showErrorSnackbar } from '../../../components';
import { PhotoCapture } from '../../../components/camera';
import { usePorts, type Photo } from '../../../ports';
import { useWordLanguage } from '../../../stores/wordLanguage';
import { ScanResult } from '../components/ScanResult';

export function ScanScreen() {
  const { t } = useTranslation(['scan', 'common']);
  const { photos } = usePorts();
  const [language, setLanguage] = useWordLanguage();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const closeScan = useCallback(() => setPhoto(null), []);

  // The file is deleted when the scan is closed, and when a profile change unmounts the screen.
  useEffect(() => {
    if (!photo) return undefined;
    return () => void photos.discard(photo.uri).catch(showErrorSnackbar);
  }, [photo, photos]);

  if (photo) return <ScanResult photo={photo} onClose={closeScan} />;
  return (
    <PhotoCapture
      title={t('common:tabs.scan')}
      hint={t('hint')}
      permissionText={{ title: t('permission.title'), message: t('permission.message') }}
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
