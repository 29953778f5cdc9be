import { forwardRef, useImperativeHandle, useRef } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

/** Room between the field and the keyboard for quick add's chips and for a toast. */
const KEYBOARD_CLEARANCE = 104;

/** Keeps the focused field above the keyboard, also when a new row pushes the field down. */
export const KeyboardScrollView = forwardRef<KeyboardAwareScrollViewRef | null, ScrollViewProps>(
  function KeyboardScrollView(props, ref) {
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
    useImperativeHandle<KeyboardAwareScrollViewRef | null, KeyboardAwareScrollViewRef | null>(
      ref,
      () => scrollRef.current,
    );

    function revealFocusedField(): void {
      if (Keyboard.isVisible()) scrollRef.current?.assureFocusedInputVisible();
    }

    return (
      <KeyboardAwareScrollView
        {...props}
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        onContentSizeChange={revealFocusedField}
      />
    );
  },
);
