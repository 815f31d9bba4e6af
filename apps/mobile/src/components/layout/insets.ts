import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export const TAB_BAR_HEIGHT = 70;

/** Distance from the top of the window to a screen's first control. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top, spacing.sm) + spacing.sm;
}

/** Distance from the bottom of the window to the tab bar, or to a screen's last control. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** Bottom padding that clears the floating tab bar on a tab, and the home indicator elsewhere. */
export function useTabBarInset(): number {
  const bottomInset = useBottomInset();
  const isInTab = use(BottomTabBarHeightContext) !== undefined;
  return isInTab ? bottomInset + TAB_BAR_HEIGHT + spacing.lg : bottomInset;
}
