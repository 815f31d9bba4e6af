import { act, screen } from '@testing-library/react-native';

import { invalidateProfiles } from '../../api/profiles';
import { apiMock } from '../../testing/apiMock';
import {
  ACCOUNT_ID,
  buildChildProfile,
  buildProAccount,
  buildProfile,
} from '../../testing/factories';
import { createFakePorts } from '../../testing/fakePorts';
import { PARENT_PIN, renderApp } from '../../testing/renderApp';
import { storeSavedWords } from '../../testing/words';

const CHILD = buildChildProfile();
const FAMILY = {
  account: buildProAccount(),
  profiles: [CHILD, buildProfile()],
  parentPin: PARENT_PIN,
};

async function openChildSettings() {
  await storeSavedWords({ accountId: ACCOUNT_ID, profileId: CHILD.id }, [{}]);
  const app = await renderApp(FAMILY);
  await app.pressControl('Settings', 'tab');
  return app;
}

test.each([
  ['open an adult profile', ['Switch', /^Elif,/]],
  ['change profiles', ['Edit profile']],
  ['change profiles', ['Switch', 'Add profile']],
  ['change profiles', ['Switch', 'Edit profiles', 'Edit Elif']],
  ['make or restore a purchase', [/^Plan/, 'Restore purchases']],
  ['decide what is sent to the AI', [/What is sent/, 'Withdraw permission']],
  ['share these words', [/Export words/]],
  ['sign out', [/Sign out/]],
  ['delete the account', [/Delete account/]],
])('a child needs the PIN to %s, through %p', async (purpose, buttonNames) => {
  const { pressControl } = await openChildSettings();

  for (const name of buttonNames) await pressControl(name);

  expect(await screen.findByText(`Enter the parent PIN to ${purpose}.`)).toBeOnTheScreen();
});

test('an outside link stays closed when the PIN screen is left', async () => {
  const { pressControl, ports } = await openChildSettings();
  await pressControl(/Privacy, terms/);
  await pressControl(/Privacy policy/, 'link');
  await screen.findByText('Ask a grown-up');

  await pressControl('Back');

  expect(ports.system.openWebPage).not.toHaveBeenCalled();
});

test('a child needs the PIN to open the phone’s settings', async () => {
  const ports = createFakePorts();
  ports.camera.getPermission.mockResolvedValue({ status: 'denied', canAskAgain: false });
  const { pressControl } = await renderApp({ ...FAMILY, ports });

  await pressControl('Open Settings');

  expect(await screen.findByText('Ask a grown-up')).toBeOnTheScreen();
});

test('the PIN allows one action, and is asked again for the next', async () => {
  const { pressControl, enterPin } = await openChildSettings();
  await pressControl('Edit profile');
  await enterPin();
  await screen.findByLabelText('Name');
  await pressControl('Back');

  await pressControl(/Delete account/);

  expect(await screen.findByText('Ask a grown-up')).toBeOnTheScreen();
});

test('opening an adult profile with the PIN releases the lock', async () => {
  const { pressControl, enterPin } = await openChildSettings();
  await pressControl('Switch');
  await pressControl(/^Elif,/);
  await enterPin();
  await screen.findByRole('tab', { name: 'Scene' });

  await pressControl('Settings', 'tab');
  await pressControl('Edit profile');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Elif');
});

test('making the open profile adult behind the PIN opens it as an adult', async () => {
  apiMock.onPatch(`/profiles/${CHILD.id}`).reply(200, { ...CHILD, ageBand: 'adult' });
  const { pressControl, enterPin } = await openChildSettings();
  await pressControl('Edit profile');
  await enterPin();

  await pressControl('Adult', 'radio');
  await pressControl('Save profile');

  expect(await screen.findByRole('tab', { name: 'Scene' })).toBeOnTheScreen();
});

test('a child profile from another phone makes this phone ask for a new PIN', async () => {
  const { server } = await renderApp({ account: buildProAccount() });
  await screen.findByRole('tab', { name: 'Scene' });

  server.profiles = [buildProfile(), CHILD];
  await act(() => invalidateProfiles(ACCOUNT_ID));

  expect(await screen.findByText('Choose a parent PIN')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
});
