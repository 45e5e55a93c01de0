import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/overlay/ToastProvider';
import { useSave } from '../../../components/overlay/useSave';
import { useServices } from '../../../context/ServicesContext';
import { MAX_MEAL_COUNT } from '../../../domain/shoots/shootValidation';
import { useActions } from '../../../hooks/useActions';
import { pickChangedFields } from '../../shoots/editor/shootChanges';

// Each transition replaces the pressed button, so a double tap would run the next transition too.
const DOUBLE_TAP_INTERVAL_MS = 500;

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
  const lastPressTimeRef = useRef(0);

  return async function runTransition(transition) {
    const now = Date.now();
    if (Math.abs(now - lastPressTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return false;
    lastPressTimeRef.current = now;

    const { shoot: nextShoot, refusal } = transition(shoot, { now, timeZone: getTimeZone() });
    if (refusal) {
      const messageKeys = [`payClock.refusals.${refusal}`, `shoots.errors.${refusal}`];
      showToast(t(messageKeys, { maxMealCount: MAX_MEAL_COUNT }), 'error');
      return false;
    }
    return saveChange(() => updateShoot(shoot.id, pickChangedFields(nextShoot, shoot)));
  };
}
