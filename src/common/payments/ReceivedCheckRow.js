import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckRow } from './CheckRow';
import { formatWorkDates, getCheckHref, getCheckTitle } from './describeCheck';
import { formatShortDate } from '../../domain/dateFormat';
import { isShortCheck } from '../../domain/payments/checkStatus';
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

/**
 * A dated payment with the amount that arrived. `notice` is appended to its subtitle.
 * @param {{ hasTitle?: boolean }} props Pass false on its production's screens: the first detail, such
 *   as "Residual", then replaces the title.
 */
export function ReceivedCheckRow({ payment, notice, hasTitle = true, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const check = useStore((state) => selectLedger(state).getCheck(payment));
  const [title, ...details] = [
    ...(hasTitle ? [getCheckTitle(check)] : []),
    ...listDateDetails(check, today),
  ];
  const captions = [
    joinDetails(details),
    joinDetails([check.isReceivedEstimated && t('payments.estimated'), notice]),
  ];

  return (
    <CheckRow
      status={isShortCheck(check, today) ? 'short' : 'paid'}
      title={title}
      captions={captions}
      amountCents={check.depositCents}
      onPress={onPress ?? (() => router.navigate(getCheckHref(check)))}
    />
  );
}
