import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EqualRow } from '../../components/layout/EqualRow';
import { endMeal, recordCheckIn, startMeal, wrapShoot } from '../../domain/clock/clockTransitions';

/** The transitions that `phase` allows. The likeliest next one is the primary button. */
export function ClockButtons({ shoot, phase, runTransition }) {
  const { t } = useTranslation();
  const isCheckedIn = shoot.checkInAt !== null;
  const isOnMeal = phase === 'meal';

  async function wrapAndOpenCalculator() {
    if (await runTransition(wrapShoot)) {
      router.navigate(`/shoot/${shoot.id}/pay`);
    }
  }

  return (
    <>
      {!isCheckedIn && (
        <Button
          icon="checkmark-circle-outline"
          label={t('payClock.actions.checkIn')}
          onPress={() => runTransition(recordCheckIn)}
        />
      )}
      {phase !== 'before_call' && (
        <EqualRow>
          <Button
            variant={isCheckedIn && isOnMeal ? 'primary' : 'inverse'}
            icon="restaurant-outline"
            label={isOnMeal ? t('payClock.actions.endMeal') : t('payClock.actions.startMeal')}
            onPress={() => runTransition(isOnMeal ? endMeal : startMeal)}
          />
          <Button
            variant={isCheckedIn && !isOnMeal ? 'primary' : 'inverse'}
            icon="flag-outline"
            label={t('payClock.actions.wrap')}
            onPress={wrapAndOpenCalculator}
          />
        </EqualRow>
      )}
    </>
  );
}
