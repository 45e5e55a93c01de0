// Decides which rows of a job list share a check, and whether an amount received leaves a rest owed.
import { groupBy, sumBy } from '../../collections';
import { getWeekStart } from '../../dates';
import { divideProportionally } from '../../payments/allocation';
import { normalizeText } from '../../text';

// Tax and commissions seldom take more than the rest of a gross.
const MIN_NET_FRACTION = 0.6;

const getDueCents = (job) => job.payment.partCents ?? job.grossCents + job.reimbursedCents;
const getReceivedCents = (job) => job.payment.receivedCents;
const getWeekKey = ({ title, dates }) => `${normalizeText(title)}/${getWeekStart(dates[0])}`;

function getCheckKey({ payment, dates }) {
  return payment.checkNumber ?? payment.receivedDate ?? `week/${getWeekStart(dates[0])}`;
}

/** Splits jobs that show the same amount received into the jobs of each check. */
function splitEqualAmounts(jobs, getAnswer) {
  const receivedCents = getReceivedCents(jobs[0]);
  // An amount under half of the gross of its rows is that of several equal checks.
  const isSeveralChecks = receivedCents * 2 < sumBy(jobs, getDueCents);
  return (isSeveralChecks ? [...groupBy(jobs, getWeekKey).values()] : [jobs]).flatMap((group) => {
    const details = { ...group[0].example, receivedCents, count: group.length };
    const isRepeated =
      group.length > 1 &&
      receivedCents * group.length > sumBy(group, getDueCents) &&
      getAnswer('isCheckRepeated', true, details);
    return isRepeated ? [group] : group.map((job) => [job]);
  });
}

/** Returns the jobs of each amount received among `jobs`, which have one `getCheckKey`. */
function groupByAmount(jobs, getAnswer) {
  const filledJobs = jobs.filter(getReceivedCents);
  const [job] = filledJobs;
  const minSharedCents =
    job && Math.max(getDueCents(job), sumBy(jobs, getDueCents) * MIN_NET_FRACTION);
  // A check's amount can be on only one of its rows.
  const isOnOneRow =
    filledJobs.length === 1 && (job.payment.checkNumber || getReceivedCents(job) > minSharedCents);
  if (isOnOneRow) {
    return [[job, ...jobs.filter((other) => other !== job)]];
  }
  return [...groupBy(filledJobs, getReceivedCents).values()].flatMap((group) =>
    splitEqualAmounts(group, getAnswer),
  );
}

function isPartPayment(jobs, getAnswer) {
  const [{ example, payment, incomeKind }] = jobs;
  const { receivedCents } = payment;
  const grossCents = sumBy(jobs, (job) => job.grossCents);
  const isSmall = receivedCents < grossCents * MIN_NET_FRACTION;
  return (
    !incomeKind &&
    payment.mayBePart &&
    jobs.every((job) => job.payment.mayBePart || !getReceivedCents(job)) &&
    receivedCents < grossCents &&
    (isSmall || !payment.isCheckAmount) &&
    getAnswer('isRestOwed', isSmall, { ...example, receivedCents, grossCents, key: isSmall })
  );
}

/** Returns `jobs`, each with only its own share of its check's amount as `payment.receivedCents`. */
export function divideChecks(jobs, { getAnswer }) {
  const paymentsByJob = new Map();
  const paidJobs = jobs.filter(({ payment }) => payment);
  for (const group of groupBy(paidJobs, getCheckKey).values()) {
    for (const checkJobs of groupByAmount(group, getAnswer)) {
      const isPart = isPartPayment(checkJobs, getAnswer);
      const shares = divideProportionally(
        getReceivedCents(checkJobs[0]),
        checkJobs.map(getDueCents),
      );
      checkJobs.forEach((job, index) =>
        paymentsByJob.set(job, {
          ...job.payment,
          receivedDate: job.payment.receivedDate ?? checkJobs[0].payment.receivedDate,
          receivedCents: shares[index],
          partCents: isPart ? shares[index] : job.payment.partCents,
        }),
      );
    }
  }
  return jobs.map((job) => ({ ...job, payment: paymentsByJob.get(job) ?? job.payment }));
}
