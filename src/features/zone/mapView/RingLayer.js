import { Circle, Rect } from 'react-native-svg';

import { ZONE_TINT_OPACITY } from './RegionLayer';
import { useTheme } from '../../../context/ThemeContext';

/** Replaces the map outside the bundled regions. The rings and `circle` are around the origin. */
export function RingLayer({ ringRadii, circle, camera, size }) {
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
