import { useRoute } from '@react-navigation/native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../../../apps/mobile/src/ports';
import { useWordLanguage } from '../../../../apps/mobile/src/stores/wordLanguage';
import { samplePages } from '../../../samples';
import { setDevControls, useDevControls } from '../controls/devControls';
import { getSampleUri } from '../testData/sampleImages';

/** Returns the selected scene on the Scene tab, and a page on any other screen. */
function useSampleUri(): string {
  const { pageId, sceneId } = useDevControls();
  const [language] = useWordLanguage();
  const isScene = useRoute().name === 'SceneCapture';
  const pageInLanguage = samplePages.find((page) => page.language === language);
  return getSampleUri(isScene ? sceneId : (pageId ?? pageInLanguage?.id ?? 'en-book'));
}

function FakeCameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const uri = useSampleUri();
  const isUnavailable = useDevControls((controls) => controls.cameraAccess === 'unavailable');
  useImperativeHandle(ref, () => ({ capture: async () => uri }));
  useEffect(() => {
    if (isUnavailable) onError();
  }, [isUnavailable, onError]);

  return (
    <View style={style}>
      <div className={isTorchOn ? 'viewfinder torch' : 'viewfinder'}>
        {!isUnavailable && <img src={uri} alt="" onLoad={onReady} />}
      </div>
    </View>
  );
}

async function getPermission(): Promise<CameraPermission> {
  const { cameraAccess } = useDevControls.getState();
  const status = cameraAccess === 'unavailable' ? 'granted' : cameraAccess;
  return { status, canAskAgain: status !== 'denied' };
}

export const camera: Camera = {
  getPermission,
  requestPermission() {
    if (useDevControls.getState().cameraAccess === 'undetermined') {
      setDevControls({ cameraAccess: 'granted' });
    }
    return getPermission();
  },
  Preview: FakeCameraPreview,
};
