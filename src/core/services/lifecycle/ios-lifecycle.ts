import { AppState } from 'react-native';
import type { Lifecycle } from './lifecycle';

export const iosLifecycle: Lifecycle = {
  subscribe(listener) {
    // `inactive` counts as leaving: the app can be terminated from the app switcher in that state.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
