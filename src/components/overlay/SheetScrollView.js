import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { Keyboard, TextInput, View } from 'react-native';

// Room under the focused input for its hint or error message.
const INPUT_CLEARANCE = 48;

/** A tall sheet shrinks above the keyboard, so this scrolls the focused input back into view. */
export function SheetScrollView({ contentStyle, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  function scrollToFocusedInput({ nativeEvent: { layout: viewport } }) {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const overflow = top + height + INPUT_CLEARANCE - viewport.height;
      scrollRef.current.scrollTo({ y: Math.max(0, Math.min(overflow, top)), animated: false });
    });
  }

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFocusedInput}
    >
      <View ref={contentRef} style={contentStyle}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
