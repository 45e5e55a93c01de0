import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line, Rect, Text } from 'react-native-svg';

import { convertToScreen, listRingRadii } from './camera';
import { LABEL_FONT_SIZE, layOutLabels } from './labelLayout';
import { CENTER_DOT_RADIUS, layOutOverlay } from './overlayLayout';
import { COMPACT_MARKER_SIZE, MARKER_SIZE, PinMarker } from './PinMarker';
import { RegionLayer, ZONE_TINT_OPACITY } from './RegionLayer';
import { useTheme } from '../../../context/ThemeContext';
import { fontFamilies } from '../../../theme';

const CITY_DOT_RADIUS = 2;
const BOUNDARY_WIDTH = 2;
const DISTANCE_LINE_STYLE = { strokeWidth: 2, strokeDasharray: [2, 5], strokeLinecap: 'round' };

/**
 * Draws a scene: the bundled map or distance rings, the zone, and the pin with its distance line.
 * @param {object} props
 * @param {boolean} [props.isCompact] A smaller marker and no labels, for a card.
 * @param {object[]} [props.coveredBoxes] The areas under controls, which labels avoid.
 */
export function ZoneMap({ scene, camera, size, isCompact = false, coveredBoxes = [] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { region } = scene;
  const markerSize = isCompact ? COMPACT_MARKER_SIZE : MARKER_SIZE;
  const { circle, pin, distanceLine, boxes } = layOutOverlay(scene, camera, markerSize);
  const ringRadii = region ? [] : listRingRadii(camera, size);

  function listLabels() {
    const points =
      region?.cities ??
      ringRadii.map((miles) => ({ name: t('zone.miles', { miles }), x: 0, y: -miles }));
    const candidates = points.map((point) => ({
      name: point.name,
      ...convertToScreen(point, camera),
    }));
    const obstacles = [...boxes, ...coveredBoxes];
    const labels = layOutLabels(candidates, { size, circle, obstacles });
    // Ring labels must be above or below the ring. The ring would cross a label at either side.
    return region ? labels : labels.filter(({ box }) => box.textAnchor === 'middle');
  }

  return (
    <Svg aria-hidden width={size.width} height={size.height} style={styles.map}>
      {region ? (
        <RegionLayer region={region} circle={scene.circle} camera={camera} />
      ) : (
        <RingLayer ringRadii={ringRadii} circle={scene.circle} camera={camera} size={size} />
      )}
      {circle && (
        <>
          <Circle
            cx={circle.x}
            cy={circle.y}
            r={circle.radius}
            fill="none"
            stroke={colors.primary}
            strokeWidth={BOUNDARY_WIDTH}
          />
          <Circle cx={circle.x} cy={circle.y} r={CENTER_DOT_RADIUS} fill={colors.mapCenter} />
        </>
      )}
      {!isCompact &&
        listLabels().map((label, index) => (
          <MapLabel key={index} label={label} hasDot={Boolean(region) && !label.isPointCovered} />
        ))}
      {distanceLine && (
        <Line {...distanceLine} stroke={colors.onSurface} {...DISTANCE_LINE_STYLE} />
      )}
      {pin && <PinMarker tip={pin} size={markerSize} />}
    </Svg>
  );
}

/** Draws one result of `layOutLabels`. */
function MapLabel({ label: { name, x, y, box }, hasDot }) {
  const { colors } = useTheme();
  return (
    <>
      {hasDot && <Circle cx={x} cy={y} r={CITY_DOT_RADIUS} fill={colors.mapLabel} />}
      <Text
        x={box.textX}
        y={box.y + LABEL_FONT_SIZE}
        textAnchor={box.textAnchor}
        fontFamily={fontFamilies.text}
        fontSize={LABEL_FONT_SIZE}
        fill={colors.mapLabel}
      >
        {name}
      </Text>
    </>
  );
}

/** Replaces the map outside the bundled regions. The rings and `circle` are around the origin. */
function RingLayer({ ringRadii, circle, camera, size }) {
  const { colors } = useTheme();
  const getGeometry = (miles) => ({ cx: camera.x, cy: camera.y, r: miles * camera.scale });
  return (
    <>
      <Rect width={size.width} height={size.height} fill={colors.mapLand} />
      {circle && (
        <Circle
          {...getGeometry(circle.radius)}
          fill={colors.primary}
          fillOpacity={ZONE_TINT_OPACITY}
        />
      )}
      {ringRadii.map((miles) => (
        <Circle key={miles} {...getGeometry(miles)} fill="none" stroke={colors.mapBoundary} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // The map takes its size from its parent, and must not keep that parent from shrinking.
  map: { position: 'absolute', pointerEvents: 'none' },
});
