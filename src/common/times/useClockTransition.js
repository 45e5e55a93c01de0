import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useSave } from '../../components/overlay/useSave';
import {
  endMeal,
  recordCheckIn,
  startMeal,
  undoWrap,
  wrapShoot,
} from '../../domain/clock/clockTransitions';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { isRecentlyWrapped } from '../../domain/shoots/shootStatus';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';

const TRANSITIONS_BY_ACTION_NAME = { recordCheckIn, startMeal, endMeal, wrapShoot, undoWrap };

/**
 * Returns a function that takes the name of a clock transition and runs its action, or shows why
 * the shoot does not allow it. It resolves true when the transition was saved.
 */
export function useClockTransition(shoot) {
  const { t } = useTranslation();
  const actions = useActions();
  const saveChange = useSave();
  const showToast = useToast();

  return async function runTransition(name) {
    const { errorCode } = TRANSITIONS_BY_ACTION_NAME[name](shoot, Date.now());
    if (errorCode) {
      const messageKeys = [`payClock.errors.${errorCode}`, `times.errors.${errorCode}`];
      showToast(t(messageKeys, { maxMealCount: MAX_MEAL_COUNT }), 'error');
      return false;
    }
    return saveChange(() => actions[name](shoot.id));
  };
}

/** Returns the handler of Undo wrap until an hour after an unpaid Day's wrap, and otherwise null. */
export function useUndoWrap(day) {
  const { shoot } = day;
  const runTransition = useClockTransition(shoot);
  const isRecent = useClockSelector((_state, clock) => isRecentlyWrapped(shoot, clock));
  return isRecent && !isPaidDay(day) ? () => runTransition('undoWrap') : null;
}
