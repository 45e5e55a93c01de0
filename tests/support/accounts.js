export const TEST_USER_ID = '7e570000-0000-4000-8000-000000000001';

// Later than the clock of any test, so that the default account has Pro.
const FUTURE_TRIAL_END = '2028-01-01T00:00:00.000Z';
const PAST_TRIAL_END = '2026-12-01T00:00:00.000Z';

export function buildSubscription(overrides) {
  return {
    plan: null,
    renewingPlan: null,
    status: 'trialing',
    trialEndsAt: FUTURE_TRIAL_END,
    currentPeriodEnd: null,
    creditedMonths: 0,
    proEndsAt: FUTURE_TRIAL_END,
    ...overrides,
  };
}

export function buildAccount(overrides) {
  return {
    id: TEST_USER_ID,
    email: 'riley@example.com',
    emailVerified: true,
    authProvider: 'email',
    createdAt: '2027-01-01T00:00:00.000Z',
    subscription: buildSubscription(),
    referral: {
      code: 'K7M2QX',
      joinedCount: 0,
      subscribedCount: 0,
      monthsEarned: 0,
      isReferred: false,
      canEnterCode: true,
    },
    ...overrides,
  };
}

export function buildUnverifiedAccount(overrides) {
  return buildAccount({ emailVerified: false, subscription: null, referral: null, ...overrides });
}

export function buildSubscriber(subscriptionFields, accountFields) {
  return buildAccount({ subscription: buildSubscription(subscriptionFields), ...accountFields });
}

export function buildAuthSession(account = buildAccount()) {
  return { accessToken: 'access-1', refreshToken: 'refresh-1', account };
}

/** An account whose trial ended without a plan. */
export const LAPSED_ACCOUNT = buildSubscriber({
  status: 'expired',
  trialEndsAt: PAST_TRIAL_END,
  proEndsAt: PAST_TRIAL_END,
});
