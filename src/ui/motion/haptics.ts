import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

const HAPTICS = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  petting: () => impactAsync(ImpactFeedbackStyle.Soft),
  longPress: () => impactAsync(ImpactFeedbackStyle.Medium),
};

export function playHaptic(event: keyof typeof HAPTICS): void {
  void HAPTICS[event]();
}
