import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, if there is one. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh() {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={colors.onSurfaceVariant}
      colors={[colors.onPrimaryContainer]}
      progressBackgroundColor={colors.surface}
    />
  );
}
