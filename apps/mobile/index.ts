import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { devicePorts } from './src/ports/device';

function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { ports: devicePorts }),
  );
}

// The navigator hides the splash screen once the first screen is ready.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(Root);
