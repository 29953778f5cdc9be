import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens the Paywall above the current screen, which keeps its state. A repeated call does nothing. */
export function openPaywall(): void {
  Keyboard.dismiss();
  router.navigate('/paywall');
}
