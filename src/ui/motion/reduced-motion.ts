import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

// Reanimated's own hook reads the setting only at launch.
const useMotionSetting = create<{ isReduced: boolean }>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => set({ isReduced }));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (isReduced) => set({ isReduced }));
  return { isReduced: false };
});

/** The one source of the system's Reduce Motion setting. */
export function useIsMotionReduced(): boolean {
  return useMotionSetting((setting) => setting.isReduced);
}
