import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { OverlayHost } from '../components';
import { navigationRef, type RootStackParamList } from '../routes';
import { declineOpenPrompts } from '../stores/prompts';
import { useNavigationTheme } from '../theme';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** For routes that draw a Sheet, which animates itself over the screen below. */
export const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;

type Props = { initialRouteName: keyof RootStackParamList; children: ReactNode };

export function RootStack({ initialRouteName, children }: Props) {
  useEffect(() => declineOpenPrompts, []);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
    >
      <Stack.Navigator
        initialRouteName={initialRouteName}
        screenOptions={{ headerShown: false }}
        screenLayout={({ children: screen }) => <OverlayHost>{screen}</OverlayHost>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
