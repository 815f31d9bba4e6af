import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { OverlayHost } from '../components';
import { navigationRef, type RootStackParamList } from '../routes';
import { declineOpenPrompts } from '../stores/prompts';
import { useNavigationTheme } from '../theme';
import { getScreenOptions } from './screenOptions';

export const Stack = createNativeStackNavigator<RootStackParamList>();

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
        screenOptions={({ route, navigation }) =>
          getScreenOptions(route, navigation.getState().routes)
        }
        screenLayout={({ children: screen }) => <OverlayHost>{screen}</OverlayHost>}
      >
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
