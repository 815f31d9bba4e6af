import { act, screen } from '@testing-library/react-native';

import { useParentPinStore } from '../../../stores/parentPin';
import { authMock } from '../../../testing/apiMock';
import { buildAccount } from '../../../testing/factories';
import { PARENT_PIN, renderApp } from '../../../testing/renderApp';

async function openPinSetup(parentPin?: string) {
  const app = await renderApp({ parentPin });
  await app.pressControl('Settings', 'tab');
  await app.pressControl(/Parent PIN/);
  return app;
}

test('starts over when the two entries differ', async () => {
  const { enterPin } = await openPinSetup();

  await enterPin('1234');
  await enterPin('1243');

  expect(screen.getByText('The PINs didn’t match. Choose one again.')).toBeOnTheScreen();
});

test('deletes the last digit', async () => {
  const { enterPin, pressControl } = await openPinSetup();

  await enterPin('123');
  await pressControl('Delete the last digit');

  expect(screen.getByLabelText('2 of 4 digits entered')).toBeOnTheScreen();
});

test('replaces the PIN after the current one', async () => {
  const { enterPin } = await openPinSetup(PARENT_PIN);

  await enterPin(PARENT_PIN);
  await screen.findByText('Choose a parent PIN');
  await enterPin('86428642');

  expect(await screen.findByText(/^PIN saved/)).toBeOnTheScreen();
  expect(useParentPinStore.getState().pin).toBe('8642');
});

test('counts down the tries after a wrong PIN', async () => {
  const { enterPin } = await openPinSetup(PARENT_PIN);

  await enterPin('0000');

  expect(await screen.findByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
});

test('disables the keys after the fifth wrong PIN', async () => {
  const { enterPin } = await openPinSetup(PARENT_PIN);
  act(() => useParentPinStore.setState({ failedAttemptCount: 4 }));

  await enterPin('0000');

  expect(await screen.findByText('Too many wrong tries.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('Forgot PIN signs in with the account’s address and then takes a new PIN', async () => {
  const { pressControl, ports } = await openPinSetup(PARENT_PIN);

  await pressControl('Forgot PIN?');

  expect(await screen.findByText('Choose a parent PIN')).toBeOnTheScreen();
  expect(ports.browserSignIn.requestTokens).toHaveBeenCalledWith({
    language: 'en',
    loginHint: 'reader@example.com',
  });
});

test('Forgot PIN refuses another account', async () => {
  const { pressControl } = await openPinSetup(PARENT_PIN);
  authMock.onGet('/account').reply(200, buildAccount({ id: 'other-account' }));

  await pressControl('Forgot PIN?');

  expect(await screen.findByText(/^That’s another account/)).toBeOnTheScreen();
});
