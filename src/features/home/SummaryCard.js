import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CheckTotalRow, NextCheckRow } from './CheckRows';
import { SummaryRow } from './SummaryRow';
import { DESTINATIONS } from '../../common/navigation/destinations';
import { buildDayListHref } from '../../common/shoots/buildDayListHref';
import { DayTimesSheet } from '../../common/times/DayTimesSheet';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { RowGroup } from '../../components/RowGroup';
import { isUntimedWeek } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';
import {
  selectDaysNeedingTimes,
  selectDueHold,
  selectExpectedChecks,
  selectShortChecks,
} from '../../store/selectors';

/**
 * Lists overdue, short and expected checks, days without times, the due hold and `children`. The
 * checks come first so that the next one is visible under a running pay clock.
 */
export function SummaryCard({ children }) {
  const { t } = useTranslation();
  const checks = useClockSelector(selectExpectedChecks);
  const shortChecks = useClockSelector(selectShortChecks);
  const daysNeedingTimes = useClockSelector(selectDaysNeedingTimes);
  const hold = useClockSelector(selectDueHold);

  const overdueChecks = checks.filter(({ status }) => status === 'overdue');
  const [nextCheck, ...laterChecks] = checks.filter(({ status }) => status === 'expected');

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

/** Opens the times sheet for one day, the day list for one week, or else the filtered Shoots tab. */
function MissingTimesRow({ days }) {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();

  function openTimesEditor() {
    if (days.length === 1) {
      openSheet(DayTimesSheet, { shoot: days[0].shoot });
    } else if (isUntimedWeek(days)) {
      router.navigate(buildDayListHref(days.map((day) => day.shoot)));
    } else {
      router.navigate(`${DESTINATIONS.shoots.href}?needsTimesAt=${Date.now()}`);
    }
  }

  return (
    <SummaryRow
      icon="create-outline"
      title={t('home.summary.needsTimes', { count: days.length })}
      days={days}
      onPress={openTimesEditor}
    />
  );
}
