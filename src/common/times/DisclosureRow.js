import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';

/** A row that expands or collapses a group of fields. `children` render after the label. */
export function DisclosureRow({ icon, label, isExpanded, onPress, children }) {
  return (
    <Touchable aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Icon name={icon} color="onSurfaceVariant" />
      <AppText style={styles.label}>{label}</AppText>
      {children}
      <Icon
        name={isExpanded ? 'chevron-up' : 'chevron-down'}
        size={sizes.iconSmall}
        color="onSurfaceVariant"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1, paddingVertical: spacing.sm },
});
