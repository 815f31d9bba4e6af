import { useRoute } from '@react-navigation/native';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraPermission,
  CameraPreviewProps,
} from '../../../../apps/mobile/src/ports';
import { useWordLanguage } from '../../../../apps/mobile/src/stores/wordLanguage';
import type { Language } from '../../../../apps/mobile/src/text/types';
import { samplePages } from '../../../samples';
import { setDevControls, useDevControls } from '../controls/devControls';
import { getSampleUri } from '../testData/sampleImages';
import { setExpectedLanguage } from './textRecognition';

/** Returns the selected scene on the Scene tab, and a page on any other screen. */
function useSampleUri(language: Language): string {
  const { pageId, sceneId } = useDevControls();
  const isScene = useRoute().name === 'SceneCapture';
  const pageInLanguage = samplePages.find((page) => page.language === language);
  return getSampleUri(isScene ? sceneId : (pageId ?? pageInLanguage?.id ?? 'en-book'));
}

function FakeCameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const [language] = useWordLanguage();
  const uri = useSampleUri(language);
  const isUnavailable = useDevControls((controls) => controls.cameraAccess === 'unavailable');
  useImperativeHandle(ref, () => ({ capture: async () => uri }));
  useEffect(() => setExpectedLanguage(language), [language]);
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
