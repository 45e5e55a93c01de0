import { formatShortMoney } from '../../domain/money';
import { i18n } from '../../i18n';

/** Returns the encouraging message for a result of `calculateGoalProgress` that has a milestone. */
export function describeMilestone({ milestone, remainingCents }) {
  return i18n.t(`forecast.goal.${milestone}`, { remaining: formatShortMoney(remainingCents) });
}
