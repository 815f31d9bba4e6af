import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { CameraPreviewProps, Files, Ports, SecureStorage } from '../ports';

export type FakePorts = { [Name in keyof Ports]: jest.Mocked<Ports[Name]> };

export type PortOverrides = { [Name in keyof Ports]?: Partial<Ports[Name]> };

export const FAKE_PHOTO = { uri: 'file:///cache/upright.jpg', width: 1200, height: 1600 };

function FakeCameraPreview({ ref, isTorchOn, onReady, style }: CameraPreviewProps) {
  useImperativeHandle(ref, () => ({ capture: async () => 'file:///cache/captured.jpg' }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera-preview" aria-selected={isTorchOn} style={style} />;
}

function createFakeFiles(): Files {
  const paths = new Set<string>();
  return {
    storePhoto: jest.fn(async (_sourceUri, path) => void paths.add(path)),
    download: jest.fn(async ({ path }) => void paths.add(path)),
    resolveUri: jest.fn(async (path) => (paths.has(path) ? `file:///documents/${path}` : null)),
    delete: jest.fn(async (path) => {
      for (const storedPath of paths) {
        if (storedPath === path || storedPath.startsWith(`${path}/`)) paths.delete(storedPath);
      }
    }),
  };
}

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key) => values.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    deleteItem: jest.fn(async (key) => void values.delete(key)),
  };
}

/** Creates ports whose methods are Jest mocks that succeed. `overrides` replaces single methods. */
export function createFakePorts(overrides: PortOverrides = {}): FakePorts {
  const permission = { status: 'granted', canAskAgain: true };
  const purchase = { status: 'completed', purchaseToken: 'purchase-token' };
  const uploadUri = 'file:///cache/upload.jpg';
  const ports: Ports = {
    billing: {
      getPlan: jest.fn().mockResolvedValue('free'),
      getOffer: jest.fn().mockResolvedValue({ price: '€4.99', period: 'month' }),
      purchase: jest.fn().mockResolvedValue(purchase),
      restore: jest.fn().mockResolvedValue(purchase),
      ...overrides.billing,
    },
    browserSignIn: {
      requestTokens: jest
        .fn()
        .mockResolvedValue({ accessToken: 'access-token', refreshToken: 'refresh-token' }),
      ...overrides.browserSignIn,
    },
    camera: {
      getPermission: jest.fn().mockResolvedValue(permission),
      requestPermission: jest.fn().mockResolvedValue(permission),
      Preview: FakeCameraPreview,
      ...overrides.camera,
    },
    files: { ...createFakeFiles(), ...overrides.files },
    photos: {
      pick: jest.fn().mockResolvedValue('file:///cache/picked.jpg'),
      createUprightCopy: jest.fn().mockResolvedValue(FAKE_PHOTO),
      createUploadCopy: jest.fn().mockResolvedValue({
        uri: uploadUri,
        formPart: { uri: uploadUri, name: 'photo.jpg', type: 'image/jpeg' },
      }),
      discard: jest.fn().mockResolvedValue(undefined),
      ...overrides.photos,
    },
    secureStorage: { ...createFakeSecureStorage(), ...overrides.secureStorage },
    sharing: { shareTextFile: jest.fn().mockResolvedValue(undefined), ...overrides.sharing },
    speech: {
      speak: jest.fn().mockResolvedValue('ended'),
      stop: jest.fn().mockResolvedValue(undefined),
      ...overrides.speech,
    },
    system: {
      openSettings: jest.fn().mockResolvedValue(undefined),
      openWebPage: jest.fn().mockResolvedValue(undefined),
      ...overrides.system,
    },
    textRecognition: { recognize: jest.fn().mockResolvedValue([]), ...overrides.textRecognition },
  };
  return ports as FakePorts;
}
