import { buildCsv, escapeCsvText, formatCsvMoney } from './csv';
import { compareStrings, sumBy } from '../collections';
import { formatHours } from '../dateFormat';
import { getYear } from '../dates';
import { listCheckShares, listReceivedChecks } from '../earnings/receivedChecks';
import { listYears } from '../earnings/years';
import { getDayPay } from '../pay/dayPay';
import { PAY_LINE_KINDS, sumPayLines } from '../pay/payLines';
import { calculateTakeHome } from '../pay/takeHome';
import { getTakeHomeTaxPct } from '../payments/allocation';
import { isEstimatedDay } from '../payments/expectedChecks';
import { sumReimbursementCents } from '../payments/reimbursements';

/**
 * @typedef {object} ExportSource
 * @property {object[]} days The Days that are worked or paid, in date order.
 * @property {object[]} earnedDays `days` without the future ones that were paid in advance.
 * @property {object[]} payments The dated payments, in date order.
 * @property {object} ledger
 * @property {Set<object>} overdueDays
 * @property {number} taxRatePct Estimates the take-home of an unpaid day.
 * @property {(day: object) => ?string} getWorkState
 *
 * @typedef {object} ExportRow A whole day, one payment's part of a day, or income without a day.
 * @property {?object} day
 * @property {?object} payment
 */

// Actors' own spreadsheets depend on this order, so a new column goes last.
const CSV_COLUMNS = [
  'date',
  'production',
  'gross',
  'take_home',
  'role',
  'payroll_company',
  'hours',
  'status',
  'received_date',
  'received_amount',
  ...PAY_LINE_KINDS,
  'stub_gross',
  'shortfall',
  'income_type',
  'state',
  'tax_form',
  'check_number',
  'gross_estimated',
  'checks',
  'reimbursed',
];

/** Returns the years in which a day was worked or a payment received, latest first. */
export function listTaxYears({ days, payments }) {
  return listYears([
    ...days.map(({ shoot }) => shoot.date),
    ...payments.map(({ receivedDate }) => receivedDate),
  ]);
}

function getRowDate({ day, payment }) {
  return day ? day.shoot.date : payment.receivedDate;
}

function listRowsByDatePaid({ payments, ledger }, year) {
  return listReceivedChecks(payments, ledger, year)
    .flatMap(listCheckShares)
    .map(({ day, check }) => ({ day, payment: check.payment }));
}

function listRowsByDateWorked({ days, earnedDays, payments }, year) {
  const dayPayments = new Set(days.flatMap((day) => day.payments));
  return [
    ...(year === null ? days : earnedDays).map((day) => ({ day, payment: null })),
    ...payments
      .filter((payment) => !dayPayments.has(payment))
      .map((payment) => ({ day: null, payment })),
  ].filter((row) => year === null || getYear(getRowDate(row)) === year);
}

/**
 * Returns the ExportRows of a tax year by `yearBasis` 'worked' or 'paid', in date order. A null
 * `year` is all time, with one row per day.
 */
export function listExportRows(source, { year, yearBasis }) {
  const listRows =
    year !== null && yearBasis === 'paid' ? listRowsByDatePaid : listRowsByDateWorked;
  return listRows(source, year).sort((first, second) =>
    compareStrings(getRowDate(first), getRowDate(second)),
  );
}

function getShare(ledger, payment, day) {
  return listCheckShares(ledger.getCheck(payment)).find((share) => share.day === day);
}

/** Whether the row holds the last of its day's payments, or the whole day. */
function isLastRow({ day, payment }) {
  return payment === null || payment === day.payments.at(-1);
}

/** Returns the gross that the row's payment allocates to it, or a whole day's calculated gross. */
function getRowGrossCents({ day, payment }, ledger) {
  return (payment ? getShare(ledger, payment, day) : getDayPay(day)).grossCents;
}

export function sumExportGrossCents(rows, { ledger }) {
  return sumBy(rows, (row) => getRowGrossCents(row, ledger));
}

/**
 * Returns the hours and pay line cells, which only a day's first row fills. The `other` cell is
 * `grossCents` less the row's other pay lines.
 */
function buildPayCells({ day, payment }, grossCents) {
  const isFirstRow = day !== null && (payment === null || payment === day.payments[0]);
  const payLines = isFirstRow ? getDayPay(day).payLines.filter(({ kind }) => kind !== 'other') : [];
  const lineCells = PAY_LINE_KINDS.map((kind) => [
    kind,
    formatCsvMoney(sumPayLines(payLines.filter((line) => line.kind === kind))),
  ]);
  return {
    hours: isFirstRow ? formatHours(getDayPay(day).workedMinutes) : null,
    ...Object.fromEntries(lineCells),
    other: formatCsvMoney(grossCents - sumPayLines(payLines)),
  };
}

/** Describes one of several checks on a row, whose other cells hold their sums and the last date. */
function describeShare({ check, grossCents, receivedCents, reimbursedCents }, labels) {
  const { receivedDate, isPartial, taxForm, checkNumber } = check.payment;
  return [
    receivedDate,
    !check.isGrossEstimated && `gross ${formatCsvMoney(grossCents)}`,
    !check.isReceivedEstimated && `received ${formatCsvMoney(receivedCents)}`,
    reimbursedCents > 0 && `reimbursed ${formatCsvMoney(reimbursedCents)}`,
    isPartial && 'part',
    labels.taxForms[taxForm],
    checkNumber && `#${checkNumber.replace(/[,;]/g, '')}`,
    check.payerName && `from ${check.payerName.replace(/;/g, ',')}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the cells of a paid row. An estimated stub gross or amount received is left empty. */
function buildPaymentCells(shares, shortfallCents, labels) {
  const { payment, payerName } = shares.at(-1).check;
  const hasAmountsReceived = shares.every(({ check }) => !check.isReceivedEstimated);
  const hasStubs = shares.every(({ check }) => !check.isGrossEstimated);
  // A cash or 1099 form on a row without a stub gross means that the amount received is the gross.
  const hasTaxForm =
    hasStubs || shares.every(({ check }) => check.payment.taxForm === payment.taxForm);
  return {
    payroll_company: escapeCsvText(payerName),
    status: shortfallCents > 0 ? labels.statuses.short : labels.statuses.paid,
    received_date: payment.receivedDate,
    received_amount: formatCsvMoney(
      hasAmountsReceived ? sumBy(shares, (share) => share.receivedCents) : null,
    ),
    stub_gross: formatCsvMoney(hasStubs ? sumBy(shares, (share) => share.grossCents) : null),
    shortfall: formatCsvMoney(hasStubs || shortfallCents > 0 ? shortfallCents : null),
    income_type: labels.incomeTypes[payment.kind],
    tax_form: hasTaxForm ? labels.taxForms[payment.taxForm] : null,
    check_number: escapeCsvText(payment.checkNumber),
    reimbursed: formatCsvMoney(sumBy(shares, (share) => share.reimbursedCents)),
    checks:
      shares.length > 1 ? shares.map((share) => describeShare(share, labels)).join('; ') : null,
  };
}

function buildUnpaidCells(day, { overdueDays }, labels) {
  return {
    payroll_company: escapeCsvText(day.production.payrollCompany),
    status: overdueDays.has(day) ? labels.statuses.overdue : labels.statuses.expected,
    income_type: labels.incomeTypes.wages,
    reimbursed: formatCsvMoney(sumReimbursementCents([day])),
  };
}

function buildCells(row, source, labels) {
  const { day, payment } = row;
  const { ledger } = source;
  const shares = (payment ? [payment] : day.payments).map((rowPayment) =>
    getShare(ledger, rowPayment, day),
  );
  const lastCheck = shares.at(-1)?.check;
  const grossCents = getRowGrossCents(row, ledger);
  const taxRatePct = lastCheck ? getTakeHomeTaxPct(lastCheck) : source.taxRatePct;
  const shortfallCents = day && isLastRow(row) ? ledger.getShortfallCents(day) : 0;
  const isGrossEstimated = payment ? lastCheck.isGrossEstimated : isEstimatedDay(day);
  return {
    date: getRowDate(row),
    production: escapeCsvText((day ?? lastCheck).production?.title),
    gross: formatCsvMoney(grossCents),
    gross_estimated: isGrossEstimated ? labels.yes : null,
    take_home: formatCsvMoney(calculateTakeHome(grossCents, taxRatePct).takeHomeCents),
    role: day && labels.roles[day.shoot.roleType],
    state: day && source.getWorkState(day),
    ...buildPayCells(row, grossCents),
    ...(lastCheck
      ? buildPaymentCells(shares, shortfallCents, labels)
      : buildUnpaidCells(day, source, labels)),
  };
}

/**
 * Returns the CSV text for the result of `listExportRows`.
 * @param {{ columns, roles, statuses, incomeTypes, taxForms, yes }} labels The text of each value.
 */
export function buildEarningsCsv(rows, source, labels) {
  return buildCsv(
    CSV_COLUMNS,
    labels.columns,
    rows.map((row) => buildCells(row, source, labels)),
  );
}
