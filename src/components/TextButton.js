import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** An action drawn as a link, such as "See all" or "+ Add". */
export function TextButton({
  label,
  icon,
  color = 'onPrimaryContainer',
  variant = 'captionStrong',
  style,
  ...touchableProps
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon ? <Icon name={icon} size={sizes.iconSmall} color={color} /> : null}
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
});
