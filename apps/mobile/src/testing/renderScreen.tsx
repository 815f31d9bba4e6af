import { NavigationContainer, type ParamListBase } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { getAccountKey } from '../api/account';
import { getProfilesKey } from '../api/profiles';
import { queryClient } from '../api/queryClient';
import type { Account, Profile } from '../api/types';
import { OverlayHost } from '../components';
import '../i18n';
import { PortsProvider, type Ports } from '../ports';
import { navigationRef } from '../routes';
import { ActiveProfileContext } from '../stores/activeProfile';
import { ThemeProvider } from '../theme';
import { apiMock } from './apiMock';
import { buildAccount, buildProfile } from './factories';
import { createFakePorts } from './fakePorts';

type Options = {
  account?: Account;
  profile?: Profile;
  profiles?: Profile[];
  ports?: Ports;
  isOnline?: boolean;
  /** The route params, which the screen reads with `useRouteParams`. */
  params?: object;
};

const Stack = createNativeStackNavigator<ParamListBase>();

/**
 * Render a screen with the app's providers, signed in. The routes that it opens are not
 * rendered: `navigationActions` lists them as `{ name, params }`.
 */
export function renderScreen(element: ReactElement, options: Options = {}) {
  const { account = buildAccount(), profile = buildProfile(), isOnline = true } = options;
  const { profiles = [profile], ports = createFakePorts(), params } = options;
  const navigationActions: object[] = [];

  queryClient.setQueryData(getAccountKey(account.id), account);
  queryClient.setQueryData(getProfilesKey(account.id), profiles);
  onlineManager.setOnline(isOnline);
  if (isOnline) {
    apiMock.onGet('/account').reply(200, account);
    apiMock.onGet('/profiles').reply(200, profiles);
  } else {
    apiMock.onAny().networkError();
  }

  render(
    <GestureHandlerRootView>
      <PortsProvider ports={ports}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ActiveProfileContext value={profile}>
              <NavigationContainer
                ref={navigationRef}
                onUnhandledAction={({ type, payload }) =>
                  navigationActions.push(payload ?? { name: type })
                }
              >
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="ScreenUnderTest" initialParams={params}>
                    {() => <OverlayHost>{element}</OverlayHost>}
                  </Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
            </ActiveProfileContext>
          </ThemeProvider>
        </QueryClientProvider>
      </PortsProvider>
    </GestureHandlerRootView>,
  );
  const user = userEvent.setup();

  async function pressButton(name: string | RegExp) {
    await user.press(await screen.findByRole('button', { name, disabled: false }));
  }

  return { user, pressButton, ports, navigationActions };
}
