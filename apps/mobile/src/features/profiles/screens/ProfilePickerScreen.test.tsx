import { act, screen } from '@testing-library/react-native';

import { getProfilesKey } from '../../../api/profiles';
import { queryClient } from '../../../api/queryClient';
import { apiMock } from '../../../testing/apiMock';
import {
  ACCOUNT_ID,
  buildChildProfile,
  buildProAccount,
  buildProfile,
} from '../../../testing/factories';
import { renderScreen } from '../../../testing/renderScreen';
import { ProfilePickerScreen } from './ProfilePickerScreen';

/** Render the picker with nothing cached, and `reply` as the answer to `GET /profiles`. */
async function renderUncachedPicker(reply) {
  const { user } = renderScreen(<ProfilePickerScreen />);
  apiMock.onGet('/profiles').reply(reply);
  await act(async () => void queryClient.resetQueries({ queryKey: getProfilesKey(ACCOUNT_ID) }));
  return user;
}

test('describes each profile', () => {
  const profiles = [buildProfile(), buildChildProfile()];
  renderScreen(<ProfilePickerScreen />, { account: buildProAccount(), profiles });

  expect(screen.getByRole('button', { name: 'Elif, Adult, French, B1, in use' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Deniz, Age 6–9, French, A1' })).toBeOnTheScreen();
});

test('Add profile opens the form below the cap', async () => {
  const { user, navigationActions } = renderScreen(<ProfilePickerScreen />, {
    account: buildProAccount(),
  });

  await user.press(screen.getByRole('button', { name: 'Add profile' }));

  expect(navigationActions).toMatchObject([{ name: 'ProfileForm' }]);
});

test('Add profile is announced as unavailable at the cap, and opens Plans', async () => {
  const { user, navigationActions } = renderScreen(<ProfilePickerScreen />);

  await user.press(screen.getByRole('button', { name: /Add profile.*Unavailable/ }));

  expect(navigationActions).toMatchObject([{ name: 'Plans' }]);
});

test('marks a read-only profile and says why', () => {
  const profiles = [buildProfile(), buildChildProfile({ isReadOnly: true })];
  renderScreen(<ProfilePickerScreen />, { profiles });

  expect(screen.getByRole('button', { name: /^Deniz.*Read-only$/ })).toBeOnTheScreen();
  expect(screen.getByText('The free plan has one reader')).toBeOnTheScreen();
});

test('a tile opens the form while editing', async () => {
  const { user, navigationActions } = renderScreen(<ProfilePickerScreen />);

  await user.press(screen.getByRole('button', { name: 'Edit profiles' }));
  await user.press(screen.getByRole('button', { name: 'Edit Elif' }));

  expect(navigationActions).toMatchObject([
    { name: 'ProfileForm', params: { profileId: buildProfile().id } },
  ]);
});

test('shows a spinner while the profiles load', async () => {
  await renderUncachedPicker(() => new Promise(() => undefined));

  expect(await screen.findByRole('progressbar', { name: 'Loading…' })).toBeOnTheScreen();
});

test('Retry loads the profiles after a failure', async () => {
  const user = await renderUncachedPicker(() => [503]);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiMock.onGet('/profiles').reply(200, [buildProfile()]);

  await user.press(retryButton);

  expect(await screen.findByText('Elif')).toBeOnTheScreen();
});
