import type { System } from '../../../../apps/mobile/src/ports';
import { setDevControls } from '../controls/devControls';

export const system: System = {
  async openSettings() {
    const isAllowed = confirm('Settings: allow Wordglass to use the camera?');
    setDevControls({ cameraAccess: isAllowed ? 'granted' : 'denied' });
  },

  async openWebPage(url) {
    window.open(url, '_blank', 'noopener');
  },
};
