import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useIsStacked } from './layout/useIsStacked';

/** A captioned secondary figure on a `KeyCard`. */
export function KeyFigure({ label, value, color = 'onSurfaceInverse', align }) {
  const isStacked = useIsStacked();
  const textAlign = isStacked ? 'left' : align;
  return (
    <View accessible style={[styles.figure, isStacked && styles.stackedFigure]}>
      <AppText variant="caption" color="onSurfaceInverseVariant" align={textAlign}>
        {label}
      </AppText>
      <AppText variant="amount" color={color} align={textAlign}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
  stackedFigure: { width: '100%' },
});
