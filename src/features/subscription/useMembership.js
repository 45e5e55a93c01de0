import { useTranslation } from 'react-i18next';

import { useServices } from '../../context/ServicesContext';
import { getMembershipState, getRenewingPlan } from '../../domain/account/membership';
import { formatShortDate } from '../../domain/dateFormat';
import { countDaysBetween, getDateInZone } from '../../domain/dates';
import { useClockValue } from '../../hooks/useClockValue';
import { useSession } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';

const RENEWAL_PROBLEM_STATES = ['past_due', 'payment_failed', 'renewal_unconfirmed'];

/**
 * Describes the subscription. `state` is that of `getMembershipState`, and `textValues` fills the
 * placeholders of the `subscription.states` strings.
 */
export function useMembership() {
  const { t } = useTranslation();
  const { getTimeZone } = useServices();
  const today = useToday();
  const subscription = useSession((session) => session.account.subscription);
  const state = useClockValue(() => getMembershipState(subscription, Date.now()));
  const { plan, trialEndsAt, currentPeriodEnd, proEndsAt } = subscription;

  const getLocalDate = (instant) => getDateInZone(Date.parse(instant), getTimeZone());
  const formatInstant = (instant) => instant && formatShortDate(getLocalDate(instant), today);

  return {
    state,
    renewingPlanId: getRenewingPlan(subscription),
    hasRenewalProblem: RENEWAL_PROBLEM_STATES.includes(state),
    textValues: {
      planName: plan && t(`subscription.planNames.${plan}`),
      count: trialEndsAt && countDaysBetween(today, getLocalDate(trialEndsAt)),
      renewalDate: formatInstant(currentPeriodEnd),
      proEndDate: formatInstant(proEndsAt),
    },
  };
}
