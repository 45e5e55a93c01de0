export const NOW = '2027-03-01T20:00:00.000Z';

const PAST_TRIAL_END = '2027-02-01T20:00:00.000Z';
const YESTERDAY = '2027-02-28T20:00:00.000Z';
const PERIOD_END = '2027-04-01T20:00:00.000Z';

export function buildTrial(trialEndsAt) {
  return { trialEndsAt, proEndsAt: trialEndsAt };
}

export const LAPSED = { ...buildTrial(PAST_TRIAL_END), status: 'expired' };
export const CREDITED = { ...LAPSED, creditedMonths: 2, proEndsAt: PERIOD_END };
export const LIFETIME = { ...LAPSED, plan: 'lifetime', status: 'active', proEndsAt: null };
export const ANNUAL = {
  ...LAPSED,
  plan: 'annual',
  renewingPlan: 'annual',
  status: 'active',
  currentPeriodEnd: PERIOD_END,
  proEndsAt: PERIOD_END,
};

/** An annual plan whose period ended on the day before `NOW`. */
export const DUE_ANNUAL = { ...ANNUAL, currentPeriodEnd: YESTERDAY, proEndsAt: YESTERDAY };
