import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { NextCallRow } from './NextCallRow';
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
      {openDays.map(({ shoot }) => (
        <PayClockCard key={shoot.id} shootId={shoot.id} hasTitle />
      ))}
      {nextDay && hasOpenDay && <NextCallRow key={nextDay.shoot.id} day={nextDay} />}
      {nextDay && !hasOpenDay && <CallCard key={nextDay.shoot.id} day={nextDay} hasTitle />}
      {wrappedDays.map(({ shoot }) => (
        <WrappedDayCard key={shoot.id} shootId={shoot.id} />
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
