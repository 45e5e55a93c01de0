import { FIXED_FORMATS, JOB_COLUMN_NAMES } from './columnNames';
import { normalizeText } from '../../text';
import { MAX_HEADER_ROW_NUMBER } from '../importLimits';
import {
  findPaymentPhrase,
  isBlankCell,
  parseAmountCell,
  parsePaidCell,
  parseRoleCell,
  parseStatusCell,
} from '../rows/cells';
import { isDateCell } from '../rows/dateCells';

const MIN_HEADER_NAME_COUNT = 2;
const MIN_TABLE_COLUMN_COUNT = 3;
const SAMPLE_ROW_COUNT = 200;
const MIN_CARRIED_ROW_COUNT = 2;
const PAYMENT_HEADER_PATTERN =
  /\b(?:paid|pd|payment|received|recd|rcvd|deposited|cleared|che(?:ck|que)(?! in| out))\b/;
const EXPECTED_HEADER_PATTERN = /\b(?:due|expect\w*|sent|by)\b/;
const ESTIMATE_HEADER_PATTERN = /\b(?:est|estimated?|expected|approx)\b/i;
export const CHECK_NUMBER_HEADER_PATTERN = /^(?:che(?:ck|que)|chk) ?(?:#|no\b|num)/i;
const KNOWN_NAMES = new Set(Object.values(JOB_COLUMN_NAMES).flat());

const isAmountCell = (cell) => parseAmountCell(cell) !== null;
const isStatusCell = (cell) => parseStatusCell(cell) !== null;
const isDateOnlyCell = (cell) => isDateCell(cell) && !/:/.test(cell);
const isPaymentDateCell = (cell) =>
  (isStatusCell(cell) && !isAmountCell(cell)) || /^[01]$|^\d{8}$/.test(cell);

// Headers that match a field only if half of the column's cells pass `isValue`. For example, a
// "Paid" column can contain dates, amounts, or yes and no.
const AMBIGUOUS_NAMES = {
  date: { names: ['day', 'shoot day', 'work day', 'worked', 'start', 'from'], isValue: isDateCell },
  endDate: { names: ['end', 'to'], isValue: isDateOnlyCell },
  dayCount: {
    names: ['days', 'work days', 'shoot days', 'days worked'],
    isValue: (cell) => /^\d/.test(cell) && !isDateCell(cell),
  },
  weekCount: { names: ['duration', 'length'], isValue: (cell) => /\d ?[dw]/i.test(cell) },
  gross: { names: ['pay'], isValue: isAmountCell },
  reimbursed: { names: JOB_COLUMN_NAMES.reimbursed, isValue: isAmountCell },
  datePaid: {
    names: ['paid', 'received', 'check received', 'payment received'],
    isValue: isPaymentDateCell,
  },
  received: { names: ['paid', 'received', 'payment', 'deposited'], isValue: isAmountCell },
  balance: {
    names: ['due', 'owed', 'unpaid', 'outstanding', 'remaining'],
    isValue: (cell) => isAmountCell(cell) || parsePaidCell(cell) !== null,
  },
  isPaid: { names: ['status'], isValue: (cell) => parsePaidCell(cell) !== null },
  role: {
    names: ['role', 'category', 'position', 'type'],
    isValue: (cell) => parseRoleCell(cell) !== null,
  },
};

/** Ignores case, accents and punctuation: "Date_Paid?" and "datePaid" are "date paid". */
export function getHeaderKey(header) {
  return normalizeText(header.replace(/([a-z]{2})([A-Z][a-z])/g, '$1 $2'))
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the header's own key, then those of its parts: "Show / Project", "Gross (USD)". */
function listHeaderKeys(header) {
  return [header, ...header.replace(/\(.*/, '').split(/[/&]| or /i)].map(getHeaderKey);
}

function countKnownNames(cells) {
  return cells.filter((cell) => cell && listHeaderKeys(cell).some((key) => KNOWN_NAMES.has(key)))
    .length;
}

/**
 * Finds the row with the most column names, else the first full row unless it holds a date.
 * @returns {{ rowIndex: number, nameCount: number }} `rowIndex` is -1 without a header.
 */
export function findHeader(rows) {
  const firstRows = rows.slice(0, MAX_HEADER_ROW_NUMBER);
  const nameCounts = firstRows.map(countKnownNames);
  const nameCount = Math.max(0, ...nameCounts);
  if (nameCount >= MIN_HEADER_NAME_COUNT) {
    return { rowIndex: nameCounts.indexOf(nameCount), nameCount };
  }
  const rowIndex = firstRows.findIndex(
    (cells) => cells.filter(Boolean).length >= MIN_TABLE_COLUMN_COUNT,
  );
  return { rowIndex: firstRows[rowIndex]?.some(isDateCell) ? -1 : rowIndex, nameCount: 0 };
}

function hasExpectedValues({ field, name }, cells) {
  const { names = [], isValue } = AMBIGUOUS_NAMES[field] ?? {};
  if (!names.includes(name)) {
    return true;
  }
  const values = cells.filter((cell) => !isBlankCell(cell));
  return values.filter(isValue).length >= values.length / 2;
}

/** True for a column such as "Got paid?" with yes and no, or "Stage" with "Paid" and "Unpaid". */
function isPaymentStatusColumn(header, cells) {
  const key = getHeaderKey(header);
  const values = cells.filter((cell) => !isBlankCell(cell));
  const hasStatuses = values.filter(isPaymentDateCell).length >= values.length / 2;
  if (PAYMENT_HEADER_PATTERN.test(key) && !EXPECTED_HEADER_PATTERN.test(key)) {
    return hasStatuses && (values.length > 0 || key.includes('paid'));
  }
  return (hasStatuses || key.includes('status')) && values.some(findPaymentPhrase);
}

/** Counts the rows on which a total of `totals` is the one of a neighboring row plus the row's step. */
function countCarriedRows(totals, steps) {
  const countRows = (offset) =>
    totals.filter(
      (cents, index) =>
        totals[index + offset] > 0 &&
        steps[index] !== null &&
        cents === totals[index + offset] + steps[index],
    ).length;
  // The rows may be sorted with the latest first.
  return Math.max(countRows(-1), countRows(1));
}

/** Returns the index of a gross or balance column that accumulates from row to row, or -1. */
function findRunningColumn({ gross, rate, received, balance }, headers, rows) {
  const getAmounts = (index) => rows.map(({ cells }) => parseAmountCell(cells[index] ?? ''));
  const [grossAmounts, receivedAmounts] = [gross ?? rate, received].map(getAmounts);
  const owedAmounts = grossAmounts.map((cents, index) => cents && cents - receivedAmounts[index]);
  if (balance !== null && countCarriedRows(getAmounts(balance), owedAmounts) > 0) {
    return balance;
  }
  const isAccumulated = (_header, index) =>
    countCarriedRows(
      grossAmounts,
      getAmounts(index).map((cents) => cents || null),
    ) >= Math.max(MIN_CARRIED_ROW_COUNT, rows.length / 2);
  return gross !== null && headers.some(isAccumulated) ? gross : -1;
}

function matchJobColumns(headers, rows) {
  const columns = Object.fromEntries(Object.keys(JOB_COLUMN_NAMES).map((field) => [field, null]));
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const getCells = (index) => sampleRows.map(({ cells }) => cells[index] ?? '');
  const isUnused = (index) =>
    !Object.values(columns).includes(index) && !CHECK_NUMBER_HEADER_PATTERN.test(headers[index]);
  const candidates = Object.entries(JOB_COLUMN_NAMES).flatMap(([field, names]) =>
    names.map((name) => ({ field, name })),
  );
  // The first pass matches whole headers. The second matches their parts for the remaining fields.
  for (const keyLists of [
    headers.map((header) => [getHeaderKey(header)]),
    headers.map(listHeaderKeys),
  ]) {
    for (const candidate of candidates) {
      const columnIndex = keyLists.findIndex(
        (keys, index) =>
          keys.includes(candidate.name) &&
          isUnused(index) &&
          !(
            ['received', 'datePaid'].includes(candidate.field) &&
            ESTIMATE_HEADER_PATTERN.test(headers[index])
          ) &&
          hasExpectedValues(candidate, getCells(index)),
      );
      columns[candidate.field] ??= columnIndex < 0 ? null : columnIndex;
    }
  }
  const statusIndex = headers.findIndex(
    (header, index) => isUnused(index) && isPaymentStatusColumn(header, getCells(index)),
  );
  columns.isPaid ??= statusIndex < 0 ? null : statusIndex;
  // "Amount owed" is the gross in a sheet that has no other amount.
  if ((columns.gross ?? columns.rate) === null) {
    Object.assign(columns, { gross: columns.balance, balance: null });
  }
  const runningIndex = findRunningColumn(columns, headers, sampleRows);
  const otherHeaders = headers.map((header, index) => (index === runningIndex ? '' : header));
  return runningIndex < 0 ? columns : matchJobColumns(otherHeaders, rows);
}

/** Returns the `{ format, columns }` of a Table. */
export function matchColumns(headers, rows) {
  const headerKeys = headers.map(getHeaderKey);
  for (const { format, requiredFields, columnNames } of FIXED_FORMATS) {
    if (requiredFields.every((field) => headerKeys.includes(columnNames[field]))) {
      const pairs = Object.entries(columnNames).map(([field, name]) => [
        field,
        headerKeys.indexOf(name),
      ]);
      return { format, columns: Object.fromEntries(pairs.filter(([, index]) => index >= 0)) };
    }
  }
  return { format: 'jobs', columns: matchJobColumns(headers, rows) };
}

/** Returns the required fields that have no column. A `rate` column satisfies 'gross'. */
export function listMissingFields({ date, production, gross, rate }) {
  const indexes = { date, production, gross: gross ?? rate };
  return Object.keys(indexes).filter((field) => indexes[field] === null);
}
