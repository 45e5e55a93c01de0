import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

// Room under the focused input for its hint or error message.
const INPUT_CLEARANCE = 48;

/** A tall sheet shrinks above the keyboard, so this scrolls the focused input back into view. */
export function SheetScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportHeightRef = useRef(0);

  function scrollToFocusedInput() {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + INPUT_CLEARANCE - viewportHeightRef.current;
      scrollRef.current.scrollTo({ y: Math.max(0, Math.min(overflow, top)), animated: false });
    });
  }

  function handleLayout({ nativeEvent }) {
    viewportHeightRef.current = nativeEvent.layout.height;
    scrollToFocusedInput();
  }

  // On iOS the sheet's layout event precedes `keyboardDidShow`, so that event also scrolls.
  const handleKeyboardShown = useEffectEvent(scrollToFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={handleLayout}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
