import { NavigationContext } from 'expo-router/react-navigation';
import { startTransition, use, useEffect, useState } from 'react';

/**
 * Like `useIsFocused`, but it changes after the frame that shows the navigation, and it returns
 * true outside a navigator, where `useIsFocused` throws.
 */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const [isFocused, setIsFocused] = useState(() => navigation?.isFocused() ?? true);

  useEffect(() => {
    if (!navigation) return undefined;
    const readFocus = (): void => startTransition(() => setIsFocused(navigation.isFocused()));
    readFocus();
    const stopFunctions = [
      navigation.addListener('focus', readFocus),
      navigation.addListener('blur', readFocus),
    ];
    return () => stopFunctions.forEach((stop) => stop());
  }, [navigation]);

  return isFocused;
}
