export { ENTER_DURATION_MS, FadeIn } from './fade-in';
export { playHaptic } from './haptics';
export { PressableScale } from './pressable-scale';
export { useIsMotionReduced } from './reduced-motion';
export { runAfterFrame } from './run-after-frame';
