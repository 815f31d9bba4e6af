import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { RootStackParamList } from '../routes';

type Route = { key: string; name: keyof RootStackParamList };

/** A Sheet animates itself over the screen below. */
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;
const FULL_SCREEN_OPTIONS = { presentation: 'fullScreenModal' } as const;
// iOS cannot present the share sheet or the browser while the PIN screen is still sliding away.
const PIN_OPTIONS = { ...FULL_SCREEN_OPTIONS, animation: 'none' } as const;

const MODAL_OPTIONS: Partial<Record<Route['name'], NativeStackNavigationOptions>> = {
  AiConsent: SHEET_OPTIONS,
  AiPrivacy: SHEET_OPTIONS,
  Report: SHEET_OPTIONS,
  TermEditor: SHEET_OPTIONS,
  WordDetail: SHEET_OPTIONS,
  ParentPin: PIN_OPTIONS,
  ParentPinSetup: PIN_OPTIONS,
  // As a modal it has no back swipe on iOS to compete with the cards.
  Practice: FULL_SCREEN_OPTIONS,
};

/** Return how `route` is presented, given all `routes` of the stack. */
export function getScreenOptions(route: Route, routes: Route[]): NativeStackNavigationOptions {
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const isAboveModal = routes.slice(0, routeIndex).some(({ name }) => name in MODAL_OPTIONS);
  // Above a modal, iOS would use a page sheet, in which the window's insets and the keyboard's
  // position are wrong.
  const defaultOptions = isAboveModal ? FULL_SCREEN_OPTIONS : undefined;
  return { headerShown: false, ...(MODAL_OPTIONS[route.name] ?? defaultOptions) };
}
