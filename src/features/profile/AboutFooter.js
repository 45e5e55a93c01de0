import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalLinks } from '../../common/account/LegalLinks';
import { useOpenLink } from '../../common/navigation/useOpenLink';
import { AppLogo } from '../../components/AppLogo';
import { Caption } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const SOURCE_URLS = {
  census: 'https://www.census.gov',
  geoNames: 'https://www.geonames.org',
  union: 'https://www.sagaftra.org',
};
const LOGO_SIZE = 36;

export function AboutFooter() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.footer}>
      <AppLogo size={LOGO_SIZE} />
      <Caption style={styles.version}>
        {t('profile.about.version', { version: appVersion })}
      </Caption>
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

function DataCreditsSheet({ onClose }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Sheet title={t('profile.about.credits')} onClose={onClose}>
      <RowGroup>
        {Object.entries(SOURCE_URLS).map(([source, url]) => (
          <ListRow
            key={source}
            role="link"
            title={t(`profile.about.sources.${source}.title`)}
            subtitle={t(`profile.about.sources.${source}.caption`)}
            endIcon="open-outline"
            onPress={() => openLink(url)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingTop: spacing.lg },
  version: { marginTop: spacing.sm },
});
