import { AuthRequest } from 'expo-auth-session';

import { authClient, exchangeAuthorizationCode } from '../../api/auth';
import { API_URL } from '../../api/config';
import type { BrowserSignIn } from '../browserSignIn';

export function createBrowserSignIn(redirectUri: string): BrowserSignIn {
  return {
    async requestTokens({ language, loginHint }) {
      // The browser would show its own error page and then report a cancellation.
      await authClient.get('/health');

      const request = new AuthRequest({
        clientId: 'wordglass',
        redirectUri,
        usePKCE: true,
        extraParams: { ui_locales: language, ...(loginHint && { login_hint: loginHint }) },
      });
      const result = await request.promptAsync(
        { authorizationEndpoint: `${API_URL}/auth/authorize` },
        // iOS: share no cookies with Safari, which also skips a system prompt.
        // Android: keep the page open while the user fetches the code from the mail app.
        { preferEphemeralSession: true, showInRecents: true },
      );
      if (result.type !== 'success' && result.type !== 'error') return null;

      const { code, error } = result.params;
      const { codeVerifier } = request;
      if (result.type === 'error' || !code || !codeVerifier) {
        throw new Error(
          `Authorization failed: ${result.error?.code ?? error ?? 'code is missing'}`,
        );
      }
      return exchangeAuthorizationCode({ code, codeVerifier, redirectUri });
    },
  };
}
