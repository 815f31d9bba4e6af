import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { Camera, CameraPreviewProps } from '../camera';

function CameraPreview({ ref, isTorchOn, onReady, onError, style }: CameraPreviewProps) {
  const viewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capture() {
      if (!viewRef.current) throw new Error('capture was called on an unmounted camera preview');
      const picture = await viewRef.current.takePictureAsync();
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={viewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera: Camera = {
  getPermission: () => ExpoCamera.getCameraPermissionsAsync(),
  requestPermission: () => ExpoCamera.requestCameraPermissionsAsync(),
  Preview: CameraPreview,
};
