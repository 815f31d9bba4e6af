import type { Plan } from '../api/types';

/** The Pro subscription as the store sells it. `price` is formatted by the store. */
export type Offer = { price: string; period: 'month' | 'year' };

/** Only the server grants Pro: `purchaseToken` goes to `POST /purchases`. */
export type PurchaseResult =
  | { status: 'completed'; purchaseToken: string }
  | { status: 'cancelled' | 'refused' | 'pending' | 'unavailable' };

export type RestoreResult =
  { status: 'completed'; purchaseToken: string } | { status: 'nothingToRestore' | 'unavailable' };

export type Billing = {
  /** The plan that the store account has paid for, which the server may not know yet. */
  getPlan(): Promise<Plan>;
  /** Returns null when purchases are unavailable. */
  getOffer(): Promise<Offer | null>;
  purchase(plan: 'pro'): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
};
