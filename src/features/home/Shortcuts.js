import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DESTINATIONS } from '../../common/navigation/destinations';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { useBreakpoints } from '../../components/layout/useBreakpoints';
import { sizes, spacing } from '../../theme';

const SHORTCUTS = ['earnings', 'forecast', 'budget', 'expenses', 'contacts', 'files'].map(
  (id) => DESTINATIONS[id],
);
// With the gaps, these widths give three and two tiles a row.
const TILE_WIDTH = '30%';
const STACKED_TILE_WIDTH = '45%';

/** Links to the screens that have no tab. */
export function Shortcuts() {
  const { t } = useTranslation();
  const { isStacked } = useBreakpoints();
  const flexBasis = isStacked ? STACKED_TILE_WIDTH : TILE_WIDTH;
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ id, href, icon }) => (
        <Card key={id} onPress={() => router.navigate(href)} style={[styles.tile, { flexBasis }]}>
          <Icon name={`${icon}-outline`} size={sizes.iconLarge} color="onPrimaryContainer" />
          <AppText variant="captionStrong">{t(`navigation.destinations.${id}`)}</AppText>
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
