import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeWorkDates } from '../../../common/payments/describeCheck';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatShortDate } from '../../../domain/dateFormat';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../i18n/joinDetails';
import { selectOwedCheck } from '../../../store/selectors';

/** Opens the check that pays a worked Day. It renders nothing for a day that is owed nothing yet. */
export function DayCheckRow({ day: { shoot, production, payments } }) {
  const { t } = useTranslation();
  const today = useToday();
  const check = useClockSelector((state, clock) => selectOwedCheck(state, clock, shoot.id));
  const payment = payments.at(-1);

  if (!check && !payment) {
    return null;
  }
  const dates = payment
    ? t('shoots.detail.checkReceived', { date: formatShortDate(payment.receivedDate, today) })
    : t('shoots.detail.checkWorkDates', { dates: describeWorkDates(check.days, today) });

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="wallet-outline" tone="info" />}
        title={t('shoots.detail.check')}
        subtitle={joinDetails([dates, payment?.payerName ?? production.payrollCompany])}
        hasChevron
        onPress={() => router.navigate(`/paycheck/${shoot.id}`)}
      />
    </RowGroup>
  );
}
