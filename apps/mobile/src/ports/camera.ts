import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type CameraPermission = {
  status: 'undetermined' | 'granted' | 'denied';
  /** False when the system no longer shows its prompt and only the Settings app can grant access. */
  canAskAgain: boolean;
};

export type CameraHandle = {
  /** Takes a photo and returns the URI of a temporary file for `Photos.createUprightCopy`. */
  capture(): Promise<string>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** Called once `capture` can be used. */
  onReady: () => void;
  /** Called when the camera cannot be started. */
  onError: () => void;
  style?: StyleProp<ViewStyle>;
};

export type Camera = {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  /** The back camera. It runs while it is mounted, and only one may be mounted at a time. */
  Preview: ComponentType<CameraPreviewProps>;
};
