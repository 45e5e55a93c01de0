import { MS_PER_DAY } from '../dates';

// How long a renewing plan keeps Pro after `currentPeriodEnd` without a confirmed renewal.
const RENEWAL_GRACE_MS = 14 * MS_PER_DAY;
const PENDING_PURCHASE_TIMEOUT_MS = 3 * MS_PER_DAY;
const PAID_STATES = ['lifetime', 'active', 'canceled', 'past_due', 'renewal_pending'];

function isBefore(now, instant) {
  return instant !== null && now < Date.parse(instant);
}

/** Returns the plan that will be charged again, or null. A lifetime account can also have one. */
export function getRenewingPlan({ renewingPlan, plan, status }) {
  // An account that version 1.0 cached has no `renewingPlan`.
  const isRenewing = plan !== 'lifetime' && (status === 'active' || status === 'past_due');
  return renewingPlan ?? (isRenewing ? plan : null);
}

function isRenewalExpected(subscription, now) {
  return (
    getRenewingPlan(subscription) !== null &&
    subscription.status !== 'past_due' &&
    isBefore(now - RENEWAL_GRACE_MS, subscription.currentPeriodEnd)
  );
}

/** Returns true before `proEndsAt` (null for the lifetime plan) or while a renewal is expected. */
export function hasProAccess(subscription, now) {
  const { proEndsAt } = subscription;
  return proEndsAt === null || isBefore(now, proEndsAt) || isRenewalExpected(subscription, now);
}

function getProState(subscription, now) {
  const { status, trialEndsAt, currentPeriodEnd, proEndsAt } = subscription;
  if (proEndsAt === null) {
    return 'lifetime';
  }
  if (status === 'past_due') {
    return 'past_due';
  }
  if (isRenewalExpected(subscription, now)) {
    return isBefore(now, currentPeriodEnd) ? 'active' : 'renewal_pending';
  }
  if (status === 'canceled' && isBefore(now, currentPeriodEnd)) {
    return 'canceled';
  }
  return isBefore(now, trialEndsAt) ? 'trial' : 'credit';
}

function getLapsedState(subscription) {
  if (subscription.status === 'past_due') {
    return 'payment_failed';
  }
  if (getRenewingPlan(subscription)) {
    return 'renewal_unconfirmed';
  }
  return subscription.plan ? 'plan_ended' : 'trial_ended';
}

/**
 * Returns why the account has Pro at `now`, or why not. `status` alone cannot tell: it may have been
 * cached before a period ended, and it is 'expired' while credited months run.
 * @returns {'lifetime' | 'past_due' | 'active' | 'renewal_pending' | 'canceled' | 'trial' | 'credit'
 *   | 'payment_failed' | 'renewal_unconfirmed' | 'plan_ended' | 'trial_ended'}
 */
export function getMembershipState(subscription, now) {
  return hasProAccess(subscription, now)
    ? getProState(subscription, now)
    : getLapsedState(subscription);
}

export function hasPaidAccess(subscription, now) {
  return PAID_STATES.includes(getMembershipState(subscription, now));
}

export function isNewPurchase(previousSubscription, subscription) {
  return (
    subscription.status === 'active' &&
    ['status', 'plan', 'currentPeriodEnd'].some(
      (field) => subscription[field] !== previousSubscription[field],
    )
  );
}

/**
 * Returns true if `checkout` may have made a charge that `subscription` does not show yet.
 * @param {{ startedAt: number, previousSubscription: object }} checkout
 */
export function isPurchasePending({ startedAt, previousSubscription }, subscription, now) {
  // A plan that was bought and then canceled is no longer active, but it has a new period.
  const isResolved =
    isNewPurchase(previousSubscription, subscription) ||
    subscription.currentPeriodEnd !== previousSubscription.currentPeriodEnd;
  return !isResolved && now < startedAt + PENDING_PURCHASE_TIMEOUT_MS;
}
