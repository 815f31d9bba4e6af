import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoCapture, useTemporaryPhoto } from '../../../components/camera';
import { ScanResult } from '../components/ScanResult';

export function ScanScreen() {
  const { t } = useTranslation(['scan', 'common']);
  const [photo, setPhoto] = useTemporaryPhoto();
  const closeScan = useCallback(() => setPhoto(null), [setPhoto]);

  if (photo) return <ScanResult photo={photo} onClose={closeScan} />;
  return (
    <PhotoCapture
      title={t('common:tabs.scan')}
      hint={t('hint')}
      permissionText={{ title: t('permission.title'), message: t('permission.message') }}
      onPhoto={setPhoto}
    />
  );
}
