import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

const COUNTY_LINE_WIDTH = 1;
const RIVER_WIDTH_MILES = 0.7;
const CHANNEL_WIDTH_MILES = 0.25;

/** A bundled map's water, land and county lines. */
export function RegionLayer({ region, camera }) {
  const { colors } = useTheme();
  const { extentMiles, landPath, countyPath, riverPath, channelPath } = region;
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
        fill={colors.mapWater}
      />
      <Path d={landPath} fill={colors.mapLand} />
      <Path
        d={countyPath}
        stroke={colors.mapBoundary}
        strokeWidth={COUNTY_LINE_WIDTH / camera.scale}
      />
      {riverPath ? (
        <Path d={riverPath} stroke={colors.mapWater} strokeWidth={RIVER_WIDTH_MILES} />
      ) : null}
      {channelPath ? (
        <Path d={channelPath} stroke={colors.mapWater} strokeWidth={CHANNEL_WIDTH_MILES} />
      ) : null}
    </G>
  );
}
