import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts, type Photo } from '../../ports';
import { runWithParentPin } from '../../stores/parentPin';
import { useWordLanguage } from '../../stores/wordLanguage';
import { Button } from '../buttons/Button';
import { showErrorSnackbar } from '../feedback/showErrorSnackbar';
import { StateView, type StateViewProps } from '../feedback/StateView';
import { LanguageChip } from '../inputs/LanguageChip';
import { Screen } from '../layout/Screen';
import { ScreenTitle } from '../layout/ScreenTitle';
import { ProfileButton } from '../profile/ProfileButton';
import { PhotoScreen } from './PhotoScreen';
import { useCameraPermission } from './useCameraPermission';
import { usePhotoLoader } from './usePhotoLoader';
import { Viewfinder } from './Viewfinder';

type Props = {
  /** The screen's title while there is no viewfinder. */
  title: string;
  /** Shown above the shutter. */
  hint: string;
  /** Says why the screen needs the camera. */
  permissionText: { title: string; message: string };
  /** Receives a temporary file, which the caller stores or discards. */
  onPhoto: (photo: Photo) => void;
};

function CaptureToolbar() {
  const [language, setLanguage] = useWordLanguage();

  return (
    <>
      <LanguageChip variant="overlay" value={language} onChange={setLanguage} />
      <ProfileButton />
    </>
  );
}

/** A whole screen that gets one photo from the camera or the photo library. */
export function PhotoCapture({ title, hint, permissionText, onPhoto }: Props) {
  const { t } = useTranslation(['camera', 'common']);
  const { photos, system } = usePorts();
  const { permission, requestPermission } = useCameraPermission();
  const { isLoading, isUndecodable, loadPhoto, clearError } = usePhotoLoader(onPhoto);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const importPhoto = () => void loadPhoto(() => photos.pick());

  const renderState = (state: StateViewProps, actionLabel: string, onAction: () => void) => (
    <Screen header={<ScreenTitle title={title} trailing={<ProfileButton />} />}>
      <StateView {...state}>
        <Button label={actionLabel} onPress={onAction} />
        <Button
          label={t('import')}
          icon="images-outline"
          variant="tonal"
          isLoading={isLoading}
          onPress={importPhoto}
        />
      </StateView>
    </Screen>
  );

  if (!permission) return <PhotoScreen toolbar={<CaptureToolbar />} />;
  if (isUndecodable) {
    const text = { title: t('undecodable.title'), message: t('undecodable.message') };
    return renderState(
      { illustration: 'picture', isAlert: true, ...text },
      t('useCamera'),
      clearError,
    );
  }
  if (permission.status !== 'granted') {
    const state = { illustration: 'camera', ...permissionText } as const;
    return permission.canAskAgain
      ? renderState(state, t('useCamera'), () => requestPermission().catch(showErrorSnackbar))
      : renderState(state, t('openSettings'), () =>
          runWithParentPin('outsideLink', () => system.openSettings()).catch(showErrorSnackbar),
        );
  }
  if (hasCameraFailed) {
    const text = { title: t('unavailable.title'), message: t('unavailable.message') };
    return renderState(
      { illustration: 'camera', isAlert: true, ...text },
      t('common:actions.retry'),
      () => setHasCameraFailed(false),
    );
  }
  return (
    <Viewfinder
      toolbar={<CaptureToolbar />}
      hint={hint}
      isLoading={isLoading}
      onCapture={loadPhoto}
      onImport={importPhoto}
      onCameraError={() => setHasCameraFailed(true)}
    />
  );
}
