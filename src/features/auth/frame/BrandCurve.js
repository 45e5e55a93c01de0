import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../context/ThemeContext';

const VIEW_BOX = { width: 190, height: 80 };
const CURVE_PATH = 'M0 80 C22 46 54 21 102 14 L190 0 V80 Z';

/** The amber shape in the lower right corner of its parent. */
export function BrandCurve({ width, bottom }) {
  const { colors } = useTheme();
  const height = (width * VIEW_BOX.height) / VIEW_BOX.width;
  return (
    <View aria-hidden style={[styles.curve, { bottom }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        <Path d={CURVE_PATH} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', right: 0 },
});
