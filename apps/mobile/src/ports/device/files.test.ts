import { File, resetFileSystem, storedFiles } from '../../testing/fileSystemMock';
import { files } from './files';

jest.mock('expo-file-system', () => jest.requireActual('../../testing/fileSystemMock'));

const PHOTO_URI = 'file:///cache/photo.jpg';
const DOWNLOAD = { url: 'https://api.test/images/1', accessToken: 'token', path: 'a/images/1.jpg' };

/** Like the native modules, resolves with a new `File` for the destination. */
function mockDownload(content: string, error?: Error) {
  File.downloadFileAsync.mockImplementation(async (_url, destination) => {
    destination.write(content);
    if (error) throw error;
    return new File(destination.uri);
  });
}

beforeEach(() => {
  resetFileSystem();
  storedFiles.set(PHOTO_URI, 'photo');
});

test('stores a photo in a new directory and keeps the source', async () => {
  await files.storePhoto(PHOTO_URI, 'a/scenes/1.jpg');

  expect([...storedFiles.keys()]).toEqual([PHOTO_URI, 'file:///documents/a/scenes/1.jpg']);
});

test('replaces a photo that is stored again', async () => {
  await files.storePhoto(PHOTO_URI, 'a/scenes/1.jpg');
  storedFiles.set(PHOTO_URI, 'retaken');

  await files.storePhoto(PHOTO_URI, 'a/scenes/1.jpg');

  expect(storedFiles.get('file:///documents/a/scenes/1.jpg')).toBe('retaken');
});

test('resolves a path against the current documents directory', async () => {
  await files.storePhoto(PHOTO_URI, 'a/scenes/1.jpg');

  expect(await files.resolveUri('a/scenes/1.jpg')).toBe('file:///documents/a/scenes/1.jpg');
});

test('resolves a missing file to null', async () => {
  expect(await files.resolveUri('a/scenes/1.jpg')).toBeNull();
});

test('stores a download at its path', async () => {
  mockDownload('image');

  await files.download(DOWNLOAD);

  expect(storedFiles.get('file:///documents/a/images/1.jpg')).toBe('image');
});

test('sends the access token with a download', async () => {
  mockDownload('image');

  await files.download(DOWNLOAD);

  expect(File.downloadFileAsync).toHaveBeenLastCalledWith(DOWNLOAD.url, expect.anything(), {
    headers: { Authorization: 'Bearer token' },
  });
});

test('leaves no partial file after an interrupted download', async () => {
  mockDownload('ima', new Error('Connection reset'));

  await expect(files.download(DOWNLOAD)).rejects.toThrow('Connection reset');

  expect([...storedFiles.keys()]).toEqual([PHOTO_URI]);
});

test.each([
  ['a file', 'a/scenes/1.jpg', null],
  ['a directory with its contents', 'a', null],
  ['nothing when the path does not exist', 'b', 'file:///documents/a/scenes/1.jpg'],
])('deletes %s', async (_name, path, expectedUri) => {
  await files.storePhoto(PHOTO_URI, 'a/scenes/1.jpg');

  await files.delete(path);

  expect(await files.resolveUri('a/scenes/1.jpg')).toBe(expectedUri);
});
