import { useState } from 'react';
import { View } from 'react-native';

import { AvailableWidthContext, useBreakpoints } from './useBreakpoints';

/**
 * A view whose children, on a wide window, are laid out for its width instead of the window's.
 * @param {{ outerPadding?: number }} props The screen padding that lies outside the view.
 */
export function WidthProvider({ outerPadding = 0, style, children }) {
  const { isWide } = useBreakpoints();
  const [width, setWidth] = useState(null);

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width + outerPadding);
    }
  }

  return (
    <View onLayout={handleLayout} style={style}>
      <AvailableWidthContext value={isWide ? width : null}>{children}</AvailableWidthContext>
    </View>
  );
}
