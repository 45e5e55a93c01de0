import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useClockTransition } from '../../common/times/useClockTransition';
import { Button } from '../../components/Button';
import { EqualRow } from '../../components/layout/EqualRow';
import { hasArrived } from '../../domain/clock/payClock';

/** The transitions that `phase` allows. The likeliest next one is the primary button. */
export function ClockButtons({ shoot, payClock }) {
  const { phase } = payClock;
  const { t } = useTranslation();
  const runTransition = useClockTransition(shoot);
  const isPresent = hasArrived(shoot, payClock);
  const isOnMeal = phase === 'meal';

  async function wrapAndOpenCalculator() {
    if (await runTransition('wrapShoot')) {
      router.navigate(`/shoot/${shoot.id}/pay`);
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
      {phase !== 'before_call' && (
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
            onPress={wrapAndOpenCalculator}
          />
        </EqualRow>
      )}
    </>
  );
}
