import Papa from 'papaparse';

import { hasEarnings } from './owedPay';
import { getPaycheckStatus, isPaid } from './paycheckStatus';
import { formatHours } from '../dateFormat';
import { getYear } from '../dates';
import { formatPlainMoney } from '../money';
import { PAY_LINE_KINDS, sumPayLines } from '../pay/payLines';
import { compareShoots } from '../shoots/shootStatus';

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
];

// Excel reads a file without it in the system's legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;
// Text that a spreadsheet would rewrite as a date, a time or a shorter number: "9-1-1", "007".
const CONVERTIBLE_PATTERN = /^(\d+([-/:]\d+)+|0\d+)$/;
// Spreadsheets in some regions also split unquoted cells at these characters.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

/** Papa's `escapeFormulae` applies to every column, so it would turn "-25.00" into text. */
function escapeText(text) {
  return FORMULA_PATTERN.test(text) || CONVERTIBLE_PATTERN.test(text) ? `'${text}` : text;
}

function getTaxYear({ shoot, payment }, yearBasis) {
  if (yearBasis === 'worked') {
    return getYear(shoot.date);
  }
  return isPaid(payment) ? getYear(payment.receivedDate) : null;
}

/** Returns the years that have earnings, newest first, by `yearBasis` 'worked' or 'paid'. */
export function listTaxYears(rows, yearBasis) {
  const years = new Set(rows.filter(hasEarnings).map((row) => getTaxYear(row, yearBasis)));
  return [...years].filter((year) => year !== null).sort((first, second) => second - first);
}

/** Returns the rows to export, by date worked. A null `year` is all time. */
export function listExportRows(rows, { year, yearBasis }) {
  return rows
    .filter((row) => hasEarnings(row) && (year === null || getTaxYear(row, yearBasis) === year))
    .sort((first, second) => compareShoots(first.shoot, second.shoot));
}

function buildCells({ shoot, production, paycheck, payment }, { today, labels }) {
  const receivedCents = isPaid(payment) ? payment.receivedCents : null;
  const cells = {
    date: shoot.date,
    production: escapeText(production.title),
    gross: formatPlainMoney(paycheck.grossCents),
    take_home: formatPlainMoney(paycheck.takeHomeCents),
    role: labels.roles[shoot.roleType],
    payroll_company: escapeText(production.payrollCompany ?? ''),
    hours: formatHours(paycheck.workedMinutes),
    status: labels.statuses[getPaycheckStatus(paycheck, payment, today)],
    received_date: payment?.receivedDate ?? '',
    received_amount: receivedCents === null ? '' : formatPlainMoney(receivedCents),
  };
  for (const kind of PAY_LINE_KINDS) {
    cells[kind] = formatPlainMoney(
      sumPayLines(paycheck.payLines.filter((line) => line.kind === kind)),
    );
  }
  return CSV_COLUMNS.map((column) => cells[column]);
}

/**
 * Returns the CSV text for the result of `listExportRows`.
 * @param {{ today: string, labels: { columns, roles, statuses } }} options `labels` holds the text
 *   for each of `CSV_COLUMNS`, each role type and each paycheck status.
 */
export function buildEarningsCsv(rows, options) {
  const header = CSV_COLUMNS.map((column) => options.labels.columns[column]);
  const table = [header, ...rows.map((row) => buildCells(row, options))];
  return (
    BYTE_ORDER_MARK + Papa.unparse(table, { quotes: (cell) => OTHER_DELIMITER_PATTERN.test(cell) })
  );
}
