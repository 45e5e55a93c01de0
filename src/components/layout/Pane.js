import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { WidthProvider } from './WidthProvider';

/**
 * One column of the window. A phone in landscape has side insets, which apply only to outer edges.
 * @param {{ innerEdge: 'left' | 'right' | null }} props The edge that borders another column.
 */
export function Pane({ innerEdge, style, children }) {
  const insets = useSafeAreaInsets();
  return (
    <SafeAreaInsetsContext value={innerEdge ? { ...insets, [innerEdge]: 0 } : insets}>
      <WidthProvider style={style}>{children}</WidthProvider>
    </SafeAreaInsetsContext>
  );
}
