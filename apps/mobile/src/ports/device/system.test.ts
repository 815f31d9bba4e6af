import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import { system } from './system';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test("opens the app's settings", async () => {
  await system.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('opens a page in the in-app browser', async () => {
  await system.openWebPage('https://api.test/privacy');

  expect(openBrowserAsync).toHaveBeenCalledWith('https://api.test/privacy');
});
