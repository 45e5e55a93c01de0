import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { radius, sizes, spacing } from '../../../theme';

/** @param {{ paste: object }} props The result of `useMessagePaste`. */
export function PasteBanner({ paste }) {
  return paste.message ? <FilledBanner paste={paste} /> : <PastePrompt paste={paste} />;
}

function FilledBanner({ paste }) {
  const { t } = useTranslation();
  const { conflictingNames, isTruncated, replaceConflicts } = paste;
  const title = t('editor.paste.filled');
  const fields = conflictingNames.map((name) => t(`editor.paste.fields.${name.split('.').at(-1)}`));
  const hasConflicts = fields.length > 0;
  const sentences = [
    hasConflicts ? t('editor.paste.kept', { fields: fields.join(', ') }) : t('editor.paste.check'),
    t(isTruncated ? 'editor.paste.cutNotes' : 'editor.paste.inNotes'),
  ];
  useAnnouncement(title);
  return (
    <Banner
      tone="success"
      icon="clipboard"
      title={title}
      message={sentences.join(' ')}
      actions={hasConflicts && [{ label: t('editor.paste.replace'), onPress: replaceConflicts }]}
    />
  );
}

function PastePrompt({ paste }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SystemPasteButton } = useServices().clipboard;
  return (
    <View style={[styles.prompt, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{t('editor.paste.prompt')}</AppText>
        <Caption color="onSurface">{t('editor.paste.promptHint')}</Caption>
      </View>
      {SystemPasteButton ? (
        <SystemPasteButton
          backgroundColor={colors.primary}
          foregroundColor={colors.onPrimary}
          style={styles.systemButton}
          onPaste={paste.pasteMessage}
        />
      ) : (
        <Button
          icon="clipboard-outline"
          label={t('editor.paste.action')}
          onPress={paste.pasteClipboard}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingLeft: spacing.lg,
    borderRadius: radius.card,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  // iOS draws the button only if it has a fixed size.
  systemButton: { width: 112, height: sizes.control },
});
