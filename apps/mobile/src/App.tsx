import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from './api/queryClient';
import { ErrorBoundary } from './components';
import './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { PortsProvider, type Ports } from './ports';
import { useStoredInterfaceLanguage } from './stores/interfaceLanguage';
import { subscribeToDeviceState } from './stores/network';
import { fontAssets, ThemeProvider } from './theme';

export function App({ ports }: { ports: Ports }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isLanguageRestored = useStoredInterfaceLanguage();
  useEffect(() => subscribeToDeviceState(), []);
  if (!isLanguageRestored || (!areFontsLoaded && !fontError)) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <PortsProvider ports={ports}>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary>
                <RootNavigator />
              </ErrorBoundary>
            </ThemeProvider>
          </QueryClientProvider>
        </PortsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
