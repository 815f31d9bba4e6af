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

export function setDevControls(controls: Partial<DevControls>): void {
  useDevControls.setState(controls);
  localStorage.setItem(STORAGE_KEY, JSON.stringify(useDevControls.getState()));
  // A phone's permissions change in the Settings app, after which the app becomes active again.
  if (controls.cameraAccess) document.dispatchEvent(new Event('visibilitychange'));
}

window.setDevControls = setDevControls;
