import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';

export function ProductionSection({ production }) {
  const { t } = useTranslation();

  return (
    <Section title={t('payments.check.production')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="film-outline" />}
          title={production.title}
          subtitle={t('payments.check.productionHint')}
          hasChevron
          onPress={() => router.navigate(`/production/${production.id}`)}
        />
      </RowGroup>
    </Section>
  );
}
