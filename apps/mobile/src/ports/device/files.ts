import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';
import { createTemporaryJpeg, deleteFile } from './temporaryFiles';

function prepareDestination(path: string): File {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const files: Files = {
  async storePhoto(sourceUri, path) {
    await new File(sourceUri).copy(prepareDestination(path), { overwrite: true });
  },

  async download({ url, accessToken, path }) {
    // On Android, an interrupted download leaves a partial file at its destination.
    const temporaryFile = createTemporaryJpeg();
    try {
      const headers = { Authorization: `Bearer ${accessToken}` };
      const downloadedFile = await File.downloadFileAsync(url, temporaryFile, { headers });
      await downloadedFile.move(prepareDestination(path), { overwrite: true });
    } finally {
      deleteFile(temporaryFile.uri);
    }
  },

  async resolveUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async delete(path) {
    // `exists` is false for an entry of the other kind.
    for (const entry of [new Directory(Paths.document, path), new File(Paths.document, path)]) {
      if (entry.exists) entry.delete();
    }
  },
};
