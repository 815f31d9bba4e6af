import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';

import { resetFileSystem, storedFiles } from '../../testing/fileSystemMock';
import { photos } from './photos';

jest.mock('expo-file-system', () => jest.requireActual('../../testing/fileSystemMock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('react-native-compressor', () => ({ Image: { compress: jest.fn() } }));

const SOURCE_URI = 'file:///cache/source.jpg';

function mockDecodedImage(decodedSize: { width: number; height: number }) {
  let size = decodedSize;
  const release = jest.fn();
  const context = {
    release,
    resize(newSize: typeof size) {
      size = newSize;
      return context;
    },
    renderAsync: jest.fn(async () => ({
      ...size,
      release,
      saveAsync: async () => ({ uri: 'file:///cache/upright.jpg', ...size }),
    })),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return context;
}

beforeEach(() => {
  resetFileSystem();
  storedFiles.set(SOURCE_URI, 'photo');
});

describe('pick', () => {
  test.each([
    ['the chosen file', { canceled: false, assets: [{ uri: SOURCE_URI }] }, SOURCE_URI],
    ['null when cancelled', { canceled: true, assets: null }, null],
  ])('returns %s', async (_name, result, expectedUri) => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue(result as never);

    expect(await photos.pick()).toBe(expectedUri);
  });
});

describe('createUprightCopy', () => {
  test.each([
    [8064, 6048, { width: 3072, height: 2304 }],
    [6048, 8064, { width: 2304, height: 3072 }],
    [640, 480, { width: 640, height: 480 }],
    [20000, 2, { width: 3072, height: 1 }],
  ])('turns %i×%i into %j', async (width, height, expectedSize) => {
    mockDecodedImage({ width, height });

    expect(await photos.createUprightCopy(SOURCE_URI)).toMatchObject(expectedSize);
  });

  test('deletes the source, which may hold a location', async () => {
    mockDecodedImage({ width: 640, height: 480 });

    await photos.createUprightCopy(SOURCE_URI);

    expect(storedFiles.has(SOURCE_URI)).toBe(false);
  });

  test('releases the context and both bitmaps', async () => {
    const { release } = mockDecodedImage({ width: 8064, height: 6048 });

    await photos.createUprightCopy(SOURCE_URI);

    expect(release).toHaveBeenCalledTimes(3);
  });

  test('rejects a file that cannot be decoded', async () => {
    const { renderAsync } = mockDecodedImage({ width: 0, height: 0 });
    renderAsync.mockRejectedValue(new Error('Could not load the image'));

    await expect(photos.createUprightCopy(SOURCE_URI)).rejects.toThrow('Could not load the image');
  });
});

describe('createUploadCopy', () => {
  async function writeCompressedFile() {
    storedFiles.set('file:///cache/compressed.jpg', 'compressed');
    return 'file:///cache/compressed.jpg';
  }

  test('uploads the compressed file', async () => {
    jest.mocked(ImageCompressor.compress).mockImplementation(writeCompressedFile);

    const { uri, formPart } = await photos.createUploadCopy(SOURCE_URI);

    expect(formPart).toEqual({ uri, name: 'photo.jpg', type: 'image/jpeg' });
    expect(storedFiles.get(uri)).toBe('compressed');
  });

  test.each([
    ['a new file', writeCompressedFile],
    ['its input', async (inputUri: string) => inputUri],
  ])(
    'leaves only the photo after a discard when the compressor returns %s',
    async (_, compress) => {
      jest.mocked(ImageCompressor.compress).mockImplementation(compress);
      const { uri } = await photos.createUploadCopy(SOURCE_URI);

      await photos.discard(uri);

      expect([...storedFiles.keys()]).toEqual([SOURCE_URI]);
    },
  );
});
