import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useMapCamera } from './useMapCamera';
import { ZoneMap } from './ZoneMap';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { fontFamilies, radius, sizes, spacing, typography } from '../../../theme';

const ZOOM_STEP = 2;
const MAX_CONTROL_COUNT = 3;
const CREDIT_SIZE = { width: 240, height: typography.overline.lineHeight + spacing.xs };

function getControlsBox(size) {
  const width = sizes.touchTarget + spacing.lg;
  const height = MAX_CONTROL_COUNT * sizes.touchTarget + spacing.md;
  return { x: size.width - width, y: 0, width, height };
}

function listCoveredBoxes(size) {
  return [
    getControlsBox(size),
    { x: spacing.lg, y: size.height - CREDIT_SIZE.height, ...CREDIT_SIZE },
    { x: 0, y: size.height, width: size.width, height: radius.sheet },
  ];
}

/**
 * A `ZoneMap` that pans and zooms. It continues below `size`, behind the panel's round corners.
 * @param {{ onTap: (coordinates: { lat: number, lng: number }) => void }} props
 */
export function InteractiveZoneMap({ scene, size, onTap }) {
  const { t } = useTranslation();
  const { camera, gesture, isFitted, zoomMap, fitMap } = useMapCamera({
    scene,
    size,
    controlsBox: getControlsBox(size),
    onTap,
  });
  const drawnSize = { width: size.width, height: size.height + radius.sheet };
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('zone.map.label')}
          style={[styles.map, drawnSize]}
        >
          <ZoneMap
            scene={scene}
            camera={camera}
            size={drawnSize}
            coveredBoxes={listCoveredBoxes(size)}
          />
        </View>
      </GestureDetector>
      <Card style={styles.controls}>
        <MapButton icon="add" label={t('zone.map.zoomIn')} onPress={() => zoomMap(ZOOM_STEP)} />
        <MapButton
          icon="remove"
          label={t('zone.map.zoomOut')}
          onPress={() => zoomMap(1 / ZOOM_STEP)}
        />
        {!isFitted && <MapButton icon="scan-outline" label={t('zone.map.fit')} onPress={fitMap} />}
      </Card>
      {scene.region && (
        <AppText
          variant="overline"
          color="mapLabel"
          maxFontSizeMultiplier={1}
          style={styles.credit}
        >
          {t('zone.map.credit')}
        </AppText>
      )}
    </>
  );
}

function MapButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute' },
  controls: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.lg,
    gap: 0,
    padding: 0,
    borderRadius: radius.control,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  credit: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.lg,
    fontFamily: fontFamilies.text,
    pointerEvents: 'none',
  },
});
