import type { Billing } from '../../../../apps/mobile/src/ports';
import { setDevControls, useDevControls } from '../controls/devControls';

export const billing: Billing = {
  async getPlan() {
    return useDevControls.getState().purchaseToken ? 'pro' : 'free';
  },

  async getOffer() {
    const isUnavailable = useDevControls.getState().purchaseStatus === 'unavailable';
    return isUnavailable ? null : { price: '€4.99', period: 'month' };
  },

  async purchase() {
    const status = useDevControls.getState().purchaseStatus;
    if (status !== 'completed') return { status };
    // The purchase verifier of the server's dev settings accepts this format.
    const purchaseToken = `fake-purchase:${crypto.randomUUID()}`;
    setDevControls({ purchaseToken });
    return { status, purchaseToken };
  },

  async restore() {
    const { purchaseStatus, purchaseToken } = useDevControls.getState();
    if (purchaseStatus === 'unavailable') return { status: 'unavailable' };
    return purchaseToken ? { status: 'completed', purchaseToken } : { status: 'nothingToRestore' };
  },
};
