import { screen } from '@testing-library/react-native';

import { createFakePorts } from '../../testing/fakePorts';
import { renderScreen } from '../../testing/renderScreen';
import { SpeakButton } from './SpeakButton';

async function pressListen(speak) {
  const speech = { speak: jest.fn(speak), stop: jest.fn() };
  const { user } = renderScreen(<SpeakButton text="écluse" language="fr" />, {
    ports: createFakePorts({ speech }),
  });
  await user.press(screen.getByRole('button', { name: 'Listen: écluse' }));
  return speech;
}

test('speaks the text in its own language', async () => {
  const speech = await pressListen(async () => 'ended');

  expect(speech.speak.mock.calls).toEqual([['écluse', 'fr']]);
});

test('says so when the phone has no voice for the language', async () => {
  await pressListen(async () => 'noVoice');

  expect(await screen.findByText(/This phone has no French voice/)).toBeOnTheScreen();
});

test('stops speaking when it unmounts', async () => {
  const speech = await pressListen(() => new Promise(() => {}));

  screen.unmount();

  expect(speech.stop).toHaveBeenCalledTimes(1);
});

test('does not stop the utterance that replaced its own', async () => {
  const speech = await pressListen(async () => 'ended');

  screen.unmount();

  expect(speech.stop).not.toHaveBeenCalled();
});
