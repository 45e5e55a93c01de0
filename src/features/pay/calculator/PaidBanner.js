import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { formatShortDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { useClockSelector } from '../../../hooks/useClockSelector';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDayPaymentStatus, selectDayShortfallCents } from '../../../store/selectors';

/** Shows the date of the Day's last payment, and any shortfall of its saved version. */
export function PaidBanner({ day: { shoot, payments }, message }) {
  const { t } = useTranslation();
  const date = formatShortDate(payments.at(-1).receivedDate, useToday());
  const status = useClockSelector((state, clock) => selectDayPaymentStatus(state, clock, shoot.id));
  const shortfallCents = useStore((state) => selectDayShortfallCents(state, shoot.id));

  if (status === 'short') {
    const title = t('pay.paid.shortTitle', { date, amount: formatMoney(shortfallCents) });
    return <Banner tone="primary" icon="remove-circle" title={title} message={message} />;
  }
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={t('pay.paid.title', { date })}
      message={message}
    />
  );
}
