import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

/** A captioned secondary figure on a `KeyCard`. */
export function KeyFigure({ label, value, color = 'onSurfaceInverse', align }) {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="caption" color="onSurfaceInverseVariant" align={align}>
        {label}
      </AppText>
      <AppText variant="amount" color={color} align={align}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
