import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';

export function ProductionRow({ production }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconCircle icon="film-outline" />}
      title={production.title}
      subtitle={t('payments.paycheck.production')}
      hasChevron
      onPress={() => router.navigate(`/production/${production.id}`)}
    />
  );
}
