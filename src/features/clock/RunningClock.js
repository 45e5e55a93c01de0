import { useTranslation } from 'react-i18next';

import { ClockReading } from './ClockReading';
import { ClockTimeline } from './ClockTimeline';
import { DayTotal } from './DayTotal';
import { formatDuration } from '../../common/pay/formatDuration';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { useClockTransition } from '../../common/times/useClockTransition';
import { WrapSheet } from '../../common/wrap/WrapSheet';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EqualRow } from '../../components/layout/EqualRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { getPayClock, hasArrived } from '../../domain/clock/payClock';
import { formatMoney } from '../../domain/money';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';

/** The part of `PayClockCard` that renders again each minute. */
export function RunningClock({ day }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { shoot } = day;
  const payClock = getPayClock(day, useCurrentMinute());
  if (payClock.phase === 'invalid_times') {
    return (
      <>
        <DayTotal day={day} />
        <Button
          label={t('payClock.requests.invalid.title')}
          onPress={() => openSheet(DayTimesSheet, { shoot })}
        />
      </>
    );
  }
  // `CallCard` replaces this card before call, but its timer can fire after this one.
  if (payClock.phase === 'no_call' || payClock.phase === 'before_call') {
    return null;
  }
  return (
    <>
      <Earnings payClock={payClock} />
      <ClockButtons shoot={shoot} payClock={payClock} />
      {payClock.isLongDay && (
        <Button
          variant="inverse"
          label={t('payClock.actions.enterWrap')}
          onPress={() => openSheet(DayTimesSheet, { shoot, isWrapRequired: true })}
        />
      )}
    </>
  );
}

function Earnings({ payClock }) {
  const { t } = useTranslation();
  const { phase, pay, timeline } = payClock;
  return (
    <>
      <ClockReading
        value={formatMoney(pay.grossCents)}
        caption={t(timeline ? 'payClock.earned' : 'payClock.earnedForDay', {
          duration: formatDuration(pay.workedMinutes),
        })}
      >
        {phase === 'meal' && (
          <Badge tone="inverse" icon="restaurant" label={t('payClock.onMeal')} />
        )}
        {phase === 'working' && timeline && <TierBadge timeline={timeline} />}
      </ClockReading>
      {timeline && <ClockTimeline payClock={payClock} />}
    </>
  );
}

function TierBadge({ timeline }) {
  const { t } = useTranslation();
  const { factor } = timeline;
  const tier = t(`payClock.tiers.${timeline.tier}`);
  return (
    <Badge
      tone={factor === 1 ? 'inverse' : 'inverseAccent'}
      label={factor > 1 ? t('payClock.tierWithFactor', { tier, factor }) : tier}
    />
  );
}

/** The transitions that `phase` allows. The likeliest next one is the primary button. */
function ClockButtons({ shoot, payClock }) {
  const { phase } = payClock;
  const { t } = useTranslation();
  const runTransition = useClockTransition(shoot);
  const openSheet = useOpenSheet();
  const isPresent = hasArrived(shoot, payClock);
  const isOnMeal = phase === 'meal';

  async function wrapAndOpenSheet() {
    if (await runTransition('wrapShoot')) {
      openSheet(WrapSheet, { shootId: shoot.id });
    }
  }

  return (
    <>
      {!isPresent && (
        <Button
          icon="checkmark-circle-outline"
          label={t('payClock.actions.checkIn')}
          onPress={() => runTransition('recordCheckIn')}
        />
      )}
      <EqualRow>
        <Button
          variant={isOnMeal ? 'primary' : 'inverse'}
          icon="restaurant-outline"
          label={isOnMeal ? t('payClock.actions.endMeal') : t('payClock.actions.startMeal')}
          onPress={() => runTransition(isOnMeal ? 'endMeal' : 'startMeal')}
        />
        <Button
          variant={isPresent && !isOnMeal ? 'primary' : 'inverse'}
          icon="flag-outline"
          label={t('payClock.actions.wrap')}
          onPress={wrapAndOpenSheet}
        />
      </EqualRow>
    </>
  );
}
