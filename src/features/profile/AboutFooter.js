import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOpenLink } from './useOpenLink';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { TextButton } from '../../components/TextButton';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme';

const LOGO_SIZE = 36;
const SOURCE_URLS = {
  census: 'https://www.census.gov',
  geoNames: 'https://www.geonames.org',
  union: 'https://www.sagaftra.org',
};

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
      <TextButton label={t('profile.about.credits')} onPress={() => setIsSheetOpen(true)} />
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
            trailing={<Icon name="open-outline" color="onSurfaceVariant" />}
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
