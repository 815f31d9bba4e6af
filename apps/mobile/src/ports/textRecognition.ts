import type { RecognizedBlock } from '../text/types';
import type { Photo } from './photos';

export type TextRecognition = {
  /** Recognizes Latin script on the device. Returns no blocks when the photo has no text. */
  recognize(photo: Photo): Promise<RecognizedBlock[]>;
};
