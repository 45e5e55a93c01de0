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

  if (status === null || hiddenStatuses.includes(status)) {
    return null;
  }
  if (status === 'short') {
    return <ShortBadge shootId={shoot.id} />;
  }
  return <Badge tone={STATUS_STYLES[status].tone} label={t(`payments.status.${status}`)} />;
}

function ShortBadge({ shootId }) {
  const { t } = useTranslation();
  const shortfallCents = useStore((state) => selectDayShortfallCents(state, shootId));
  const label = t('payments.shortBy', { amount: formatMoney(shortfallCents) });

  return <Badge tone={STATUS_STYLES.short.tone} label={label} />;
}
