import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

export const MARKER_SIZE = { width: 24, height: 32 };
export const COMPACT_MARKER_SIZE = { width: 18, height: 24 };

// A marker of MARKER_SIZE with its tip at the origin.
const OUTLINE_PATH = 'M0 0C-4 -6 -12 -12.5 -12 -20A12 12 0 0 1 12 -20C12 -12.5 4 -6 0 0Z';
const INNER_CIRCLE = { cy: -20, r: 4.5 };

export function PinMarker({ tip, size }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${tip.x} ${tip.y}) scale(${size.height / MARKER_SIZE.height})`}>
      <Path
        d={OUTLINE_PATH}
        fill={colors.onSurface}
        stroke={colors.mapLand}
        strokeLinejoin="round"
      />
      <Circle {...INNER_CIRCLE} fill={colors.primary} />
    </G>
  );
}
