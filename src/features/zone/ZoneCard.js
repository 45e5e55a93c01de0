import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeZone } from './describeZone';
import { fitCamera } from './mapView/camera';
import { COMPACT_MARKER_SIZE } from './mapView/PinMarker';
import { ZoneMap } from './mapView/ZoneMap';
import { useZoneScene } from './useZoneScene';
import { selectShootWithDistance } from './zoneSelectors';
import { useProAccess } from '../../common/subscription/useProAccess';
import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useLayoutSize } from '../../components/layout/useLayoutSize';
import { useTheme } from '../../context/ThemeContext';
import { useStore } from '../../hooks/useStore';
import { spacing } from '../../theme';

const FIT_OPTIONS = { padding: spacing.sm, markerSize: COMPACT_MARKER_SIZE };

/** The zone status of a shoot with a pin, under a small map. Without Pro the map is locked. */
export function ZoneCard({ shootId }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasPro } = useProAccess();
  const { size, handleLayout } = useLayoutSize();
  const shoot = useStore((state) => selectShootWithDistance(state, shootId));
  if (!shoot) {
    return null;
  }

  const { statusText, distanceText, summary } = describeZone(shoot);
  const openZone = () => router.navigate(`/shoot/${shootId}/zone`);

  const label = hasPro ? t('zone.title') : t('zone.locked.label');
  return (
    <Card
      aria-label={t('common.labeledValue', { label, value: summary })}
      onPress={openZone}
      style={styles.card}
    >
      <View onLayout={handleLayout} style={[styles.map, { backgroundColor: colors.mapLand }]}>
        {hasPro && size && <MapThumbnail shoot={shoot} size={size} />}
        <View style={styles.frame}>
          {!hasPro && <Badge tone="solid" icon="lock-closed" label={t('zone.locked.badge')} />}
        </View>
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong">{statusText}</AppText>
        <Caption>{distanceText}</Caption>
      </View>
    </Card>
  );
}

function MapThumbnail({ shoot, size }) {
  const { scene } = useZoneScene(shoot);
  return (
    <ZoneMap isCompact scene={scene} camera={fitCamera(scene, size, FIT_OPTIONS)} size={size} />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  map: { flexGrow: 1, minHeight: 100, justifyContent: 'center' },
  // With a larger aspect ratio, fitting a distant pin would show the area outside the bundled map.
  frame: { width: '100%', aspectRatio: 2.2, alignItems: 'center', justifyContent: 'center' },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
