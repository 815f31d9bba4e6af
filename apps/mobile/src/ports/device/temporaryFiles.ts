import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Returns an unused path in the cache directory. The file does not exist yet. */
export function createTemporaryJpeg(): File {
  return new File(Paths.cache, `${randomUUID()}.jpg`);
}

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
