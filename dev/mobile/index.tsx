import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { navigationRef } from '../../apps/mobile/src/routes';
import { PhoneFrame } from './src/PhoneFrame';
import './src/preview.css';
import { PreviewApp } from './src/PreviewApp';
import { applyLaunchState } from './src/testData/applyLaunchState';

declare global {
  interface Window {
    /** Lets the Playwright suite open a screen in a state that only a race can reach. */
    navigationRef: typeof navigationRef;
  }
}

const MIN_FRAMED_WINDOW_WIDTH = 800;

async function startPreview(): Promise<void> {
  // The sign-in popup ends on this page, and passes its URL to the window that opened it.
  if (maybeCompleteAuthSession().type === 'success') return;

  window.navigationRef = navigationRef;
  await applyLaunchState();
  registerRootComponent(window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH ? PhoneFrame : PreviewApp);
}

void startPreview();
