// A fee for a whole job is stored as each day's flat share. The days also share a `jobFeeId`, and
// each keeps the whole fee as `jobFeeCents`.
import { getShareCents } from '../arithmetic';

/** Returns the shoot fields of each of `dayCount` days, whose rates sum to `jobFeeCents`. */
export function divideJobFee(jobFeeCents, dayCount) {
  return Array.from({ length: dayCount }, (_item, index) => ({
    rateCents: getShareCents(jobFeeCents, dayCount, index),
    jobFeeCents,
  }));
}

/** Returns true if the shoot's rate is a share of a fee. A change to another unit ends that. */
export function hasJobFee({ rateUnit, jobFeeCents }) {
  return rateUnit === 'flat' && Boolean(jobFeeCents);
}

/** Returns true if a booking needs a `feeScope`: 'day' for each day, or 'job' for all its days. */
export function needsFeeScope({ rateUnit, dates }) {
  return rateUnit === 'flat' && dates.length > 1;
}
