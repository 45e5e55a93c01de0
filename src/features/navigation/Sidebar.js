import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AddShootButton } from './AddShootButton';
import { NavigationItem } from './NavigationItem';
import { ADD_SHOOT_HREF, DESTINATIONS } from '../../common/navigation/destinations';
import { openDestination } from '../../common/navigation/openDestination';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import { radius, sizes, spacing } from '../../theme';

// Below this window width the sidebar is a narrow rail, which leaves room for list and detail.
const EXPANDED_BREAKPOINT = 1000;
const BORDER_WIDTH = 1;

/** `isCovered` draws a scrim that blocks navigation, so that an open sheet keeps its input. */
export function Sidebar({ isCovered }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pathname = usePathname();
  const isExpanded = useWindowDimensions().width >= EXPANDED_BREAKPOINT;
  const frameStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    backgroundColor: colors.surface,
    borderColor: colors.outline,
  };

  return (
    <View role="navigation" aria-hidden={isCovered} style={[styles.frame, frameStyle]}>
      <ScrollView contentContainerStyle={[styles.content, isExpanded && styles.expandedContent]}>
        <View style={styles.brand}>
          <AppLogo size={sizes.touchTarget} />
          {isExpanded && (
            <AppText variant="sheetTitle" maxFontSizeMultiplier={1} style={styles.name}>
              {t('common.appName')}
            </AppText>
          )}
        </View>
        {isExpanded ? (
          <Button
            icon="add"
            label={t('navigation.addShoot')}
            onPress={() => router.navigate(ADD_SHOOT_HREF)}
          />
        ) : (
          <AddShootButton />
        )}
        <View role="tablist" aria-label={t('navigation.label')} style={styles.items}>
          {Object.values(DESTINATIONS).map((destination) => {
            const isSelected = destination.href === pathname;
            return (
              <NavigationItem
                key={destination.id}
                destination={destination}
                isSelected={isSelected}
                isHorizontal={isExpanded}
                onPress={() => openDestination(destination.href)}
                style={[styles.item, isSelected && { backgroundColor: colors.primaryContainer }]}
              />
            );
          })}
        </View>
      </ScrollView>
      {isCovered && <View style={[styles.scrim, { backgroundColor: colors.scrim }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRightWidth: BORDER_WIDTH },
  scrim: { position: 'absolute', top: 0, right: -BORDER_WIDTH, bottom: 0, left: 0 },
  content: {
    width: 88,
    gap: spacing.xl,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.md,
  },
  expandedContent: { width: 208, paddingHorizontal: spacing.lg },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  name: { flex: 1 },
  items: { gap: spacing.xs },
  item: { borderRadius: radius.control },
});
