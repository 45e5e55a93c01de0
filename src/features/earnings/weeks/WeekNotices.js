import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { formatMoney } from '../../../domain/money';
import { getDayPay } from '../../../domain/pay/dayPay';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';

const OVERNIGHT_TYPES = ['ends_next_week', 'started_previous_week'];

function describeNotice({ type, day, paidCents }) {
  const amounts = type === 'check_differs' && {
    paid: formatMoney(paidCents),
    calculated: formatMoney(getDayPay(day).grossCents),
  };
  const subject = joinDetails([day.production.title, formatWeekdayDate(day.shoot.date)]);
  return `${subject}\n${i18n.t(`earnings.weeks.notices.${type}.message`, { ...amounts })}`;
}

/** One row for each ClaimNotice, which opens its day. Hidden when there are none. */
export function WeekNotices({ notices }) {
  const { t } = useTranslation();

  if (notices.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {notices.map((notice) => (
        <ListRow
          key={`${notice.type}/${notice.day.shoot.id}`}
          leading={
            OVERNIGHT_TYPES.includes(notice.type) ? (
              <IconCircle icon="moon-outline" tone="info" />
            ) : (
              <IconCircle icon="alert" tone="primary" />
            )
          }
          title={t(`earnings.weeks.notices.${notice.type}.title`)}
          subtitle={describeNotice(notice)}
          hasChevron
          onPress={() => router.navigate(`/shoot/${notice.day.shoot.id}`)}
        />
      ))}
    </RowGroup>
  );
}
