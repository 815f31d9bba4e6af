import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera as ExpoCamera } from 'expo-camera';
import { createRef } from 'react';

import type { CameraHandle } from '../camera';
import { camera } from './camera';

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  class CameraView extends Component {
    takePictureAsync = async () => ({ uri: 'file:///cache/Camera/1.jpg' });
    render() {
      return <View testID="camera-view" {...this.props} />;
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

function renderPreview(isTorchOn = false) {
  const props = { ref: createRef<CameraHandle>(), onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Preview isTorchOn={isTorchOn} {...props} />);
  return props;
}

test('reports a denial that only Settings can lift', async () => {
  const permission = { status: 'denied', canAskAgain: false };
  jest.mocked(ExpoCamera.requestCameraPermissionsAsync).mockResolvedValue(permission as never);

  expect(await camera.requestPermission()).toEqual(permission);
});

test("returns the captured picture's URI", async () => {
  const { ref } = renderPreview();

  expect(await ref.current?.capture()).toBe('file:///cache/Camera/1.jpg');
});

test('turns the torch on', () => {
  renderPreview(true);

  expect(screen.getByTestId('camera-view')).toHaveProp('enableTorch', true);
});

test.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
] as const)('reports %s through %s', (eventName, callbackName) => {
  const props = renderPreview();

  fireEvent(screen.getByTestId('camera-view'), eventName);

  expect(props[callbackName]).toHaveBeenCalledTimes(1);
});
