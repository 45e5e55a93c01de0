import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddShootButton } from './AddShootButton';
import { NavigationItem } from './NavigationItem';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';

const FIRST_INDEX_AFTER_ADD_BUTTON = 2;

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

/** Four tabs around the raised Add shoot button. Takes the tab navigator's `tabBar` props. */
function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <View style={[styles.bar, themeStyle, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('navigation.label')} style={styles.tabs}>
        {state.routes.map((route, index) => (
          <NavigationItem
            key={route.key}
            destination={route.name === 'index' ? DESTINATIONS.home : DESTINATIONS[route.name]}
            isSelected={index === state.index}
            onPress={() => navigation.navigate(route.name)}
            style={[styles.tab, index === FIRST_INDEX_AFTER_ADD_BUTTON && styles.tabAfterAddButton]}
          />
        ))}
      </View>
      <AddShootButton style={styles.addButton} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row' },
  tab: { width: '20%' },
  tabAfterAddButton: { marginLeft: '20%' },
  addButton: { position: 'absolute', top: -spacing.lg },
});
