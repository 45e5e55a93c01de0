import { buildAccount, buildSubscription } from './createTestClient';

const TRIAL_END = '2026-12-01T00:00:00.000Z';

/** An account whose trial ended without a plan. */
export const LAPSED_ACCOUNT = buildAccount({
  subscription: buildSubscription({
    status: 'expired',
    trialEndsAt: TRIAL_END,
    proEndsAt: TRIAL_END,
  }),
});
