import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PermissionsRow } from './PermissionsRow';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { useSave } from '../../components/overlay/useSave';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { translateOptions } from '../../i18n/translateOptions';
import { selectTheme } from '../../store/selectors';
import { spacing } from '../../theme';
import { RemindersRow } from '../alerts/RemindersRow';

const THEMES = ['system', 'dark', 'light'];

export function PreferencesSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.preferences')}>
      <RowGroup>
        <ThemeRow />
        <RemindersRow />
        <PermissionsRow />
      </RowGroup>
    </Section>
  );
}

function ThemeRow() {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const savedTheme = useStore(selectTheme);
  return (
    <View style={styles.themeRow}>
      <AppText variant="bodyStrong">{t('profile.theme.title')}</AppText>
      <ChipGroup
        label={t('profile.theme.title')}
        options={translateOptions('profile.theme.options', THEMES)}
        value={savedTheme}
        onChange={(theme) => saveChange(() => updateProfile({ theme }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  themeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.md,
  },
});
