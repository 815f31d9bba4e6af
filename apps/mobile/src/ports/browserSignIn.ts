import type { SessionTokens } from '../api/types';
import type { Language } from '../text/types';

export type SignInOptions = {
  /** The language of the hosted page. */
  language: Language;
  /** An email address that the hosted page fills in. */
  loginHint?: string;
};

export type BrowserSignIn = {
  /** Runs the hosted sign-in. Returns null when it is cancelled, and rejects when it fails. */
  requestTokens(options: SignInOptions): Promise<SessionTokens | null>;
};
