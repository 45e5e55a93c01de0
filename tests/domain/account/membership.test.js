import {
  getMembershipState,
  hasProAccess,
  hasRecurringCharge,
} from '../../../src/domain/account/membership';

const NOW = Date.parse('2027-03-01T12:00:00.000Z');
const PAST = '2027-02-01T12:00:00.000Z';
const FUTURE = '2027-04-01T12:00:00.000Z';
const ENDED_TRIAL = {
  plan: null,
  status: 'expired',
  trialEndsAt: PAST,
  currentPeriodEnd: null,
  proEndsAt: PAST,
};
const PAID_PERIOD = { plan: 'monthly', currentPeriodEnd: FUTURE, proEndsAt: FUTURE };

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

  test('returns plan_ended for a cached active status after proEndsAt', () => {
    expect(getState({ plan: 'annual', status: 'active', currentPeriodEnd: PAST })).toBe(
      'plan_ended',
    );
  });
});

describe('hasRecurringCharge', () => {
  test.each([
    { plan: 'monthly', status: 'active', expected: true },
    { plan: 'monthly', status: 'past_due', expected: true },
    { plan: 'monthly', status: 'canceled', expected: false },
    { plan: 'lifetime', status: 'active', expected: false },
    { plan: null, status: 'trialing', expected: false },
  ])('returns $expected for plan $plan with status $status', ({ expected, ...subscription }) => {
    expect(hasRecurringCharge(subscription)).toBe(expected);
  });
});
