import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../routes';
import { renderApp } from '../testing/renderApp';

async function openRoutes(...routes) {
  await renderApp();
  await screen.findByRole('tab', { name: 'Lookup' });
  for (const [name, params] of routes) await act(async () => navigationRef.navigate(name, params));
}

/** The native screens of the root stack, bottom first. A tab's screen has no presentation. */
function listPresentations() {
  return screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && props.stackPresentation,
  ).map(({ props }) => props.stackPresentation);
}

test('pushes Plans above Home', async () => {
  await openRoutes(['Plans']);

  expect(listPresentations()).toEqual(['push', 'push']);
});

test.each(['Plans', 'ProfileForm'])('presents %s full screen above a sheet', async (name) => {
  await openRoutes(['WordDetail', { savedWordId: 'unknown' }], [name]);

  expect(listPresentations()).toEqual(['push', 'transparentModal', 'fullScreenModal']);
});
