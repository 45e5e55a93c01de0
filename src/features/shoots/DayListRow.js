import { useTranslation } from 'react-i18next';

import { CheckStatusBadge } from '../../common/payments/CheckStatusBadge';
import { formatRateQuote } from '../../common/rates/describeRate';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { DateTile } from '../../components/DateTile';
import { ListRow } from '../../components/ListRow';
import { RowAmount } from '../../components/RowAmount';
import { formatClockTime, formatHours, formatShortDate } from '../../domain/dateFormat';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { getDayPay } from '../../domain/pay/dayPay';
import { isDayNeedingTimes } from '../../domain/payments/checkStatus';
import { isReleasedHold } from '../../domain/shoots/holds';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

const TILE_TONES = { shooting_today: 'solid', scheduled: 'primary' };
const ROUTINE_PAYMENT_STATUSES = ['paid', 'expected'];

/** Returns the detail that follows the role, or null. */
function describeTimes(day, status) {
  const { workType, callTime } = day.shoot;
  const { workedMinutes, basis } = getDayPay(day);
  if (workType !== 'shoot') {
    return i18n.t(`common.workTypes.${workType}`);
  }
  if (status === 'canceled') {
    return null;
  }
  if (status !== 'wrapped') {
    return callTime === null ? i18n.t('shoots.row.noCall') : formatClockTime(callTime);
  }
  if (basis !== 'actual') {
    return i18n.t('shoots.row.estimated');
  }
  return workedMinutes === 0
    ? null
    : i18n.t('shoots.row.hours', { hours: formatHours(workedMinutes) });
}

/**
 * A `ListRow` for a Day: its gross once it is worked, else its rate. Routine statuses have no badge.
 * @param {{ hasDate?: boolean }} props For a row whose section does not give its month.
 */
export function DayListRow({ day, hasDate = false, onPress }) {
  const { t } = useTranslation();
  const today = useToday();
  const { shoot, production } = day;
  const status = useClockSelector((_state, clock) => getShootStatus(shoot, clock));
  const isInvalid = getDayPay(day).basis === 'invalid';
  const details = isInvalid
    ? [t('shoots.row.invalidTimes')]
    : [t(`common.roles.${shoot.roleType}`), describeTimes(day, status)];

  return (
    <ListRow
      leading={<DateTile date={shoot.date} tone={isInvalid ? 'error' : TILE_TONES[status]} />}
      title={production.title}
      titleColor={shoot.isCanceled ? 'onSurfaceVariant' : 'onSurface'}
      subtitle={joinDetails([hasDate && formatShortDate(shoot.date, today), ...details])}
      trailing={<DaySummary day={day} status={status} />}
      onPress={onPress}
    />
  );
}

function DaySummary({ day, status }) {
  const { t } = useTranslation();
  const { shoot } = day;
  const { grossCents, basis } = getDayPay(day);
  const isNeedingTimes = useClockSelector((_state, clock) => isDayNeedingTimes(day, clock));

  if (status === 'scheduled') {
    return <AppText variant="amount">{formatRateQuote(shoot)}</AppText>;
  }
  if (status === 'wrapped') {
    return (
      <RowAmount amountCents={grossCents}>
        {isNeedingTimes && basis !== 'invalid' && (
          <Badge tone="info" label={t('shoots.row.needsTimes')} />
        )}
        <CheckStatusBadge day={day} hiddenStatuses={ROUTINE_PAYMENT_STATUSES} />
      </RowAmount>
    );
  }
  const badge = (
    <Badge
      tone={status === 'shooting_today' ? 'primary' : 'neutral'}
      label={t(`shoots.status.${isReleasedHold(shoot) ? 'released' : status}`)}
    />
  );
  return shoot.isCanceled && isPayableShoot(shoot) ? (
    <RowAmount amountCents={grossCents}>{badge}</RowAmount>
  ) : (
    badge
  );
}
