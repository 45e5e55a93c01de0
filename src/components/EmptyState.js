import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';

const ICON_DIAMETER = 72;

/** An empty, error, offline or locked state: an icon, one sentence and the next action. */
export function EmptyState({ icon, tone = 'primary', title, message, actionLabel, onAction }) {
  return (
    <View style={styles.container}>
      <IconCircle icon={icon} tone={tone} diameter={ICON_DIAMETER} />
      <View style={styles.text}>
        <AppText role="heading" variant="sectionTitle" align="center">
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {message}
        </AppText>
      </View>
      {onAction && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxxl,
  },
  text: { maxWidth: 320, gap: spacing.xs },
  action: { paddingHorizontal: spacing.xxl },
});
