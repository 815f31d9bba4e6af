import MlKitTextRecognition, {
  TextRecognitionScript,
  type Frame,
  type TextLine,
} from '@react-native-ml-kit/text-recognition';

import type { Box } from '../../text/types';
import type { Photo } from '../photos';
import type { TextRecognition } from '../textRecognition';

function clampToUnit(value: number): number {
  return Math.min(1, Math.max(0, value));
}

/** A frame is in pixels, and can extend past the photo when a word touches its edge. */
function convertFrame(frame: Frame, photo: Photo): Box {
  const x = clampToUnit(frame.left / photo.width);
  const y = clampToUnit(frame.top / photo.height);
  const right = clampToUnit((frame.left + frame.width) / photo.width);
  const bottom = clampToUnit((frame.top + frame.height) / photo.height);
  return { x, y, w: right - x, h: bottom - y };
}

/** Android can omit a word's frame. The word then gets its share of the line's frame. */
function estimateFrame({ frame, elements }: TextLine, elementIndex: number): Frame | undefined {
  if (!frame) return undefined;
  const words = elements.map((element) => element.text);
  const characterWidth = frame.width / words.join(' ').length;
  const startIndex = words.slice(0, elementIndex).join('').length + elementIndex;
  return {
    ...frame,
    left: frame.left + startIndex * characterWidth,
    width: (words[elementIndex] ?? '').length * characterWidth,
  };
}

function convertElements(line: TextLine, photo: Photo): { text: string; box: Box }[] {
  return line.elements.flatMap((element, elementIndex) => {
    const frame = element.frame ?? estimateFrame(line, elementIndex);
    return frame ? [{ text: element.text, box: convertFrame(frame, photo) }] : [];
  });
}

export const textRecognition: TextRecognition = {
  async recognize(photo) {
    const { blocks } = await MlKitTextRecognition.recognize(photo.uri, TextRecognitionScript.LATIN);
    return blocks
      .map((block) => ({
        lines: block.lines
          .map((line) => ({ elements: convertElements(line, photo) }))
          .filter((line) => line.elements.length > 0),
      }))
      .filter((block) => block.lines.length > 0);
  },
};
