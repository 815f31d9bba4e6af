import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { API_URL } from '../api/config';

/** Feed the device's connectivity and foreground state to `onlineManager` and `focusManager`. */
export function subscribeToDeviceState(): () => void {
  // By default NetInfo and Android probe a Google URL, which some networks block. Any response
  // from the server proves a connection.
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  const removeNetInfoListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    // A background app misses network changes, and its probe fails when it is suspended.
    if (state === 'active') void NetInfo.refresh();
  });
  return () => {
    removeNetInfoListener();
    appStateSubscription.remove();
  };
}

function subscribeToConnectivity(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, () => onlineManager.isOnline());
}
