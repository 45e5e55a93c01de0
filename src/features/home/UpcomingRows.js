import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { describeDays, SummaryRow } from './SummaryRow';
import { describeCall, describeCallDate } from '../../common/shoots/describeShoot';
import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { Chip } from '../../components/Chip';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import { selectDueHold, selectNextCallDay, selectOpenClockDays } from '../../store/selectors';

/** The next call, while an open pay clock replaces its card, and the first hold within a week. */
export function UpcomingRows() {
  const { t } = useTranslation();
  const today = useToday();
  const hold = useClockSelector(selectDueHold);
  const nextDay = useClockSelector((state, clock) =>
    selectOpenClockDays(state, clock).length > 0 ? selectNextCallDay(state, clock) : null,
  );

  if (!nextDay && !hold) {
    return null;
  }
  return (
    <RowGroup role="group" aria-label={t(nextDay ? 'shoots.call.nextLabel' : 'home.nearHold')}>
      {nextDay && <NextCallRow day={nextDay} />}
      {hold && (
        <SummaryRow
          icon="bookmark-outline"
          title={t('home.nearHold')}
          subtitle={describeDays(hold.days, today)}
          onPress={() => router.navigate(`/shoot/${hold.id}`)}
        />
      )}
    </RowGroup>
  );
}

function NextCallRow({ day: { shoot, production } }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const openSheet = useOpenSheet();
  const hasCall = shoot.callTime !== null;
  const callDetails = hasCall ? [describeCall(shoot), timeZoneLabel] : [];

  return (
    <ListRow
      leading={<IconCircle icon="calendar-outline" tone="primary" />}
      title={production.title}
      subtitle={joinDetails([describeCallDate(shoot, today), ...callDetails])}
      hasChevron={hasCall}
      actions={
        !hasCall && (
          <Chip
            tone="primary"
            label={t('shoots.call.set')}
            onPress={() => openSheet(CallTimeSheet, { shoot })}
          />
        )
      }
      onPress={() => router.navigate(`/shoot/${shoot.id}`)}
    />
  );
}
