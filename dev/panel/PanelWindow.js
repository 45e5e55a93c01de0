import { Modal, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { IconButton } from '../../src/components/IconButton';
import { SectionHeader } from '../../src/components/SectionHeader';
import { useTheme } from '../../src/context/ThemeContext';
import { sizes, spacing } from '../../src/theme';

const TITLE = 'Developer panel';

export function PanelWindow({ onClose, children }) {
  const { colors } = useTheme();
  const content = (
    <View style={[styles.window, { backgroundColor: colors.background }]}>
      <View style={styles.column}>
        <SectionHeader
          title={TITLE}
          action={<IconButton icon="close" label="Close developer panel" onPress={onClose} />}
        />
      </View>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.column}
      >
        {children}
      </ScrollView>
    </View>
  );

  // On iOS a Modal at the root cannot be presented while a modal screen is open.
  if (Platform.OS === 'ios') {
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  }
  return (
    <Modal aria-label={TITLE} onRequestClose={onClose}>
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({
  // The panel is mounted outside the router, which provides the safe area context.
  window: {
    flex: 1,
    paddingTop: initialWindowMetrics?.insets.top,
    paddingBottom: initialWindowMetrics?.insets.bottom,
  },
  column: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
