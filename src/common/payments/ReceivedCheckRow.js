import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatWorkDates, getCheckHref, getCheckTitle } from './describeCheck';
import { STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { formatShortDate } from '../../domain/dateFormat';
import { isShortCheck } from '../../domain/payments/ledger';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';
import { selectLedger } from '../../store/selectors';

function listDateDetails({ payment, days }, today) {
  if (days.length === 0) {
    return [i18n.t(`payments.kinds.${payment.kind}`), formatShortDate(payment.receivedDate, today)];
  }
  const date = formatShortDate(payment.receivedDate).replace(' ', '\u00a0');
  return [formatWorkDates(days, today), i18n.t('payments.list.paidOn', { date })];
}

/** A dated payment with the amount that arrived. `notice` is appended to its subtitle. */
export function ReceivedCheckRow({ payment, notice, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const check = useStore((state) => selectLedger(state).getCheck(payment));
  const status = isShortCheck(check, today) ? 'short' : 'paid';
  const captions = [
    joinDetails(listDateDetails(check, today)),
    joinDetails([check.isReceivedEstimated && t('payments.estimated'), notice]),
  ];

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES[status]} />}
      title={getCheckTitle(check)}
      subtitle={captions.filter(Boolean).join('\n')}
      trailing={
        <RowAmount amountCents={check.receivedCents}>
          <Badge tone={STATUS_STYLES[status].tone} label={t(`payments.status.${status}`)} />
        </RowAmount>
      }
      onPress={onPress ?? (() => router.navigate(getCheckHref(check)))}
    />
  );
}
