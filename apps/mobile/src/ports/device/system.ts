import { openSettings } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import type { System } from '../system';

export const system: System = {
  openSettings: () => openSettings(),
  async openWebPage(url) {
    await openBrowserAsync(url);
  },
};
