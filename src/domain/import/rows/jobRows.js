import { parsePaidCell, parseRateCell, parseRoleCell } from './cells';
import { requireValue, truncateNote } from './createRowReader';
import { parseTimeCell } from './dateCells';
import { countClockMinutes, MINUTES_PER_DAY } from '../../dates';
import { MAX_NOTE_LENGTH } from '../../limits';
import { getDayRateCents } from '../../pay/dayRate';
import { findStateCode } from '../../usStates';
import { getHeaderKey, hasPaymentColumn } from '../file/columns';

/**
 * @typedef {object} DayDraft
 * @property {number} rowNumber
 * @property {string} title
 * @property {string} date
 * @property {object} fields Shoot fields. `roleType` is null if the row has none.
 * @property {boolean} hasOwnGross
 * @property {?string} payerName
 * @property {object[]} payments Payment fields. An absent `payStubGrossCents` is the days' gross.
 * @property {boolean} isPaidOnWorkDate The row says that it was paid, but not when.
 * @property {number} [shortfallCents] The Shortfall column of Callwrap's own CSV.
 */

// Columns that are never copied to notes. A residuals file with a missing column is parsed as a job
// list, and contains a member id.
const PRIVATE_HEADER_PATTERN =
  /\b(?:sag|aftra|member|union) (?:id|number)\b|\bssn\b|social security/;

const CANCELED_PATTERN = /^cancell?ed$/i;

/** Returns `grossCents` as a flat rate, so that it is never repriced, or else the rate cell. */
function readRate(row, grossCents) {
  const field = grossCents === null ? 'rate' : 'gross';
  if (row.isBlank(field)) {
    throw row.buildError('pay_missing', field);
  }
  const defaultUnit = /hourly/i.test(row.headers[row.columns.rate]) ? 'hourly' : 'daily';
  const rate =
    grossCents === null
      ? parseRateCell(row.getText('rate'), defaultUnit)
      : { rateCents: grossCents, rateUnit: 'flat', guaranteedHours: null };
  if (rate === null) {
    throw row.buildError('invalid_rate', field);
  }
  row.assertAmountInRange(rate.rateCents, field);
  row.assertAmountInRange(getDayRateCents(rate), field);
  if (getDayRateCents(rate) === 0) {
    throw row.buildError('amount_not_positive', field);
  }
  return rate;
}

/** Reads a cell that cannot change the pay. An unreadable one gives a warning and null. */
function readDetail(row, field, parseCell) {
  if (row.isBlank(field)) {
    return null;
  }
  const value = parseCell(row.getText(field));
  if (value === null) {
    row.addWarning(`invalid_${field}`, field);
  }
  return value;
}

function readTimes(row) {
  const callTime = readDetail(row, 'call', parseTimeCell)?.clockTime ?? null;
  const wrap = readDetail(row, 'wrap', parseTimeCell);
  if (callTime === null || wrap === null) {
    return { callTime, wrapTime: null };
  }
  const wrapsNextDay = wrap.clockTime <= callTime;
  const isLongDay = countClockMinutes(wrap.clockTime, callTime) < MINUTES_PER_DAY / 2;
  if (wrapsNextDay && isLongDay && wrap.mayBeAfternoon) {
    row.addWarning('meridiem_missing', 'wrap');
    return { callTime, wrapTime: null };
  }
  return { callTime, wrapTime: wrap.clockTime, wrapsNextDay };
}

/** Returns the notes cell, followed by every cell that is not in one of `usedFields`. */
function buildNotes(row, usedFields) {
  const usedIndexes = usedFields.map((field) => row.columns[field]);
  const lines = row.cells.flatMap((cell, index) => {
    const header = row.headers[index];
    if (
      cell === '' ||
      usedIndexes.includes(index) ||
      PRIVATE_HEADER_PATTERN.test(getHeaderKey(header))
    ) {
      return [];
    }
    return header ? `${header}: ${cell}` : cell;
  });
  const notes = [row.getText('notes'), ...lines].filter(Boolean).join('\n');
  if (notes.length > MAX_NOTE_LENGTH) {
    row.addWarning('notes_shortened', 'notes');
  }
  return truncateNote(notes);
}

function readIsPaid(row) {
  const isPaid = parsePaidCell(row.getText('isPaid'));
  if (isPaid === null && !row.isBlank('isPaid')) {
    throw row.buildError('invalid_status', 'isPaid');
  }
  return isPaid;
}

function readPayment(row, date, { clock: { today }, arePaid }) {
  const isPaidWithoutDate = parsePaidCell(row.getText('datePaid'));
  const datePaid = isPaidWithoutDate === null ? row.readDate('datePaid') : null;
  const receivedText = row.getText('received');
  const isPaidWithoutAmount = /\d/.test(receivedText) ? null : parsePaidCell(receivedText);
  const receivedCents = (isPaidWithoutAmount === null && row.readAmount('received')) || null;
  // If the status is "unpaid", `datePaid` is an expected date and does not imply a payment.
  const isPaidByDate = datePaid
    ? parsePaidCell(row.getText('isPaid')) !== false
    : isPaidWithoutDate;
  const isPaid = hasPaymentColumn(row.columns)
    ? (isPaidByDate ?? readIsPaid(row) ?? isPaidWithoutAmount ?? receivedCents !== null)
    : arePaid && date <= today;
  if (!isPaid) {
    return { payments: [], isPaidOnWorkDate: false };
  }
  const receivedDate = datePaid ?? date;
  if (receivedDate < date) {
    throw row.buildError('paid_before_work', 'datePaid');
  }
  if (receivedDate > today) {
    row.addWarning('paid_in_future', datePaid ? 'datePaid' : 'date');
  }
  return { payments: [{ receivedDate, receivedCents }], isPaidOnWorkDate: datePaid === null };
}

/** Returns the DayDraft of a job list's row. */
export function readJobRow(row, options) {
  const date = requireValue(row.readDate('date'), 'date_missing');
  const title = requireValue(row.readName('production'), 'production_missing');
  const grossCents = row.readAmount('gross');
  if (grossCents === null && row.cells.some((cell) => CANCELED_PATTERN.test(cell))) {
    throw row.buildError('canceled_without_gross', 'gross');
  }
  const rate = readRate(row, grossCents);
  const payment = readPayment(row, date, options);
  const roleType = readDetail(row, 'role', parseRoleCell);
  const workState = readDetail(row, 'state', findStateCode);
  const times = readTimes(row);
  const values = {
    rate: grossCents === null || /^flat$/i.test(row.getText('rate')),
    received: payment.payments.length > 0,
    datePaid: payment.payments.length > 0 || parsePaidCell(row.getText('datePaid')) === false,
    role: roleType,
    state: workState,
    call: times.callTime,
    wrap: times.wrapTime,
  };
  const usedFields = Object.keys(row.columns).filter(
    (field) => !(field in values) || values[field] || row.isBlank(field),
  );
  return {
    rowNumber: row.rowNumber,
    title,
    date,
    fields: { ...rate, ...times, roleType, workState, notes: buildNotes(row, usedFields) },
    hasOwnGross: grossCents !== null,
    payerName: row.readPayerName(),
    ...payment,
  };
}
