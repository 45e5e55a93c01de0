import { useTranslation } from 'react-i18next';

import { useOpenLink } from '../../common/navigation/useOpenLink';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import { RowGroup } from '../../components/RowGroup';

const SOURCE_URLS = {
  census: 'https://www.census.gov',
  geoNames: 'https://www.geonames.org',
  union: 'https://www.sagaftra.org',
};

export function DataCreditsSheet({ onClose }) {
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
