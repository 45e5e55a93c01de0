import { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

export const ZONE_TINT_OPACITY = 0.14;

const COUNTY_LINE_WIDTH = 1;
const RIVER_WIDTH_MILES = 0.7;
const CHANNEL_WIDTH_MILES = 0.25;

/** Draws a bundled map. Water is drawn after the zone's `circle`, whose tint would make it gray. */
export function RegionLayer({ region, circle, camera }) {
  const { colors } = useTheme();
  const { extentMiles, waterPath, foreignLandPath, countyPath, riverPath, channelPath } = region;
  return (
    <G
      transform={`translate(${camera.x} ${camera.y}) scale(${camera.scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Rect
        x={-extentMiles}
        y={-extentMiles}
        width={2 * extentMiles}
        height={2 * extentMiles}
        fill={colors.mapLand}
      />
      {circle && (
        <Circle
          cx={circle.x}
          cy={circle.y}
          r={circle.radius}
          fill={colors.primary}
          fillOpacity={ZONE_TINT_OPACITY}
        />
      )}
      <Path
        d={countyPath}
        stroke={colors.mapBoundary}
        strokeWidth={COUNTY_LINE_WIDTH / camera.scale}
      />
      <Path d={waterPath} fill={colors.mapWater} fillRule="evenodd" />
      {foreignLandPath ? <Path d={foreignLandPath} fill={colors.mapLand} /> : null}
      {riverPath ? (
        <Path d={riverPath} stroke={colors.mapWater} strokeWidth={RIVER_WIDTH_MILES} />
      ) : null}
      {channelPath ? (
        <Path d={channelPath} stroke={colors.mapWater} strokeWidth={CHANNEL_WIDTH_MILES} />
      ) : null}
    </G>
  );
}
