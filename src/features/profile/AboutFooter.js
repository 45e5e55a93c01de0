import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DataCreditsSheet } from './DataCreditsSheet';
import { LegalLinks } from '../../common/account/LegalLinks';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const LOGO_SIZE = 36;

export function AboutFooter() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.footer}>
      <AppLogo size={LOGO_SIZE} />
      <AppText variant="caption" color="onSurfaceVariant" style={styles.version}>
        {t('profile.about.version', { version: appVersion })}
      </AppText>
      <LegalLinks>
        <TextButton
          variant="caption"
          color="onSurfaceVariant"
          label={t('profile.about.credits')}
          onPress={() => setIsSheetOpen(true)}
        />
      </LegalLinks>
      {isSheetOpen && <DataCreditsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
  version: { marginTop: spacing.sm },
});
