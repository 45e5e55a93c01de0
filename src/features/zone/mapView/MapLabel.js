import { Circle, Text } from 'react-native-svg';

import { LABEL_FONT_SIZE } from './labelLayout';
import { useTheme } from '../../../context/ThemeContext';
import { fontFamilies } from '../../../theme';

const DOT_RADIUS = 2;

/** Draws one result of `layOutLabels`. */
export function MapLabel({ label: { name, x, y, box }, hasDot }) {
  const { colors } = useTheme();
  return (
    <>
      {hasDot && <Circle cx={x} cy={y} r={DOT_RADIUS} fill={colors.mapLabel} />}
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
