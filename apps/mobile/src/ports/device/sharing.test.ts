import { shareAsync } from 'expo-sharing';

import { resetFileSystem, storedFiles } from '../../testing/fileSystemMock';
import { sharing } from './sharing';

jest.mock('expo-file-system', () => jest.requireActual('../../testing/fileSystemMock'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(resetFileSystem);

test('shares the file as plain text under its name', async () => {
  await sharing.shareTextFile({ name: 'words.txt', content: 'œuf' });

  expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/words.txt', {
    mimeType: 'text/plain',
    UTI: 'public.plain-text',
  });
});

test('replaces the content of an earlier export', async () => {
  await sharing.shareTextFile({ name: 'words.txt', content: 'œuf' });

  await sharing.shareTextFile({ name: 'words.txt', content: 'ışık' });

  expect(storedFiles.get('file:///cache/words.txt')).toBe('ışık');
});
