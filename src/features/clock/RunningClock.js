import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ClockButtons } from './ClockButtons';
import { ClockReading } from './ClockReading';
import { ClockTimeline } from './ClockTimeline';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { getPayClock } from '../../domain/clock/payClock';
import { formatClockTime } from '../../domain/dateFormat';
import { formatMoney } from '../../domain/money';
import { getCheckInTime } from '../../domain/shoots/shootTimes';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { formatDuration } from '../../shared/pay/formatDuration';

/** The part of the card that renders each minute. */
export function RunningClock({ shoot, runTransition }) {
  const { t } = useTranslation();
  const clock = getPayClock(shoot, useCurrentMinute());
  return (
    <>
      {clock.phase === 'before_call' ? (
        <Countdown minutes={clock.minutesUntilCall} checkInTime={getCheckInTime(shoot)} />
      ) : (
        <Earnings clock={clock} />
      )}
      <ClockButtons shoot={shoot} phase={clock.phase} runTransition={runTransition} />
      {clock.isLongDay && (
        <Button
          variant="inverse"
          label={t('payClock.actions.enterWrap')}
          onPress={() => router.navigate(`/shoot/${shoot.id}/pay`)}
        />
      )}
    </>
  );
}

function Countdown({ minutes, checkInTime }) {
  const { t } = useTranslation();
  return (
    <ClockReading value={formatDuration(minutes)} caption={t('payClock.untilCall')}>
      {checkInTime !== null && (
        <Badge
          tone="inverse"
          icon="checkmark-circle"
          label={t('payClock.checkedIn', { time: formatClockTime(checkInTime) })}
        />
      )}
    </ClockReading>
  );
}

function Earnings({ clock }) {
  const { t } = useTranslation();
  const { phase, pay, factor } = clock;
  const tier = t(`payClock.tiers.${clock.tier}`);
  return (
    <>
      <ClockReading
        value={formatMoney(pay.grossCents)}
        caption={t('payClock.earned', { duration: formatDuration(pay.workedMinutes) })}
      >
        {phase === 'meal' ? (
          <Badge tone="inverse" icon="restaurant" label={t('payClock.onMeal')} />
        ) : (
          <Badge
            tone={factor === 1 ? 'inverse' : 'inverseAccent'}
            label={factor > 1 ? t('payClock.tierWithFactor', { tier, factor }) : tier}
          />
        )}
      </ClockReading>
      <ClockTimeline clock={clock} />
    </>
  );
}
