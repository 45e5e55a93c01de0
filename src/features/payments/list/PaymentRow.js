import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { formatShortDate } from '../../../domain/dateFormat';
import { countDaysLate } from '../../../domain/payments/paycheckStatus';
import { useStore } from '../../../hooks/useStore';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';
import { PaycheckBadge } from '../../../shared/payments/PaycheckBadge';
import { getPaymentStatus, STATUS_STYLES } from '../../../shared/payments/paymentStatus';
import { selectShootFollowUps } from '../../../store/selectors';

function describeTiming({ shoot, paycheck, payment }, status, today) {
  switch (status) {
    case 'uncalculated':
      return i18n.t('payments.list.workedOn', { date: formatShortDate(shoot.date, today) });
    case 'overdue':
      return i18n.t('payments.daysLate', { count: countDaysLate(paycheck, today) });
    case 'expected':
      return i18n.t('payments.expectedOn', { date: formatShortDate(paycheck.expectedDate, today) });
    default:
      return i18n.t('payments.list.receivedOn', {
        date: formatShortDate(payment.receivedDate, today),
      });
  }
}

export function PaymentRow({ row, today, onPress }) {
  const { t } = useTranslation();
  const { shoot, production, paycheck } = row;
  const followUpCount = useStore((state) => selectShootFollowUps(state, shoot.id).length);
  const status = getPaymentStatus(row, today);
  const subtitleParts = [describeTiming(row, status, today)];
  if (status === 'overdue' && followUpCount > 0) {
    subtitleParts.push(t('payments.list.followUpCount', { count: followUpCount }));
  }
  const badge = <PaycheckBadge row={row} />;

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES[status]} />}
      title={production.title}
      subtitle={joinDetails(subtitleParts)}
      trailing={paycheck ? <RowAmount amountCents={paycheck.grossCents}>{badge}</RowAmount> : badge}
      onPress={onPress}
    />
  );
}
