import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, Spinner } from '../components';

export const MAX_SPLASH_DURATION_MS = 2000;

/** Stays behind the splash screen while storage is read, and replaces it during a longer wait. */
export function LoadingScreen() {
  useEffect(() => {
    const timer = setTimeout(SplashScreen.hide, MAX_SPLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen contentStyle={styles.content}>
      <Spinner size="large" />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
