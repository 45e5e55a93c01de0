import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckTotalRow, NextCheckRow } from './CheckRows';
import { SummaryRow } from './SummaryRow';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { buildDayListHref } from '../../common/shoots/buildDayListHref';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { countDaysBetween, DAYS_PER_WEEK } from '../../domain/dates';
import { getDayPay } from '../../domain/pay/dayPay';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import {
  selectDaysNeedingTimes,
  selectExpectedChecks,
  selectHolds,
  selectShortChecks,
} from '../../store/selectors';

/**
 * The checks to chase and to wait for, then the days that need an answer, then `children`. The
 * checks come first so that the next one is visible under a running pay clock.
 */
export function SummaryCard({ children }) {
  const { t } = useTranslation();
  const today = useToday();
  const checks = useClockSelector(selectExpectedChecks);
  const shortChecks = useClockSelector(selectShortChecks);
  const daysNeedingTimes = useClockSelector(selectDaysNeedingTimes);
  const holds = useClockSelector(selectHolds);

  const overdueChecks = checks.filter(({ status }) => status === 'overdue');
  const [nextCheck, ...laterChecks] = checks.filter(({ status }) => status === 'expected');
  const hold = holds.find(
    ({ days }) => countDaysBetween(today, days[0].shoot.date) < DAYS_PER_WEEK,
  );

  return (
    <RowGroup role="group" aria-label={t('home.summary.label')}>
      {overdueChecks.length > 0 && <CheckTotalRow status="overdue" checks={overdueChecks} />}
      {shortChecks.length > 0 && <CheckTotalRow status="short" checks={shortChecks} />}
      {nextCheck && <NextCheckRow check={nextCheck} />}
      {laterChecks.length > 0 && <CheckTotalRow status="expected" checks={laterChecks} />}
      {checks.length === 0 && shortChecks.length === 0 && !hold && (
        <ListRow
          leading={<IconCircle icon="wallet-outline" tone="plain" />}
          title={t('home.summary.emptyTitle')}
          subtitle={t('home.summary.emptyMessage')}
        />
      )}
      {daysNeedingTimes.length > 0 && <MissingTimesRow days={daysNeedingTimes} />}
      {hold && (
        <SummaryRow
          icon="help"
          title={t(hold.isPassed ? 'home.summary.passedHold' : 'home.summary.nearHold')}
          days={hold.days}
          onPress={() => router.navigate(`/shoot/${hold.id}`)}
        />
      )}
      {children}
    </RowGroup>
  );
}

/** Whether ascending `days` are one production's, within a week, and each lacks a call or wrap. */
function isUntimedWeek(days) {
  const { productionId, date } = days[0].shoot;
  return days.every(
    (day) =>
      day.shoot.productionId === productionId &&
      countDaysBetween(date, day.shoot.date) < DAYS_PER_WEEK &&
      getDayPay(day).basis === 'guarantee',
  );
}

/** Asks for the times of a single day or week directly, and opens any other days in Shoots. */
function MissingTimesRow({ days }) {
  const { t } = useTranslation();
  const [editedId, setEditedId] = useState(null);
  const editedDay = days.find(({ shoot }) => shoot.id === editedId);

  function askForTimes() {
    if (days.length === 1) {
      setEditedId(days[0].shoot.id);
    } else if (isUntimedWeek(days)) {
      router.navigate(buildDayListHref(days.map((day) => day.shoot)));
    } else {
      router.navigate(`${DESTINATIONS.shoots.href}?needsTimesAt=${Date.now()}`);
    }
  }

  return (
    <>
      <SummaryRow
        icon="create-outline"
        title={t('home.summary.needsTimes', { count: days.length })}
        days={days}
        onPress={askForTimes}
      />
      {editedDay && <DayTimesSheet shoot={editedDay.shoot} onClose={() => setEditedId(null)} />}
    </>
  );
}
