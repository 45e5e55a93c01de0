import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ADD_SHOOT_HREF } from '../../common/navigation/destinations';
import { Button } from '../../components/Button';
import { KeyCard, KeyHeading } from '../../components/KeyCard';
import { EqualRow } from '../../components/layout/EqualRow';
import { useClockSelector } from '../../hooks/useClockSelector';
import {
  selectDaysWrappedToday,
  selectNextCallDay,
  selectOpenClockDays,
} from '../../store/selectors';
import { WrappedDayCard } from '../clock/WrappedDayCard';
import { CallCard } from '../shoots/CallCard';
import { OpenDayCard } from '../shoots/OpenDayCard';

/** The days with an open pay clock or else the next call, then the days that wrapped today. */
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
        <OpenDayCard key={day.shoot.id} day={day} hasTitle />
      ))}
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
