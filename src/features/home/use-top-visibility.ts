import { useCallback, useRef, useState } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface TopVisibility {
  isVisible: boolean;
  /** For the section at the top of the scroll view. */
  onLayout: (event: LayoutChangeEvent) => void;
  /** For the scroll view. */
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Tracks whether any part of a scroll view's top section is on screen. */
export function useTopVisibility(): TopVisibility {
  const heightRef = useRef(Infinity);
  const [isVisible, setIsVisible] = useState(true);
  const onLayout = useCallback<TopVisibility['onLayout']>(({ nativeEvent }) => {
    heightRef.current = nativeEvent.layout.height;
  }, []);
  const onScroll = useCallback<TopVisibility['onScroll']>(({ nativeEvent }) => {
    setIsVisible(nativeEvent.contentOffset.y < heightRef.current);
  }, []);
  return { isVisible, onLayout, onScroll };
}
