import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { formatMoney } from '../../domain/money';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useStore } from '../../hooks/useStore';
import { selectDayPaymentStatus, selectDayShortfallCents } from '../../store/selectors';

/** The payment status of a Day. It is empty for a day that is owed nothing yet. */
export function CheckStatusBadge({ day: { shoot }, hiddenStatuses = [] }) {
  const { t } = useTranslation();
  const status = useClockSelector((state, clock) => selectDayPaymentStatus(state, clock, shoot.id));
  const shortfallCents = useStore(
    (state) => status === 'short' && selectDayShortfallCents(state, shoot.id),
  );

  if (status === null || hiddenStatuses.includes(status)) {
    return null;
  }
  const label =
    status === 'short'
      ? t('payments.shortBy', { amount: formatMoney(shortfallCents) })
      : t(`payments.status.${status}`);
  return <Badge tone={STATUS_STYLES[status].tone} label={label} />;
}
