import {
  getMembershipState,
  getRenewingPlan,
  hasProAccess,
  isPurchasePending,
} from '../../../src/domain/account/membership';

const NOW = Date.parse('2027-03-01T12:00:00.000Z');
const PAST = '2027-02-01T12:00:00.000Z';
const FUTURE = '2027-04-01T12:00:00.000Z';
const ENDED_TRIAL = {
  plan: null,
  renewingPlan: null,
  status: 'expired',
  trialEndsAt: PAST,
  currentPeriodEnd: null,
  proEndsAt: PAST,
};
const PAID_PERIOD = { plan: 'monthly', currentPeriodEnd: FUTURE, proEndsAt: FUTURE };
// Cached before its period ended on February 1.
const CACHED_PLAN = {
  ...ENDED_TRIAL,
  plan: 'monthly',
  renewingPlan: 'monthly',
  status: 'active',
  currentPeriodEnd: PAST,
};
const NEXT_DAY = Date.parse('2027-02-02T12:00:00.000Z');
const GRACE_END = Date.parse('2027-02-15T12:00:00.000Z');

describe('hasProAccess', () => {
  test('returns true until 1 ms before proEndsAt', () => {
    expect(hasProAccess({ proEndsAt: FUTURE }, Date.parse(FUTURE) - 1)).toBe(true);
  });

  test('returns false at proEndsAt', () => {
    expect(hasProAccess({ proEndsAt: FUTURE }, Date.parse(FUTURE))).toBe(false);
  });

  test('returns true for a null proEndsAt', () => {
    expect(hasProAccess({ proEndsAt: null }, NOW)).toBe(true);
  });

  test('returns true for 14 days after the period of a renewing plan', () => {
    expect(hasProAccess(CACHED_PLAN, GRACE_END - 1)).toBe(true);
  });

  test('returns false 14 days after the period of a renewing plan', () => {
    expect(hasProAccess(CACHED_PLAN, GRACE_END)).toBe(false);
  });
});

describe('getMembershipState', () => {
  const getState = (fields) => getMembershipState({ ...ENDED_TRIAL, ...fields }, NOW);

  test.each(['active', 'canceled', 'past_due'])('returns %s during a paid period', (status) => {
    expect(getState({ ...PAID_PERIOD, status })).toBe(status);
  });

  test('prefers a paid period to a trial that is still running', () => {
    expect(getState({ ...PAID_PERIOD, status: 'active', trialEndsAt: FUTURE })).toBe('active');
  });

  test('returns credit for status expired with a future proEndsAt', () => {
    expect(getState({ proEndsAt: FUTURE })).toBe('credit');
  });

  test('returns trial_ended for a cached trialing status after proEndsAt', () => {
    expect(getState({ status: 'trialing' })).toBe('trial_ended');
  });

  test('returns renewal_unconfirmed for a renewing plan 14 days after its period', () => {
    expect(getMembershipState(CACHED_PLAN, GRACE_END)).toBe('renewal_unconfirmed');
  });

  test.each([
    { fields: {}, expected: 'renewal_pending' },
    { fields: { renewingPlan: undefined }, expected: 'renewal_pending' },
    { fields: { status: 'expired' }, expected: 'renewal_pending' },
    { fields: { proEndsAt: FUTURE }, expected: 'renewal_pending' },
    { fields: { status: 'past_due' }, expected: 'payment_failed' },
    { fields: { status: 'past_due', proEndsAt: FUTURE }, expected: 'past_due' },
    { fields: { status: 'canceled', renewingPlan: null }, expected: 'plan_ended' },
    { fields: { status: 'expired', renewingPlan: null }, expected: 'plan_ended' },
  ])('returns $expected a day after the period for $fields', ({ fields, expected }) => {
    expect(getMembershipState({ ...CACHED_PLAN, ...fields }, NEXT_DAY)).toBe(expected);
  });
});

describe('getRenewingPlan', () => {
  test('returns the plan that renews beside a lifetime purchase', () => {
    const subscription = { plan: 'lifetime', renewingPlan: 'monthly', status: 'active' };

    expect(getRenewingPlan(subscription)).toBe('monthly');
  });

  test.each([
    { plan: 'monthly', status: 'active', expected: 'monthly' },
    { plan: 'monthly', status: 'past_due', expected: 'monthly' },
    { plan: 'monthly', status: 'canceled', expected: null },
    { plan: 'lifetime', status: 'active', expected: null },
    { plan: null, status: 'trialing', expected: null },
  ])(
    'returns $expected for a $status $plan plan that version 1.0 cached',
    ({ expected, ...subscription }) => {
      expect(getRenewingPlan(subscription)).toBe(expected);
    },
  );
});

describe('isPurchasePending', () => {
  const checkout = { startedAt: NOW, previousSubscription: { ...ENDED_TRIAL, status: 'trialing' } };
  const TIMEOUT_END = Date.parse('2027-03-04T12:00:00.000Z');

  test('returns true for three days, even if the trial ends meanwhile', () => {
    expect(isPurchasePending(checkout, ENDED_TRIAL, TIMEOUT_END - 1)).toBe(true);
  });

  test('returns false after three days', () => {
    expect(isPurchasePending(checkout, ENDED_TRIAL, TIMEOUT_END)).toBe(false);
  });

  test.each([
    { ...PAID_PERIOD, status: 'active' },
    { ...PAID_PERIOD, status: 'canceled' },
    { plan: 'lifetime', status: 'active', proEndsAt: null },
  ])('returns false once the server reports a $status $plan plan', (fields) => {
    expect(isPurchasePending(checkout, { ...ENDED_TRIAL, ...fields }, NOW)).toBe(false);
  });
});
