import { useTranslation } from 'react-i18next';

import { ClockReading } from './ClockReading';
import { describePayTotal } from '../../common/pay/describePayTotal';
import { useUndoWrap } from '../../common/times/useClockTransition';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getDayPay } from '../../domain/pay/dayPay';
import { hasActualWrap } from '../../domain/times/plannedTimes';

/** The day's gross and Undo wrap, shown when the pay clock is not running. */
export function DayTotal({ day }) {
  const { t } = useTranslation();
  const undoWrap = useUndoWrap(day);
  return (
    <>
      <ClockReading value={formatMoney(getDayPay(day).grossCents)} caption={describePayTotal(day)}>
        {hasActualWrap(day.shoot) && (
          <Badge
            tone="inverse"
            icon="flag"
            label={t('payClock.wrapTime', { time: formatClockTime(day.shoot.wrapTime) })}
          />
        )}
      </ClockReading>
      {undoWrap && (
        <Button
          variant="inverse"
          icon="arrow-undo-outline"
          label={t('payClock.actions.undoWrap')}
          onPress={undoWrap}
        />
      )}
    </>
  );
}
