import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../styles/tokens';

/** Returns the distance that content keeps from the bottom edge to clear the home bar. */
export function useBottomInset() {
  return Math.max(useSafeAreaInsets().bottom + SPACING.xxs, SPACING.sm);
}

/** Returns the distance that content keeps from the bottom edge to clear the floating tab bar. */
export function useTabBarInset() {
  return useBottomInset() + SIZES.tabBar + SPACING.md;
}
