import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

export function LegendItem({ color, label, textColor = 'onSurfaceVariant' }) {
  return (
    <View style={styles.item}>
      <Icon name="ellipse" size={spacing.md} color={color} />
      <AppText variant="caption" color={textColor} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
