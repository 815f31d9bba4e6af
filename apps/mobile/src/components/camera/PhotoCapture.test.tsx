import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { createFakePorts, FAKE_PHOTO } from '../../testing/fakePorts';
import { renderScreen } from '../../testing/renderScreen';
import { PhotoCapture } from './PhotoCapture';

const DENIED = { status: 'denied', canAskAgain: false };
const PERMISSION_TEXT = { title: 'Camera needed', message: 'It finds the words.' };

function renderCapture(portOverrides = {}) {
  const onPhoto = jest.fn();
  const ports = createFakePorts(portOverrides);
  const { user, pressButton } = renderScreen(
    <PhotoCapture title="Scan" hint="Aim" permissionText={PERMISSION_TEXT} onPhoto={onPhoto} />,
    { ports },
  );

  return { user, ports, onPhoto, pressButton };
}

function setIsInForeground(isInForeground) {
  return act(async () => focusManager.setFocused(isInForeground));
}

afterEach(() => setIsInForeground(undefined));

test.each([
  ['Take photo', 'file:///cache/captured.jpg'],
  ['Import from photos', 'file:///cache/picked.jpg'],
])('%s yields an upright copy', async (buttonName, sourceUri) => {
  const { ports, onPhoto, pressButton } = renderCapture();

  await pressButton(buttonName);

  expect(ports.photos.createUprightCopy).toHaveBeenCalledWith(sourceUri);
  expect(onPhoto).toHaveBeenCalledWith(FAKE_PHOTO);
});

test('a cancelled import returns to the viewfinder', async () => {
  const { onPhoto, pressButton } = renderCapture({ photos: { pick: async () => null } });

  await pressButton('Import from photos');

  expect(screen.getByRole('button', { name: 'Import from photos' })).toBeEnabled();
  expect(onPhoto).not.toHaveBeenCalled();
});

test('an undecodable file is reported', async () => {
  const createUprightCopy = jest.fn().mockRejectedValue(new Error());
  const { pressButton } = renderCapture({ photos: { createUprightCopy } });

  await pressButton('Import from photos');

  expect(await screen.findByText('This photo won’t open')).toBeVisible();
});

test('the torch can be switched on', async () => {
  const { user } = renderCapture();

  await user.press(await screen.findByRole('switch', { name: 'Torch' }));

  expect(screen.getByTestId('camera-preview')).toBeSelected();
});

test('the camera stops in the background', async () => {
  renderCapture();
  await screen.findByTestId('camera-preview');

  await setIsInForeground(false);

  expect(screen.queryByTestId('camera-preview')).toBeNull();
});

test('granting the permission starts the camera', async () => {
  const getPermission = async () => ({ status: 'undetermined', canAskAgain: true });
  const { pressButton } = renderCapture({ camera: { getPermission } });

  await pressButton('Use the camera');

  expect(await screen.findByTestId('camera-preview')).toBeVisible();
});

test('a denied permission links to Settings', async () => {
  const { ports, pressButton } = renderCapture({ camera: { getPermission: async () => DENIED } });

  await pressButton('Open Settings');

  expect(ports.system.openSettings).toHaveBeenCalled();
});

test('a permission granted in Settings starts the camera on return', async () => {
  const getPermission = jest
    .fn()
    .mockResolvedValueOnce(DENIED)
    .mockResolvedValue({ status: 'granted' });
  renderCapture({ camera: { getPermission } });
  await screen.findByText('Camera needed');

  await setIsInForeground(false);
  await setIsInForeground(true);

  expect(await screen.findByTestId('camera-preview')).toBeVisible();
});

test('a camera that fails to start is reported', async () => {
  function FailingPreview({ onError }) {
    useEffect(onError, [onError]);
    return null;
  }

  renderCapture({ camera: { Preview: FailingPreview } });

  expect(await screen.findByText('The camera didn’t start')).toBeVisible();
});
