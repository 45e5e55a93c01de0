import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/overlay/ToastProvider';
import { useSave } from '../../components/overlay/useSave';
import { MAX_MEAL_COUNT } from '../../domain/limits';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { isRecentlyWrapped } from '../../domain/shoots/shootStatus';
import { useActions } from '../../hooks/useActions';
import { useClockSelector } from '../../hooks/useClockSelector';

/**
 * Returns a function that takes the name of a clock transition and saves it, or shows why
 * the shoot does not allow it. It resolves true when the transition was saved.
 */
export function useClockTransition(shoot) {
  const { t } = useTranslation();
  const { applyClockTap } = useActions();
  const saveChange = useSave();
  const showToast = useToast();

  return async function runTransition(name) {
    const tapPromise = applyClockTap(shoot.id, name);
    // `saveChange` below reports a rejection.
    const { errorCode } = await tapPromise.catch(() => ({}));
    if (errorCode) {
      const messageKeys = [`payClock.errors.${errorCode}`, `times.errors.${errorCode}`];
      showToast(t(messageKeys, { maxMealCount: MAX_MEAL_COUNT }), 'error');
      return false;
    }
    return saveChange(() => tapPromise);
  };
}

/** Returns the handler of Undo wrap until an hour after an unpaid Day's wrap, and otherwise null. */
export function useUndoWrap(day) {
  const { shoot } = day;
  const runTransition = useClockTransition(shoot);
  const isRecent = useClockSelector((_state, clock) => isRecentlyWrapped(shoot, clock));
  return isRecent && !isPaidDay(day) ? () => runTransition('undoWrap') : null;
}
