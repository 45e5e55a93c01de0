import { Tabs } from 'expo-router/js-tabs';

import { TabBar } from './TabBar';
import { useBreakpoints } from '../../components/layout/useBreakpoints';

export function TabsLayout() {
  const { isWide } = useBreakpoints();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => (isWide ? null : <TabBar {...tabBarProps} />)}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="shoots" />
      <Tabs.Screen name="payments" />
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
