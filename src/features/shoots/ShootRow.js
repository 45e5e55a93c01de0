import { useTranslation } from 'react-i18next';

import { useShootStatus } from './useShootStatus';
import { Badge } from '../../components/Badge';
import { DateTile } from '../../components/DateTile';
import { useIsCompact } from '../../components/layout/useIsCompact';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { formatClockTime, formatHours } from '../../domain/dateFormat';
import { hasEarnings } from '../../domain/payments/owedPay';
import { PaycheckBadge } from '../../shared/payments/PaycheckBadge';

const STATUS_TONES = {
  shooting_today: { tile: 'solid', badge: 'primary' },
  scheduled: { tile: 'primary', badge: 'info' },
  wrapped: { tile: 'neutral', badge: 'neutral' },
  canceled: { tile: 'neutral', badge: 'neutral' },
};

/** A `ListRow` for a row of `selectDays`, with its paycheck if it has one, else its status. */
export function ShootRow({ row, ...listRowProps }) {
  const { t } = useTranslation();
  const { shoot, production, paycheck } = row;
  const status = useShootStatus(shoot);
  const isCompact = useIsCompact();
  // "Upcoming" implies this status, and a compact row needs the width for the call time.
  const hasBadge = !(isCompact && status === 'scheduled');
  const role = t(`common.roles.${shoot.roleType}`);

  const summaryProps = hasEarnings(row)
    ? {
        subtitle: t('shoots.row.worked', { role, hours: formatHours(paycheck.workedMinutes) }),
        trailing: (
          <RowAmount amountCents={paycheck.grossCents}>
            <PaycheckBadge row={row} />
          </RowAmount>
        ),
      }
    : {
        subtitle: t('shoots.row.booked', { role, callTime: formatClockTime(shoot.callTime) }),
        trailing: hasBadge && (
          <Badge tone={STATUS_TONES[status].badge} label={t(`shoots.status.${status}`)} />
        ),
      };

  return (
    <ListRow
      title={production.title}
      titleColor={shoot.isCanceled ? 'onSurfaceVariant' : 'onSurface'}
      leading={<DateTile date={shoot.date} tone={STATUS_TONES[status].tile} />}
      {...summaryProps}
      {...listRowProps}
    />
  );
}
