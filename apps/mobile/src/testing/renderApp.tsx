import { render, screen, userEvent } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { storeAccount } from '../api/account';
import type { Account, Profile } from '../api/types';
import { App } from '../App';
import { setActiveProfileId } from '../stores/activeProfile';
import { setParentPin } from '../stores/parentPin';
import { getSession, useSessionStore } from '../stores/session';
import { SESSION_KEY } from '../stores/sessionLifecycle';
import { apiMock, authMock } from './apiMock';
import { buildAccount, buildProfile } from './factories';
import { createFakePorts, type FakePorts } from './fakePorts';
import { installFakeWebSocket } from './fakeWebSocket';

type Options = {
  account?: Account;
  profiles?: Profile[];
  /** Defaults to the first profile. Null opens the profile picker. */
  activeProfile?: Profile | null;
  parentPin?: string;
  isSignedIn?: boolean;
  ports?: FakePorts;
};

export const PARENT_PIN = '1234';

const EMPTY_SYNC = { cursor: 0, hasMore: false, isReset: false, changes: [], rejected: [] };

/**
 * Launch the app with its real navigation, for flows that cross routes. `server` holds what
 * `GET /account` and `GET /profiles` answer.
 */
export async function renderApp(options: Options = {}) {
  const { account = buildAccount(), profiles = [buildProfile()], parentPin } = options;
  const { activeProfile = profiles[0], isSignedIn = true, ports = createFakePorts() } = options;
  const server = { account, profiles };

  installFakeWebSocket();
  apiMock.onGet('/account').reply(() => [200, server.account]);
  apiMock.onGet('/profiles').reply(() => [200, server.profiles]);
  apiMock.onPost(/words\/sync$/).reply(200, EMPTY_SYNC);
  authMock.onGet('/account').reply(200, account);
  authMock.onPost('/auth/revoke').reply(204);
  if (isSignedIn) {
    await ports.secureStorage.setItem(SESSION_KEY, JSON.stringify(getSession()));
    await storeAccount(account);
    await setActiveProfileId(account.id, activeProfile?.id ?? null);
  }
  if (parentPin) await setParentPin(ports.secureStorage, parentPin);
  useSessionStore.setState({ session: undefined });

  render(
    <SafeAreaProvider>
      <App ports={ports} />
    </SafeAreaProvider>,
  );
  const user = userEvent.setup();

  async function pressControl(name: string | RegExp, role = 'button') {
    const elements = await screen.findAllByRole(role, { name }, { timeout: 10_000 });
    await user.press(elements.at(-1)!);
  }

  async function enterPin(pin = PARENT_PIN) {
    for (const digit of pin) await pressControl(digit);
  }

  return { user, ports, server, pressControl, enterPin };
}
