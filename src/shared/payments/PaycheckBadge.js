import { useTranslation } from 'react-i18next';

import { getPaymentStatus, STATUS_STYLES } from './paymentStatus';
import { Badge } from '../../components/Badge';
import { formatMoney } from '../../domain/money';
import { findOpenShortfall } from '../../domain/payments/shortfall';
import { useToday } from '../../hooks/useToday';

/** The payment status of a shoot row. */
export function PaycheckBadge({ row }) {
  const { t } = useTranslation();
  const status = getPaymentStatus(row, useToday());
  const label =
    status === 'short'
      ? t('payments.status.short', { amount: formatMoney(findOpenShortfall(row).shortfallCents) })
      : t(`payments.status.${status}`);

  return <Badge tone={STATUS_STYLES[status].tone} label={label} />;
}
