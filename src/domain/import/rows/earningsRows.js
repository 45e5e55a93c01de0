// Reads the CSV that src/domain/export/earningsCsv.js writes. Version 1.0.0 lacked its last columns.
import { parseAmountCell, parseIncomeKind, parseRoleCell } from './cells';
import { requireValue } from './createRowReader';
import { parseDateCell } from './dateCells';
import { clampNumber, PERCENT } from '../../arithmetic';
import { groupBy, sumBy } from '../../collections';
import { MAX_AMOUNT_CENTS } from '../../limits';
import { isUntaxed } from '../../payments/allocation';
import { isReimbursement } from '../../payments/incomeKinds';
import { normalizeText } from '../../text';
import { findStateCode } from '../../usStates';

const TAX_RATE_STEPS_PER_PERCENT = 100;
const MAX_ROUNDING_CENTS = 2;
const CHECK_PATTERN =
  /^(20[\d-]+)(?:, gross (\d{1,6}\.\d\d))?(?:, received (\d{1,6}\.\d\d))?(?:, reimbursed (\d{1,6}\.\d\d))?(, part)?(?:, (W-2|1099|cash))?(?:, #([^,]+))?(?:, from (.+))?$/i;
const TAX_FORMS = new Map([
  ['w-2', 'w2'],
  ['1099', '1099'],
  ['cash', 'cash'],
]);

/** Recovers the tax rate from the take-home estimate, so that estimated income stays as it was. */
function readTaxRate(row) {
  const [grossCents, takeHomeCents] = ['gross', 'takeHome'].map(row.getText).map(parseAmountCell);
  if (!grossCents || takeHomeCents === null) {
    return {};
  }
  const taxRatePct = clampNumber(PERCENT * (1 - takeHomeCents / grossCents), 0, PERCENT);
  return {
    taxRatePct: Math.round(taxRatePct * TAX_RATE_STEPS_PER_PERCENT) / TAX_RATE_STEPS_PER_PERCENT,
  };
}

/** Returns `payment` with `reimbursedCents` added to its amount received, which the file lists apart. */
function addReimbursed(payment, reimbursedCents) {
  const { receivedCents } = payment;
  if (isReimbursement(payment)) {
    return { ...payment, payStubGrossCents: null, receivedCents: reimbursedCents };
  }
  return {
    ...payment,
    receivedCents: receivedCents === null ? null : receivedCents + reimbursedCents,
    reimbursedCents: reimbursedCents || null,
  };
}

function readPayment(row, reimbursedCents) {
  const receivedDate = row.readDate('datePaid');
  return (
    receivedDate &&
    addReimbursed(
      {
        kind: parseIncomeKind(row.getText('incomeType')) ?? 'wages',
        receivedDate,
        receivedCents: row.readAmount('received'),
        payStubGrossCents: row.readAmount('stubGross'),
        payerName: row.readPayerName(),
        taxForm: TAX_FORMS.get(normalizeText(row.getText('taxForm'))) ?? null,
        checkNumber: row.readName('checkNumber'),
        ...readTaxRate(row),
      },
      reimbursedCents,
    )
  );
}

/** Reads the Checks cell of a day with several, such as "2026-12-15, gross 1600.00; 2027-01-05". */
function readCheckList(row, payment) {
  const checkTexts = payment && !row.isBlank('checks') ? row.getText('checks').split(';') : [];
  const payments = checkTexts.map((text) => {
    const [, date = '', gross, received, reimbursed, part, taxForm, number, payer] =
      CHECK_PATTERN.exec(text.trim()) ?? [];
    const receivedDate = parseDateCell(date);
    if (receivedDate === null) {
      throw row.buildError('invalid_checks', 'checks');
    }
    return addReimbursed(
      {
        ...payment,
        receivedDate,
        payStubGrossCents: gross ? parseAmountCell(gross) : null,
        receivedCents: received ? parseAmountCell(received) : null,
        isPartial: part !== undefined,
        taxForm: TAX_FORMS.get(normalizeText(taxForm)) ?? null,
        checkNumber: number ?? null,
        payerName: payer ?? null,
      },
      reimbursed ? parseAmountCell(reimbursed) : 0,
    );
  });
  return [...groupBy(payments, ({ receivedDate }) => receivedDate).values()].map(joinPayments);
}

/** Joins a day's checks of one date, whose order in the ledger an import could not keep. */
function joinPayments(payments) {
  const sumAmounts = (field) =>
    payments.some((item) => item[field] === null) ? null : sumBy(payments, (item) => item[field]);
  const [payStubGrossCents, receivedCents] = ['payStubGrossCents', 'receivedCents'].map(sumAmounts);
  const taxForm = payments.every((item) => item.taxForm === payments[0].taxForm)
    ? payments[0].taxForm
    : null;
  const reimbursedCents = sumBy(payments, (item) => item.reimbursedCents ?? 0) || null;
  return { ...payments.at(-1), payStubGrossCents, receivedCents, reimbursedCents, taxForm };
}

/** Reads a day, a day's later payment (no hours) or income without a day (no role either). */
export function readEarningsRow(row) {
  const grossCents = requireValue(row.readAmount('gross'), 'gross_missing');
  const reimbursedCents = row.readAmount('reimbursed') ?? 0;
  const payment = readPayment(row, reimbursedCents);
  const isRemainder = payment !== null && row.isBlank('hours');
  const isIncome = isRemainder && row.isBlank('role');
  const title = row.readName('production');
  return {
    rowNumber: row.rowNumber,
    title: isIncome ? title : requireValue(title, 'production_missing'),
    date: requireValue(row.readDate('date'), 'date_missing'),
    roleType: parseRoleCell(row.getText('role')),
    workState: findStateCode(row.getText('state')),
    payerName: row.readPayerName(),
    shortfallCents: row.readAmount('shortfall') ?? 0,
    grossCents,
    reimbursedCents,
    takeHomeCents: parseAmountCell(row.getText('takeHome')),
    payment,
    listedPayments: readCheckList(row, payment),
    isRemainder,
    isIncome,
  };
}

function groupDayRows(rows) {
  const groups = [];
  const latestGroups = new Map();
  for (const row of rows) {
    const key = `${row.date}/${row.title}`;
    if (!row.isRemainder || !latestGroups.has(key)) {
      groups.push([]);
      latestGroups.set(key, groups.at(-1));
    }
    latestGroups.get(key).push(row);
  }
  return groups;
}

/**
 * Returns true if a short row's Gross is what its check paid, as it is by date paid. By date worked
 * and before version 3.0.0, Gross also includes the shortfall.
 */
function hasPaidGross({ grossCents, takeHomeCents, reimbursedCents, payment }) {
  // Without a stub, the gross paid was estimated from the amount received.
  return payment.payStubGrossCents === null
    ? Math.abs(takeHomeCents + reimbursedCents - payment.receivedCents) <= MAX_ROUNDING_CENTS
    : payment.payStubGrossCents === grossCents;
}

/**
 * Returns a day's last `row` with its shortfall included in `grossCents`. A short check without a
 * stub takes its estimated gross as one, so that the day stays short by the same amount.
 */
function includeShortfall(row) {
  const { shortfallCents, payment } = row;
  if (shortfallCents <= 0 || !payment) {
    return row;
  }
  const grossCents = row.grossCents + (hasPaidGross(row) ? shortfallCents : 0);
  const payStubGrossCents = payment.payStubGrossCents ?? Math.max(0, grossCents - shortfallCents);
  return { ...row, grossCents, payment: { ...payment, payStubGrossCents } };
}

function buildDayDraft(dayRows) {
  const rows = [...dayRows.slice(0, -1), includeShortfall(dayRows.at(-1))];
  const [{ rowNumber, title, date, payerName, roleType, workState, listedPayments }] = rows;
  const grossCents = sumBy(rows, (row) => row.grossCents);
  return {
    rowNumber,
    title,
    date,
    payerName,
    fields: {
      rateCents: clampNumber(grossCents, 1, MAX_AMOUNT_CENTS),
      rateUnit: 'flat',
      // A rate cannot be zero. The export has such a day when it was canceled after its payment.
      isCanceled: grossCents <= 0,
      roleType,
      workState,
    },
    hasOwnGross: true,
    // The export deducts tax from the take-home of an untaxed payment only for an invoice.
    isInvoiced: rows.some(({ payment }) => payment && isUntaxed(payment) && payment.taxRatePct > 0),
    isStubEstimated: dayRows.at(-1).payment?.payStubGrossCents === null,
    // By date paid, Gross is what the checks paid.
    isGrossPaid: dayRows.some(
      ({ payment, grossCents: cents }) => payment && (payment.payStubGrossCents ?? cents) === cents,
    ),
    payments:
      listedPayments.length > 0 ? listedPayments : rows.flatMap(({ payment }) => payment ?? []),
    shortfallCents: rows.at(-1).shortfallCents,
    reimbursedCents: sumBy(rows, (row) => row.reimbursedCents),
  };
}

function buildIncomeDraft({ rowNumber, title, payment, isIncome }) {
  return { rowNumber, title, date: payment.receivedDate, fields: payment, isDayShare: !isIncome };
}

/** Joins each day's rows. A remainder whose day is in another year's file becomes income. */
export function combineEarningsRows(rows) {
  const groups = groupDayRows(rows.filter(({ isIncome }) => !isIncome));
  const remainders = groups.filter(([{ isRemainder }]) => isRemainder).flat();
  return {
    dayDrafts: groups.filter(([{ isRemainder }]) => !isRemainder).map(buildDayDraft),
    incomeDrafts: [...rows.filter(({ isIncome }) => isIncome), ...remainders].map(buildIncomeDraft),
  };
}
