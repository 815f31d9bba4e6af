import { create } from 'zustand';

import type { SessionTokens } from '../../../../apps/mobile/src/api/types';
import type { BrowserSignIn, SignInOptions } from '../../../../apps/mobile/src/ports';

export type SignInRequest = {
  options: SignInOptions;
  resolve: (result: Promise<SessionTokens | null> | null) => void;
};

/** The sign-in that SignInChooser is asking about. */
export const useSignInRequest = create<SignInRequest | null>(() => null);

export const browserSignIn: BrowserSignIn = {
  async requestTokens(options) {
    try {
      return await new Promise((resolve) => useSignInRequest.setState({ options, resolve }, true));
    } finally {
      useSignInRequest.setState(null, true);
    }
  },
};
