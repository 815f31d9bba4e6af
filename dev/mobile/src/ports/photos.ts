import {
  fitWithin,
  MAX_PHOTO_SIZE,
  MAX_UPLOAD_SIZE,
  type Photo,
  type Photos,
} from '../../../../apps/mobile/src/ports';

/** The URI that each upright copy was made from, by the copy's URI. */
export const sourceUris = new Map<string, string>();

/** Decoding applies the EXIF orientation, and a canvas keeps no metadata. */
async function encodeJpeg(uri: string, maxSize: number): Promise<Photo & { blob: Blob }> {
  const response = await fetch(uri);
  const bitmap = await createImageBitmap(await response.blob());
  const { width, height } = fitWithin(bitmap, maxSize);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error(`No 2D context is available for a ${width}×${height} canvas`);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.9 });
  return { blob, uri: URL.createObjectURL(blob), width, height };
}

export const photos: Photos = {
  pick: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = 'image/*';
      input.oncancel = () => resolve(null);
      input.onchange = () => resolve(input.files?.[0] ? URL.createObjectURL(input.files[0]) : null);
      input.click();
    }),

  async createUprightCopy(sourceUri) {
    try {
      const { uri, width, height } = await encodeJpeg(sourceUri, MAX_PHOTO_SIZE);
      sourceUris.set(uri, sourceUri);
      return { uri, width, height };
    } finally {
      URL.revokeObjectURL(sourceUri);
    }
  },

  async createUploadCopy(photoUri) {
    const { uri, blob } = await encodeJpeg(photoUri, MAX_UPLOAD_SIZE);
    return { uri, formPart: new File([blob], 'photo.jpg', { type: blob.type }) };
  },

  async discard(uri) {
    sourceUris.delete(uri);
    URL.revokeObjectURL(uri);
  },
};
