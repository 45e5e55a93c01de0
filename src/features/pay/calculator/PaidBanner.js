import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { formatShortDate } from '../../../domain/dateFormat';
import { useToday } from '../../../hooks/useToday';

export function PaidBanner({ day, message }) {
  const { t } = useTranslation();
  const date = formatShortDate(day.payments.at(-1).receivedDate, useToday());
  return (
    <Banner
      tone="success"
      icon="checkmark-circle"
      title={t('pay.paid.title', { date })}
      message={message}
    />
  );
}
