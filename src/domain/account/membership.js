const PAID_PERIOD_STATUSES = ['active', 'canceled', 'past_due'];

function isBefore(now, instant) {
  return instant !== null && now < Date.parse(instant);
}

/** Pro depends on `proEndsAt` alone, which is null for the lifetime plan. */
export function hasProAccess({ proEndsAt }, now) {
  return proEndsAt === null || isBefore(now, proEndsAt);
}

/**
 * Returns why the account has Pro at `now`, or why not. `status` alone cannot tell: it may have been
 * cached before a period ended, and it is 'expired' while credited months run.
 * @returns {'lifetime' | 'active' | 'canceled' | 'past_due' | 'trial' | 'credit' | 'trial_ended'
 *   | 'plan_ended'}
 */
export function getMembershipState(subscription, now) {
  const { plan, status, trialEndsAt, currentPeriodEnd, proEndsAt } = subscription;
  if (!hasProAccess(subscription, now)) {
    return plan ? 'plan_ended' : 'trial_ended';
  }
  if (proEndsAt === null) {
    return 'lifetime';
  }
  if (PAID_PERIOD_STATUSES.includes(status) && isBefore(now, currentPeriodEnd)) {
    return status;
  }
  return isBefore(now, trialEndsAt) ? 'trial' : 'credit';
}

export function hasPaidAccess(subscription, now) {
  const state = getMembershipState(subscription, now);
  return state === 'lifetime' || PAID_PERIOD_STATUSES.includes(state);
}

/** Whether the store will charge again: it renews an active plan and retries a failed payment. */
export function hasRecurringCharge({ plan, status }) {
  return plan !== 'lifetime' && (status === 'active' || status === 'past_due');
}
