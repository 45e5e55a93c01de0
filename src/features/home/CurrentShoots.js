import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { describeCall, describeCallDate } from '../../common/shoots/describeShoot';
import { CallTimeSheet } from '../../common/times/CallTimeSheet';
import { useTimeZoneLabel } from '../../common/times/useTimeZoneLabel';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconCircle } from '../../components/IconCircle';
import { KeyCard, KeyHeading } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { ListRow } from '../../components/ListRow';
import { useOpenSheet } from '../../components/overlay/SheetProvider';
import { RowGroup } from '../../components/RowGroup';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useToday } from '../../hooks/useToday';
import { joinDetails } from '../../i18n/joinDetails';
import {
  selectDaysWrappedToday,
  selectNextCallDay,
  selectOpenClockDays,
} from '../../store/selectors';
import { PayClockCard } from '../clock/PayClockCard';
import { WrappedDayCard } from '../clock/WrappedDayCard';
import { CallCard } from '../shoots/CallCard';

/** The running pay clocks, then the next call, then the days that wrapped today. */
export function CurrentShoots({ hasShoots }) {
  const openDays = useClockSelector(selectOpenClockDays);
  const nextDay = useClockSelector(selectNextCallDay);
  const wrappedDays = useClockSelector(selectDaysWrappedToday);
  const hasOpenDay = openDays.length > 0;

  if (!hasOpenDay && !nextDay && wrappedDays.length === 0) {
    return <NoShootCard hasShoots={hasShoots} />;
  }
  return (
    <>
      {openDays.map((day) => (
        <PayClockCard key={day.shoot.id} day={day} hasTitle />
      ))}
      {nextDay && hasOpenDay && <NextCallRow key={nextDay.shoot.id} day={nextDay} />}
      {nextDay && !hasOpenDay && <CallCard key={nextDay.shoot.id} day={nextDay} hasTitle />}
      {wrappedDays.map((day) => (
        <WrappedDayCard key={day.shoot.id} day={day} />
      ))}
    </>
  );
}

function NoShootCard({ hasShoots }) {
  const { t } = useTranslation();
  const state = hasShoots ? 'nothingBooked' : 'noShoots';

  return (
    <KeyCard>
      <KeyHeading title={t(`home.${state}.title`)} caption={t(`home.${state}.message`)} />
      <EqualRow>
        {!hasShoots && (
          <Button
            variant="inverse"
            icon="grid-outline"
            label={t('home.noShoots.import')}
            onPress={() => router.navigate('/import')}
          />
        )}
        <Button
          icon="add"
          label={t(`home.${state}.action`)}
          onPress={() => router.navigate(ADD_SHOOT_HREF)}
        />
      </EqualRow>
    </KeyCard>
  );
}

/** The next call in one row, for use under a running pay clock. */
function NextCallRow({ day: { shoot, production } }) {
  const { t } = useTranslation();
  const today = useToday();
  const timeZoneLabel = useTimeZoneLabel(shoot);
  const openSheet = useOpenSheet();
  const hasCall = shoot.callTime !== null;
  const callDetails = hasCall ? [describeCall(shoot), timeZoneLabel] : [];

  return (
    <RowGroup role="group" aria-label={t('shoots.call.nextLabel')}>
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
    </RowGroup>
  );
}
