import { createDemoId } from './createDemoId';
import { DEAL_PRODUCTIONS, PRODUCTIONS } from './productions';
import { PROFILE_FIELDS } from './profile';
import { sumBy } from '../../src/domain/collections';
import { addDays } from '../../src/domain/dates';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { calculateTakeHome } from '../../src/domain/pay/takeHome';
import { sumReimbursementCents } from '../../src/domain/payments/reimbursements';

const FIRST_CHECK_NUMBER = 204117;
const WITHHOLDING_PCT = 23.2;
const REMAINDER_DELAY_DAYS = 12;
const HOLDING_CYCLE_DAYS = 91;

const RESIDUALS = [
  { daysAgo: 8, production: PRODUCTIONS.nightDesk, grossCents: 4216 },
  { daysAgo: 96, production: PRODUCTIONS.nightDesk, grossCents: 18744 },
  { daysAgo: 187, production: PRODUCTIONS.theLongTake, grossCents: 61230 },
  { daysAgo: 402, production: PRODUCTIONS.nightDesk, grossCents: 93450 },
];

export const PAYMENT_IDS = {
  weeklyCheck: createDemoId('payment', 'weeklyContract'),
  shortCheck: createDemoId('payment', 'underpaid'),
  settledCheck: createDemoId('payment', 'settledWeek'),
  remainderCheck: createDemoId('remainder', 'settledWeek'),
  form1099Check: createDemoId('payment', 'flatFee'),
  residual: createDemoId('residual', 0),
};

function buildPayment(production, { grossCents, perDiemCents = 0, ...fields }) {
  const { name, taxForm } = production.payroll;
  const withholdingPct = taxForm === 'w2' ? WITHHOLDING_PCT : 0;
  return {
    productionId: production.id,
    payerName: name,
    taxForm,
    taxRatePct: PROFILE_FIELDS.taxRatePct,
    payStubGrossCents: grossCents,
    receivedCents: calculateTakeHome(grossCents, withholdingPct).takeHomeCents + perDiemCents,
    ...fields,
  };
}

export function getCheckDate({ production, days }) {
  return addDays(days.at(-1).shoot.date, production.payroll.delayDays);
}

/** Adds up the pay lines of `days` whose kind is one of `kinds`. */
export function sumPayLines(days, kinds) {
  const payLines = days.flatMap((day) => getDayPay(day).payLines);
  return sumBy(payLines, ({ kind, amountCents }) => (kinds.includes(kind) ? amountCents : 0));
}

/** A 'short' check omits the meal penalties. So does a 'settled' one, but a second check pays them. */
function buildChecks(job) {
  const { key, production, checkState, days } = job;
  const omittedCents = checkState === 'paid' ? 0 : sumPayLines(days, ['meal_penalty']);
  const check = buildPayment(production, {
    id: createDemoId('payment', key),
    shootIds: days.map(({ shoot }) => shoot.id),
    receivedDate: getCheckDate(job),
    grossCents: sumBy(days, (day) => getDayPay(day).grossCents) - omittedCents,
    perDiemCents: sumReimbursementCents(days),
  });
  if (checkState !== 'settled') {
    return [check];
  }
  const shortDays = days.filter((day) => sumPayLines([day], ['meal_penalty']) > 0);
  const remainder = buildPayment(production, {
    id: createDemoId('remainder', key),
    shootIds: shortDays.map(({ shoot }) => shoot.id),
    receivedDate: addDays(check.receivedDate, REMAINDER_DELAY_DAYS),
    grossCents: omittedCents,
    note: 'The missing meal penalties.',
  });
  return [check, remainder];
}

/** The fee equals the session fee, and is due 13 weeks after the session. */
function buildHoldingFee(jobs) {
  const { production, days } = jobs.find((job) => job.production === DEAL_PRODUCTIONS.commercial);
  const [{ shoot }] = days;
  return buildPayment(production, {
    id: createDemoId('holdingFee'),
    kind: 'holding_fee',
    receivedDate: addDays(shoot.date, HOLDING_CYCLE_DAYS),
    grossCents: shoot.rateCents,
  });
}

export function buildPayments(jobs, today) {
  const checks = jobs.filter((job) => job.checkState).flatMap(buildChecks);
  const residuals = RESIDUALS.map(({ daysAgo, production, grossCents }, index) =>
    buildPayment(production, {
      id: createDemoId('residual', index),
      kind: 'residual',
      receivedDate: addDays(today, -daysAgo),
      grossCents,
    }),
  );
  return [...checks, ...residuals, buildHoldingFee(jobs)].map((payment, index) => ({
    ...payment,
    checkNumber: String(FIRST_CHECK_NUMBER + index),
  }));
}
