import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useSave } from '../../components/overlay/useSave';
import { useServices } from '../../context/ServicesContext';
import { pickChangedFields } from '../../domain/collections';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { useActions } from '../../hooks/useActions';
import { useDoubleTapCheck } from '../../hooks/useDoubleTapCheck';

/**
 * Returns a function that saves a transition of src/domain/clock/clockTransitions.js at the current
 * time, or shows the reason for its refusal. It resolves true when the transition was saved.
 */
export function useClockTransition(shoot) {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const { updateShoot } = useActions();
  const saveChange = useSave();
  const showToast = useToast();
  const isDoubleTap = useDoubleTapCheck();

  return async function runTransition(transition) {
    // Each transition replaces the pressed button, so a double tap would run the next one too.
    if (isDoubleTap()) {
      return false;
    }

    const clock = { now: Date.now(), timeZone: getTimeZone() };
    const { shoot: nextShoot, refusal } = transition(shoot, clock);
    if (refusal) {
      const messageKeys = [`payClock.refusals.${refusal}`, `shoots.errors.${refusal}`];
      showToast(t(messageKeys, { maxMealCount: MAX_MEAL_COUNT }), 'error');
      return false;
    }
    return saveChange(() => updateShoot(shoot.id, pickChangedFields(nextShoot, shoot)));
  };
}
