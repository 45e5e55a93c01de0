import { multiplyCents, PERCENT } from '../arithmetic';

/** Take-home is rounded half up and deductions are the remainder, so the two sum to gross. */
export function calculateTakeHome(grossCents, taxRatePct) {
  if (!(taxRatePct >= 0 && taxRatePct <= PERCENT)) {
    throw new RangeError(`taxRatePct must be from 0 to 100, received ${taxRatePct}`);
  }
  const takeHomeCents = multiplyCents(grossCents, [PERCENT - taxRatePct], PERCENT);
  return { takeHomeCents, deductionsCents: grossCents - takeHomeCents };
}
