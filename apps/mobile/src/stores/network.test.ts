import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { subscribeToDeviceState } from './network';

beforeEach(() => jest.clearAllMocks());

test('tests the connection against the server on both platforms', () => {
  subscribeToDeviceState();

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({
      reachabilityUrl: expect.stringMatching(/\/health$/),
      useNativeReachability: false,
    }),
  );
});

test('tests the connection again when the app returns to the foreground', () => {
  subscribeToDeviceState();
  const [, onAppStateChange] = AppState.addEventListener.mock.lastCall;

  onAppStateChange('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
