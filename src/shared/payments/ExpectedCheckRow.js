import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeWorkDates, getCheckHref } from './describeCheck';
import { STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { sumBy } from '../../domain/collections';
import { formatShortDate } from '../../domain/dateFormat';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectShootFollowUps } from '../../store/selectors';

export function ExpectedCheckRow({ check, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { production, days, status } = check;
  const followUpCount = useStore((state) =>
    sumBy(days, ({ shoot }) => selectShootFollowUps(state, shoot.id).length),
  );
  const statusLabel =
    status === 'overdue'
      ? t('payments.status.overdue')
      : t('payments.expectedOn', { date: formatShortDate(check.expectedDate) });

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES[status]} />}
      title={production.title}
      subtitle={joinDetails([
        describeWorkDates(days, today),
        check.isEstimate && t('payments.estimated'),
        followUpCount > 0 && t('payments.list.followUpCount', { count: followUpCount }),
      ])}
      trailing={
        <RowAmount amountCents={check.grossCents}>
          <Badge tone={STATUS_STYLES[status].tone} label={statusLabel} />
        </RowAmount>
      }
      onPress={onPress ?? (() => router.navigate(getCheckHref(check)))}
    />
  );
}
