import { useTranslation } from 'react-i18next';

import { CheckRow } from '../../common/payments/CheckRow';
import { describeWorkDates } from '../../common/payments/describeCheck';
import { joinDetails } from '../../i18n/joinDetails';

/** What a short ReceivedCheck still owes. */
export function RemainderRow({ check, today, onPress }) {
  const { t } = useTranslation();
  const details = [
    describeWorkDates(check.days, today),
    check.isEstimate && t('payments.estimated'),
  ];

  return (
    <CheckRow
      status="short"
      title={check.production.title}
      captions={[joinDetails(details)]}
      amountCents={check.shortfallCents}
      onPress={onPress}
    />
  );
}
