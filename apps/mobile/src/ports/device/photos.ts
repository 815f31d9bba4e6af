import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image as ImageCompressor } from 'react-native-compressor';

import { fitWithin, MAX_PHOTO_SIZE, MAX_UPLOAD_SIZE, type Photo, type Photos } from '../photos';
import { createTemporaryJpeg, deleteFile } from './temporaryFiles';

/** Decoding applies the EXIF orientation, and encoding writes none of the source's metadata. */
async function encodeUprightJpeg(sourceUri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(sourceUri);
  // A 48-megapixel bitmap takes 200 MB, so bitmaps are released without waiting for the collector.
  const nativeObjects: { release(): void }[] = [context];
  try {
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const resized = await context.resize(fitWithin(original, MAX_PHOTO_SIZE)).renderAsync();
    nativeObjects.push(resized);
    const { uri, width, height } = await resized.saveAsync({
      format: SaveFormat.JPEG,
      compress: 0.9,
    });
    return { uri, width, height };
  } finally {
    nativeObjects.forEach((nativeObject) => nativeObject.release());
  }
}

export const photos: Photos = {
  async pick() {
    // The system picker needs no permission, and returns a copy in the cache directory.
    const result = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return result.assets?.[0]?.uri ?? null;
  },

  async createUprightCopy(sourceUri) {
    try {
      return await encodeUprightJpeg(sourceUri);
    } finally {
      deleteFile(sourceUri);
    }
  },

  async createUploadCopy(photoUri) {
    // The compressor returns its input when it cannot shrink it, so it never gets the photo itself.
    const inputFile = createTemporaryJpeg();
    const uploadFile = createTemporaryJpeg();
    try {
      await new File(photoUri).copy(inputFile);
      const compressedUri = await ImageCompressor.compress(inputFile.uri, {
        compressionMethod: 'manual',
        maxWidth: MAX_UPLOAD_SIZE,
        maxHeight: MAX_UPLOAD_SIZE,
        quality: 0.8,
        output: 'jpg',
      });
      await new File(compressedUri).move(uploadFile);
    } finally {
      deleteFile(inputFile.uri);
    }
    const { uri } = uploadFile;
    return { uri, formPart: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
  },

  async discard(uri) {
    deleteFile(uri);
  },
};
