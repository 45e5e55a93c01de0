import { fireEvent, renderHook, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useBreakpoints } from '../../src/components/layout/useBreakpoints';
import { WidthProvider } from '../../src/components/layout/WidthProvider';

function getScaledWidth({ windowWidth, fontScale = 1, layoutWidths = [] }) {
  Dimensions.set({ window: { width: windowWidth, height: 1024, scale: 2, fontScale } });
  const { result } = renderHook(useBreakpoints, { wrapper: WidthProvider });
  for (const width of layoutWidths) {
    fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
  }
  return result.current.scaledWidth;
}

describe('useBreakpoints scaledWidth', () => {
  test('divides the window width by the font scale', () => {
    expect(getScaledWidth({ windowWidth: 390, fontScale: 2 })).toBe(195);
  });

  test('returns the width of the WidthProvider on a wide window', () => {
    expect(getScaledWidth({ windowWidth: 768, layoutWidths: [323] })).toBe(323);
  });

  test('ignores the WidthProvider on a narrow window', () => {
    expect(getScaledWidth({ windowWidth: 390, layoutWidths: [358] })).toBe(390);
  });

  test('keeps the last width when the layout width becomes 0', () => {
    expect(getScaledWidth({ windowWidth: 768, layoutWidths: [323, 0] })).toBe(323);
  });
});
