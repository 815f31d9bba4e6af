import type { Billing } from '../billing';

/** The app has no store adapter, so nothing can be bought or restored. */
export const billing: Billing = {
  getPlan: async () => 'free',
  getOffer: async () => null,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
};
