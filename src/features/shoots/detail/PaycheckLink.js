import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { RowAmount } from '../../../components/RowAmount';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { isPaid } from '../../../domain/payments/paycheckStatus';
import { useToday } from '../../../hooks/useToday';
import { PaycheckBadge } from '../../../shared/payments/PaycheckBadge';

export function PaycheckLink({ row }) {
  const { t } = useTranslation();
  const today = useToday();
  const { paycheck, payment } = row;
  const subtitle = isPaid(payment)
    ? t('shoots.detail.paycheckReceived', { date: formatShortDate(payment.receivedDate, today) })
    : t('shoots.detail.paycheckExpected', { date: formatShortDate(paycheck.expectedDate, today) });

  return (
    <RowGroup>
      <ListRow
        title={t('shoots.detail.paycheck')}
        subtitle={subtitle}
        trailing={
          <RowAmount amountCents={paycheck.grossCents}>
            <PaycheckBadge row={row} />
          </RowAmount>
        }
        hasChevron
        onPress={() => router.navigate(`/paycheck/${paycheck.id}`)}
      />
    </RowGroup>
  );
}
