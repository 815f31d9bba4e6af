import * as ExpoSpeech from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(async () => [{ language: 'fr-CA' }, { language: 'de' }]),
  speak: jest.fn((_text, options) => options.onDone()),
  stop: jest.fn(),
}));

const speak = jest.mocked(ExpoSpeech.speak);

beforeEach(() => jest.clearAllMocks());

test.each(['fr', 'de'] as const)('speaks %s with any regional voice', async (language) => {
  await speech.speak('mot', language);

  expect(speak).toHaveBeenCalledWith('mot', expect.objectContaining({ language }));
});

test('reports a missing voice instead of speaking in another language', async () => {
  expect(await speech.speak('ışık', 'tr')).toBe('noVoice');
  expect(speak).not.toHaveBeenCalled();
});

test('stops the previous utterance instead of queueing behind it', async () => {
  await speech.speak('mot', 'fr');

  const [stopOrder] = jest.mocked(ExpoSpeech.stop).mock.invocationCallOrder;
  expect(stopOrder).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('resolves when the utterance is stopped', async () => {
  speak.mockImplementationOnce((_text, options) => options?.onStopped?.());

  expect(await speech.speak('mot', 'fr')).toBe('ended');
});

test('rejects on an engine error', async () => {
  speak.mockImplementationOnce((_text, options) => options?.onError?.(new Error('Engine failed')));

  await expect(speech.speak('mot', 'fr')).rejects.toThrow('Engine failed');
});
