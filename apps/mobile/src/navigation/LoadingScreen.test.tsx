import { act } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { renderScreen } from '../testing/renderScreen';
import { LoadingScreen, MAX_SPLASH_DURATION_MS } from './LoadingScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => jest.useRealTimers());

test('keeps the splash screen during a short wait', () => {
  renderScreen(<LoadingScreen />);

  act(() => jest.advanceTimersByTime(MAX_SPLASH_DURATION_MS - 1));

  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen when the wait continues', () => {
  renderScreen(<LoadingScreen />);

  act(() => jest.advanceTimersByTime(MAX_SPLASH_DURATION_MS));

  expect(SplashScreen.hide).toHaveBeenCalled();
});
