import { createIdSequence } from './matching';
import { groupBy, sumBy } from '../../collections';
import { MAX_AMOUNT_CENTS, MAX_PAYMENT_DAY_COUNT } from '../../limits';
import { RECORD_DEFAULTS } from '../../recordDefaults';

// A part is one day's share of a check: `{ draft, shoot, isNew, payment }`.

/** Callwrap's CSV, whose payments have a stub field, also tells two checks of one date apart. */
function getCheckKey({ shoot, payment }) {
  const { receivedDate, receivedCents, payStubGrossCents, payerName, taxForm, checkNumber } =
    payment;
  const details =
    payStubGrossCents === undefined
      ? []
      : [payerName, taxForm, checkNumber, payStubGrossCents === null, receivedCents === null];
  return [shoot.productionId, receivedDate, ...details].join('/');
}

function sumAmounts(parts, field) {
  const amounts = parts.flatMap(({ payment }) => payment[field] ?? []);
  return amounts.length === 0 ? null : sumBy(amounts, (cents) => cents);
}

function sumRateCents(parts) {
  return sumBy(parts, ({ shoot }) => shoot.rateCents);
}

/** Halves a check until each piece is within the limits of a Payment. */
function splitOversizedCheck(parts) {
  const totals = [
    sumRateCents(parts),
    sumAmounts(parts, 'receivedCents'),
    sumAmounts(parts, 'payStubGrossCents'),
  ];
  if (
    parts.length === 1 ||
    (parts.length <= MAX_PAYMENT_DAY_COUNT && Math.max(...totals) <= MAX_AMOUNT_CENTS)
  ) {
    return [parts];
  }
  const middleIndex = Math.ceil(parts.length / 2);
  return [parts.slice(0, middleIndex), parts.slice(middleIndex)].flatMap(splitOversizedCheck);
}

/** The rows' gross is the stub's only where it is also the days' pay, so it is never called short. */
function getStubGrossCents(parts) {
  if (parts[0].payment.payStubGrossCents !== undefined) {
    return sumAmounts(parts, 'payStubGrossCents');
  }
  const isDaysPay = parts.every(
    ({ draft, shoot }) =>
      draft.hasOwnGross && shoot.rateUnit === 'flat' && shoot.rateCents === draft.fields.rateCents,
  );
  const grossCents = sumRateCents(parts);
  return isDaysPay && sumAmounts(parts, 'receivedCents') <= grossCents ? grossCents : null;
}

const isShortPart = ({ draft }) => draft.shortfallCents > 0;

function getDifferenceCents(parts) {
  return sumRateCents(parts) - (sumAmounts(parts, 'payStubGrossCents') ?? Infinity);
}

/** Gives short days their own check where another day's difference would change their shortfall. */
function separateShortDays(parts) {
  if (
    !parts.some(isShortPart) ||
    getDifferenceCents(parts) === sumBy(parts, ({ draft }) => draft.shortfallCents)
  ) {
    return [parts];
  }
  return [...groupBy(parts, isShortPart).values()];
}

/** A stub below the gross that the export does not call short was dismissed or paid up later. */
function listDismissals(parts) {
  const differenceCents = getDifferenceCents(parts);
  if (differenceCents <= 0 || parts.some(isShortPart)) {
    return [];
  }
  return parts
    .filter(({ draft, payment, isNew }) => isNew && payment === draft.payments.at(-1))
    .map(({ shoot }) => ({
      ...RECORD_DEFAULTS.paychecks,
      id: shoot.id,
      dismissedShortfallCents: differenceCents,
    }));
}

function listAmountWarnings(parts) {
  const blankParts = parts.filter(({ payment }) => payment.receivedCents === null);
  return blankParts.length === parts.length
    ? []
    : blankParts.map(({ draft }) => ({ rowNumber: draft.rowNumber, code: 'received_missing' }));
}

/** Returns the `{ payments, paychecks, rowWarnings }` of results of `planDays` that are not paid yet. */
export async function planChecks(days, { account, mapInChunks }) {
  const deriveFreeId = createIdSequence('importedCheck', (id) => id in account.payments);
  const allParts = days.flatMap((day) =>
    day.draft.payments.map((payment) => ({ ...day, payment })),
  );
  const checks = [...groupBy(allParts, getCheckKey).values()]
    .flatMap(separateShortDays)
    .flatMap(splitOversizedCheck);
  const payments = await mapInChunks(checks, (parts) => ({
    ...RECORD_DEFAULTS.payments,
    taxRatePct: account.profile.taxRatePct,
    payerName: parts.find(({ draft }) => draft.payerName)?.draft.payerName ?? null,
    ...parts[0].payment,
    id: deriveFreeId(getCheckKey(parts[0])),
    productionId: parts[0].shoot.productionId,
    shootIds: [...new Set(parts.map(({ shoot }) => shoot.id))],
    receivedCents: sumAmounts(parts, 'receivedCents'),
    payStubGrossCents: getStubGrossCents(parts),
  }));
  return {
    payments,
    paychecks: checks.flatMap(listDismissals),
    rowWarnings: checks.flatMap(listAmountWarnings),
  };
}
