import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../theme';

/** The distance from the bottom of the screen to the bottom of the tab bar. */
export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom - spacing.xs, spacing.sm);
}

/** The distance from the bottom of the screen at which content is clear of the tab bar. */
export function useTabBarClearance(): number {
  return useTabBarOffset() + sizes.tabBar + spacing.sm;
}
