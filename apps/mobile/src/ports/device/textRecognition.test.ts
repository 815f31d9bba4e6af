import MlKitTextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import { textRecognition } from './textRecognition';

jest.mock('@react-native-ml-kit/text-recognition');

function recognizeLine(line: Pick<TextLine, 'elements' | 'frame'>) {
  const text = { text: '', recognizedLanguages: [] };
  const blocks = [{ ...text, lines: [{ ...text, ...line }] }];
  jest.mocked(MlKitTextRecognition.recognize).mockResolvedValue({ text: '', blocks });
  return textRecognition.recognize({ uri: 'file:///cache/page.jpg', width: 800, height: 1600 });
}

test('converts a frame in pixels to a fraction of the photo', async () => {
  const frame = { left: 200, top: 200, width: 400, height: 100 };

  const blocks = await recognizeLine({ elements: [{ text: 'Soupe', frame }] });

  const box = { x: 0.25, y: 0.125, w: 0.5, h: 0.0625 };
  expect(blocks).toEqual([{ lines: [{ elements: [{ text: 'Soupe', box }] }] }]);
});

test('clips a frame that extends past the photo', async () => {
  const frame = { left: -20, top: 1500, width: 220, height: 150 };

  const [block] = await recognizeLine({ elements: [{ text: 'Soupe', frame }] });

  expect(block.lines[0].elements[0].box).toEqual({ x: 0, y: 0.9375, w: 0.25, h: 0.0625 });
});

test('gives a word without a frame its share of the line', async () => {
  const frame = { left: 0, top: 0, width: 800, height: 100 };

  const [block] = await recognizeLine({ frame, elements: [{ text: 'une' }, { text: 'raie' }] });

  expect(block.lines[0].elements[1].box).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.0625 });
});

test('omits text that has no frame at all', async () => {
  expect(await recognizeLine({ elements: [{ text: 'raie' }] })).toEqual([]);
});
