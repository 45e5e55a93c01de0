import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { useSave } from '../../components/overlay/useSave';
import { useActions } from '../../hooks/useActions';
import { useStore } from '../../hooks/useStore';
import { translateOptions } from '../../i18n/translateOptions';
import { selectTheme } from '../../store/selectors';
import { spacing } from '../../theme';

const THEMES = ['system', 'dark', 'light'];

export function ThemeCard() {
  const { t } = useTranslation();
  const { updateProfile } = useActions();
  const saveChange = useSave();
  const savedTheme = useStore(selectTheme);
  return (
    <Card style={styles.card}>
      <AppText variant="bodyStrong">{t('profile.theme.title')}</AppText>
      <ChipGroup
        label={t('profile.theme.title')}
        options={translateOptions('profile.theme.options', THEMES)}
        value={savedTheme}
        onChange={(theme) => saveChange(() => updateProfile({ theme }))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
