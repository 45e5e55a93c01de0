import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** An icon button at the end of an `InputFrame`. */
export function InputButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
  },
});
