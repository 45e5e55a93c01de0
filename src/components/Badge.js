import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing, tones, typography } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon ? <Icon name={icon} size={typography.caption.fontSize} color={foreground} /> : null}
      <AppText variant="badge" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs + 1,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});
