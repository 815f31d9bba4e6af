import { screen } from '@testing-library/react-native';

import { ApiError } from '../../../api/ApiError';
import { buildChildProfile, buildProfile } from '../../../testing/factories';
import { createFakePorts } from '../../../testing/fakePorts';
import { renderApp } from '../../../testing/renderApp';

test.each([
  ['Create profile', []],
  ['Who’s reading?', [buildProfile()]],
  ['Choose a parent PIN', [buildChildProfile()]],
])('signing in leads to "%s"', async (title, profiles) => {
  const { pressControl } = await renderApp({ isSignedIn: false, profiles });

  await pressControl('Sign in');

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test.each([
  [new ApiError('offline'), "You're offline"],
  [new ApiError('invalid_grant'), /That sign-in has expired/],
  [new Error('Authorization failed: access_denied'), 'Something went wrong, try again'],
])('shows %s inline', async (error, message) => {
  const ports = createFakePorts();
  ports.browserSignIn.requestTokens.mockRejectedValue(error);
  const { pressControl } = await renderApp({ isSignedIn: false, ports });

  await pressControl('Sign in');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('signs in on a second try after the browser was closed', async () => {
  const ports = createFakePorts();
  ports.browserSignIn.requestTokens.mockResolvedValueOnce(null);
  const { pressControl } = await renderApp({ isSignedIn: false, ports });

  await pressControl('Sign in');
  await pressControl('Sign in');

  expect(await screen.findByText('Who’s reading?')).toBeOnTheScreen();
});

test('opens the privacy page in the interface language', async () => {
  const { pressControl, ports } = await renderApp({ isSignedIn: false });

  await pressControl('Privacy', 'link');

  expect(ports.system.openWebPage).toHaveBeenCalledWith('/privacy?lang=en');
});
