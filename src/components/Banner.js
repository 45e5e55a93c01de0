import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { radius, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

/**
 * A tinted inline notice.
 * @param {{ actions?: { label: string, onPress: () => void }[] }} props
 */
export function Banner({ tone = 'info', icon = 'information-circle', title, message, actions }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title ? (
          <AppText variant="bodyStrong" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" color={foreground}>
          {message}
        </AppText>
        {actions && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <TextButton
                key={action.label}
                variant="bodyStrong"
                color={foreground}
                style={styles.action}
                {...action}
              />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  content: { flex: 1, justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxl,
    marginBottom: -spacing.sm,
  },
  action: { justifyContent: 'flex-start', paddingVertical: spacing.sm },
});
