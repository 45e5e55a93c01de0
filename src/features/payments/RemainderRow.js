import { useTranslation } from 'react-i18next';

import { describeWorkDates } from '../../common/payments/describeCheck';
import { STATUS_STYLES } from '../../common/payments/paymentStatus';
import { Badge } from '../../components/Badge';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { joinDetails } from '../../i18n/joinDetails';

/** What a short ReceivedCheck still owes. */
export function RemainderRow({ check, today, onPress }) {
  const { t } = useTranslation();

  return (
    <ListRow
      leading={<IconCircle {...STATUS_STYLES.short} />}
      title={check.production.title}
      subtitle={joinDetails([
        describeWorkDates(check.days, today),
        check.isEstimate && t('payments.estimated'),
      ])}
      trailing={
        <RowAmount amountCents={check.shortfallCents}>
          <Badge tone={STATUS_STYLES.short.tone} label={t('payments.status.short')} />
        </RowAmount>
      }
      onPress={onPress}
    />
  );
}
