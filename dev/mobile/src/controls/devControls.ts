import { create } from 'zustand';

import type { PurchaseResult } from '../../../../apps/mobile/src/ports';
import type { SamplePageId, SampleSceneId } from '../../../samples';

export type DevControls = {
  /** `undetermined` is granted when the app asks. `unavailable` is granted but fails to start. */
  cameraAccess: 'granted' | 'undetermined' | 'denied' | 'unavailable';
  /** Null shows the page in the language chip's language. */
  pageId: SamplePageId | null;
  sceneId: SampleSceneId;
  purchaseStatus: PurchaseResult['status'];
  /** The token of the store account's subscription, which Restore returns. */
  purchaseToken: string | null;
};

declare global {
  interface Window {
    /** Lets the Playwright suite change the controls of a running page. */
    setDevControls(controls: Partial<DevControls>): void;
  }
}

const STORAGE_KEY = 'preview:controls';

export const useDevControls = create<DevControls>(() => ({
  cameraAccess: 'granted',
  pageId: null,
  sceneId: 'desk',
  purchaseStatus: 'completed',
  purchaseToken: null,
  ...(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}') as Partial<DevControls>),
}));

/** In a browser, React Native's AppState follows the document's visibility. */
function simulateReturnFromBackground(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  Reflect.deleteProperty(document, 'visibilityState');
  document.dispatchEvent(new Event('visibilitychange'));
}

export function setDevControls(controls: Partial<DevControls>): void {
  useDevControls.setState(controls);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(useDevControls.getState()));
  // On a phone, a permission changes while the app is in the background.
  if (controls.cameraAccess) simulateReturnFromBackground();
}

window.setDevControls = setDevControls;
