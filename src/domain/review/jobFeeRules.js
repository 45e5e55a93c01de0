import { sumBy } from '../collections';
import { isUnpaidCancellation } from '../pay/cancellation';
import { applyShootChanges, sumGrossCents } from '../pay/dayPay';
import { divideJobFee, hasJobFee } from '../shoots/jobFee';

/** Finds a fee for a whole job that its days no longer sum to, after one was edited or removed. */
export function findUndividedJobFee(day, { daysByProductionId }) {
  if (!hasJobFee(day.shoot) || isUnpaidCancellation(day.shoot)) {
    return null;
  }
  const { jobFeeId, jobFeeCents } = day.shoot;
  const days = daysByProductionId
    .get(day.production.id)
    .filter(
      ({ shoot }) =>
        shoot.jobFeeId === jobFeeId && hasJobFee(shoot) && !isUnpaidCancellation(shoot),
    );
  const totalCents = sumBy(days, ({ shoot }) => shoot.rateCents);
  if (totalCents === jobFeeCents) {
    return null;
  }
  const edits = divideJobFee(jobFeeCents, days.length).map((shootChanges, index) => ({
    shootId: days[index].shoot.id,
    shootChanges,
  }));
  const changedDays = edits.flatMap(({ shootId, shootChanges }, index) =>
    applyShootChanges([days[index]], [shootId], shootChanges),
  );
  return {
    ruleId: 'job_fee',
    days,
    facts: { jobFeeCents, totalCents },
    amountCents: sumGrossCents(changedDays) - sumGrossCents(days),
    fixes: [{ action: 'editDays', parameters: [edits] }],
  };
}
