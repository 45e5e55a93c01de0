import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useTheme } from '../../context/ThemeContext';
import { radius, spacing } from '../../theme';

const MAX_WIDTH = 360;

export function PickerDialog({ title, onConfirm, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.overlay} onAccessibilityEscape={onDismiss}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => onDismiss()}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <View style={[styles.dialog, { backgroundColor: colors.surface }]}>
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        <ScrollView alwaysBounceVertical={false} style={styles.content}>
          {children}
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => onDismiss()}
            style={styles.action}
          />
          <Button label={t('common.done')} onPress={() => onConfirm()} style={styles.action} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  dialog: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    maxHeight: '90%',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    borderRadius: radius.sheet,
  },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  content: { flexGrow: 0 },
  actions: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg },
  action: { flex: 1 },
});
