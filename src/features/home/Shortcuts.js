import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { DESTINATIONS } from '../../shared/navigation/destinations';
import { sizes, spacing } from '../../theme';

const SHORTCUTS = Object.values(DESTINATIONS).filter((destination) => !destination.isTab);
const MIN_TILE_WIDTH = 64;

/** Links to the screens that have no tab. */
export function Shortcuts() {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ id, href, icon }) => (
        <Card
          key={id}
          onPress={() => router.navigate(href)}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={`${icon}-outline`} size={sizes.iconLarge} color="onPrimaryContainer" />
          <AppText variant="badge">{t(`navigation.destinations.${id}`)}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
  },
});
