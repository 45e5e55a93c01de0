import { renderHook } from '@testing-library/react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Pane } from '../../src/components/layout/Pane';

const LANDSCAPE_INSETS = { top: 0, right: 59, bottom: 21, left: 59 };

function getPaneInsets(innerEdge) {
  const wrapper = ({ children }) => (
    <SafeAreaInsetsContext value={LANDSCAPE_INSETS}>
      <Pane innerEdge={innerEdge}>{children}</Pane>
    </SafeAreaInsetsContext>
  );
  return renderHook(useSafeAreaInsets, { wrapper }).result.current;
}

describe('Pane', () => {
  test('removes the inset of innerEdge', () => {
    expect(getPaneInsets('left')).toEqual({ ...LANDSCAPE_INSETS, left: 0 });
  });

  test('keeps every inset when innerEdge is null', () => {
    expect(getPaneInsets(null)).toEqual(LANDSCAPE_INSETS);
  });
});
