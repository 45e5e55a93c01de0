import { createIdSequence } from './matching';
import { groupBy, sumBy } from '../../collections';
import { MAX_AMOUNT_CENTS, MAX_PAYMENT_DAY_COUNT } from '../../limits';
import { RECORD_DEFAULTS } from '../../recordDefaults';

const IMPORTED_ITEM_ID = 'imported';

// A part is one day's share of a payment: `{ draft, shoot, isNew, payment }`.

/** Groups parts by production and date, and for Callwrap's own CSV also by the payment's details. */
function getPaymentKey({ shoot, payment }) {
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

function sumNetCents(parts) {
  return sumAmounts(parts, 'receivedCents') - sumAmounts(parts, 'reimbursedCents');
}

function sumRateCents(parts) {
  return sumBy(parts, ({ shoot }) => shoot.rateCents);
}

/** Bisects `parts` until each group is within a Payment's limits on days and amounts. */
function splitOversizedPayment(parts) {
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
  return [parts.slice(0, middleIndex), parts.slice(middleIndex)].flatMap(splitOversizedPayment);
}

/**
 * Returns the file's stub gross. A job list has none, so its gross is used if it equals the shoots'
 * flat rates, and null otherwise: an imported payment must not get a shortfall from repricing.
 */
function getStubGrossCents(parts) {
  if (parts[0].payment.payStubGrossCents !== undefined) {
    return sumAmounts(parts, 'payStubGrossCents');
  }
  const isDaysPay = parts.every(
    ({ draft, shoot }) =>
      draft.hasOwnGross && shoot.rateUnit === 'flat' && shoot.rateCents === draft.fields.rateCents,
  );
  const grossCents = sumRateCents(parts);
  return isDaysPay && sumNetCents(parts) <= grossCents ? grossCents : null;
}

/** Returns null, which means the days' own reimbursements, only if the file lists none for them. */
function getReimbursedCents(parts) {
  const hasReimbursements = parts.some(({ draft }) => draft.reimbursedCents > 0);
  return hasReimbursements ? (sumAmounts(parts, 'reimbursedCents') ?? 0) : null;
}

const isShortPart = ({ draft }) => draft.shortfallCents > 0;

function getDifferenceCents(parts) {
  // A first check without a stub pays its days in full. A later one can be short by any amount.
  const isRemainder = parts.some(({ draft, payment }) => payment !== draft.payments[0]);
  const stubCents = sumAmounts(parts, 'payStubGrossCents') ?? (isRemainder ? 0 : Infinity);
  return sumRateCents(parts) - stubCents;
}

/** Splits short days into their own payment if the combined shortfall differs from the file's. */
function separateShortDays(parts) {
  if (
    !parts.some(isShortPart) ||
    getDifferenceCents(parts) === sumBy(parts, ({ draft }) => draft.shortfallCents)
  ) {
    return [parts];
  }
  return [...groupBy(parts, isShortPart).values()];
}

/** Returns `[shootId, cents]` for each day whose stub differs where the file reports no shortfall. */
function listDismissals(parts) {
  const differenceCents = getDifferenceCents(parts);
  if (differenceCents <= 0 || parts.some(isShortPart)) {
    return [];
  }
  return parts
    .filter(({ draft, payment }) => payment === draft.payments.at(-1))
    .map(({ shoot }) => [shoot.id, differenceCents]);
}

/** Returns the Paycheck of a new day that has a reimbursement or a dismissed difference. */
function buildPaycheck({ draft, shoot: { id } }, dismissedShortfallCents = 0) {
  const amountCents = Math.min(draft.reimbursedCents, MAX_AMOUNT_CENTS);
  const reimbursements = amountCents > 0 ? [{ id: IMPORTED_ITEM_ID, label: '', amountCents }] : [];
  return amountCents > 0 || dismissedShortfallCents > 0
    ? { ...RECORD_DEFAULTS.paychecks, id, reimbursements, dismissedShortfallCents }
    : [];
}

function listAmountWarnings(parts) {
  const buildWarning = ({ draft: { sheetName, rowNumber } }, code) => ({
    sheetName,
    rowNumber,
    code,
  });
  const blankParts = parts.filter(({ payment }) => payment.receivedCents === null);
  const grossCents = sumBy(parts, ({ draft }) => draft.grossCents);
  const isJobList = parts[0].payment.payStubGrossCents === undefined;
  if (isJobList && sumNetCents(parts) > grossCents) {
    return buildWarning(parts[0], 'received_above_gross');
  }
  return blankParts.length === parts.length
    ? []
    : blankParts.map((part) => buildWarning(part, 'received_missing'));
}

/** Returns the `{ payments, paychecks, rowWarnings }` for unpaid results of `planDays`. */
export async function planPayments(days, { account, mapInChunks }) {
  const deriveUnusedId = createIdSequence('importedCheck', (id) => id in account.payments);
  const allParts = days.flatMap((day) =>
    day.draft.payments.map((payment) => ({ ...day, payment })),
  );
  const partGroups = [...groupBy(allParts, getPaymentKey).values()]
    .flatMap(separateShortDays)
    .flatMap(splitOversizedPayment);
  const payments = await mapInChunks(partGroups, (parts) => ({
    ...RECORD_DEFAULTS.payments,
    taxRatePct: account.profile.taxRatePct,
    payerName: parts.find(({ draft }) => draft.payerName)?.draft.payerName ?? null,
    ...parts[0].payment,
    id: deriveUnusedId(getPaymentKey(parts[0])),
    productionId: parts[0].shoot.productionId,
    shootIds: [...new Set(parts.map(({ shoot }) => shoot.id))],
    receivedCents: sumAmounts(parts, 'receivedCents'),
    payStubGrossCents: getStubGrossCents(parts),
    reimbursedCents: getReimbursedCents(parts),
  }));
  const dismissals = new Map(partGroups.flatMap(listDismissals));
  return {
    payments,
    paychecks: days
      .filter(({ isNew }) => isNew)
      .flatMap((day) => buildPaycheck(day, dismissals.get(day.shoot.id))),
    rowWarnings: partGroups.flatMap(listAmountWarnings),
  };
}
