import { useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { CommonActions, useRoute } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AddShootButton } from './AddShootButton';
import { NavigationItem } from './NavigationItem';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme';

const FIRST_INDEX_AFTER_ADD_BUTTON = 2;

/**
 * A link to a tab pushes a second copy of the tabs over a stacked screen, and `openDestination`
 * cannot leave that copy. This hook replaces it with the first copy, opened on the same tab.
 */
function useSingleTabsRoute() {
  const navigation = useNavigation();
  const { key, name } = useRoute();
  useEffect(() => {
    const state = navigation.getState();
    const firstRoute = state.routes.find((route) => route.name === name);
    if (firstRoute.key !== key) {
      const { params } = state.routes.find((route) => route.key === key);
      // The navigator ignores a params object that it has already handled, so this one is a copy.
      const routes = [{ ...firstRoute, params: { ...params } }];
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: 0 }));
    }
  }, [navigation, key, name]);
}

export function TabsLayout() {
  const { isWide } = useBreakpoints();
  useSingleTabsRoute();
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
