import { useTranslation } from 'react-i18next';

import { DateTile } from '../../../components/DateTile';
import { ListRow } from '../../../components/ListRow';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { useToday } from '../../../hooks/useToday';

/** Identifies a shoot outside a list by month: its caption has the full date and no pay. */
export function ShootDayRow({ row: { shoot, production }, ...listRowProps }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <ListRow
      leading={<DateTile date={shoot.date} tone={shoot.date === today ? 'solid' : 'neutral'} />}
      title={production.title}
      subtitle={t('shoots.detail.subtitle', {
        date: formatWeekdayDate(shoot.date, today),
        role: t(`common.roles.${shoot.roleType}`),
      })}
      {...listRowProps}
    />
  );
}
