import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { isBookedShoot } from '../../domain/pay/cancellation';
import { useStore } from '../../hooks/useStore';
import { joinDetails } from '../../i18n/joinDetails';
import { selectProductionShoots } from '../../store/selectors';

/** A `ListRow` that opens a production's page. */
export function ProductionLink({ production }) {
  const { t } = useTranslation();
  const shoots = useStore((state) => selectProductionShoots(state, production.id));
  const count = shoots.filter(isBookedShoot).length;

  return (
    <ListRow
      leading={<IconCircle icon="film-outline" tone="plain" />}
      title={production.title}
      subtitle={joinDetails([
        count > 0 && t('shoots.dayCount', { count }),
        production.payrollCompany ?? production.studio,
      ])}
      hasChevron
      onPress={() => router.navigate(`/production/${production.id}`)}
    />
  );
}
