import { Platform, TextInput } from 'react-native';

// The bottom sheet's input calls `currentlyFocusedInput`, which react-native-web lacks.
if (Platform.OS === 'web') {
  Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
}
