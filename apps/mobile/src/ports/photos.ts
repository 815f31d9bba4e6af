import type { Size } from '../geometry';

/** The longest side, in pixels, of a photo that is recognized, shown or stored. */
export const MAX_PHOTO_SIZE = 3072;

/** The longest side, in pixels, of a photo that is sent to the server. */
export const MAX_UPLOAD_SIZE = 1280;

/** An upright JPEG without metadata, in a temporary file. Sizes are in pixels. */
export type Photo = { uri: string; width: number; height: number };

export type UploadCopy = {
  /** A temporary file that is never the source photo's, so it is safe to discard. */
  uri: string;
  /** The value for `FormData.append`. */
  formPart: Blob | { uri: string; name: string; type: string };
};

export type Photos = {
  /** Opens the photo library. Returns the URI of a temporary file, or null when cancelled. */
  pick(): Promise<string | null>;
  /**
   * Re-encodes a picked or captured file as a `Photo` of at most `MAX_PHOTO_SIZE`, and discards
   * the source file. Rejects when the file is not a readable image.
   */
  createUprightCopy(sourceUri: string): Promise<Photo>;
  /** Downscales a `Photo`'s file, temporary or stored, to at most `MAX_UPLOAD_SIZE`. */
  createUploadCopy(photoUri: string): Promise<UploadCopy>;
  /** Deletes a temporary file. Does nothing when it is already deleted. */
  discard(uri: string): Promise<void>;
};

/** Scales `size` down, never up, so that its longest side is at most `maxSize`. */
export function fitWithin({ width, height }: Size, maxSize: number): Size {
  const scale = Math.min(1, maxSize / Math.max(width, height));
  return { width: Math.round(width * scale) || 1, height: Math.round(height * scale) || 1 };
}
