import { parseRoleCell } from './cells';
import { divideEvenly, requireValue, truncateNote } from './createRowReader';
import { parseTimeCell } from './dateCells';
import { readJobPay, readWorkDates } from './jobPay';
import { readJobPayment, resolveReceivedAmounts } from './jobPayments';
import { countClockMinutes, MINUTES_PER_DAY } from '../../dates';
import { MAX_NOTE_LENGTH } from '../../limits';
import { findStateCode } from '../../usStates';
import { getHeaderKey } from '../file/columns';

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
 * @property {number} [shortfallCents] What the day is owed after its payments.
 * @property {boolean} [isStubEstimated] Its payment's stub gross is not one that the file states.
 * @property {boolean} [isGrossPaid] Its gross may be what was paid instead of what was due.
 */

// Columns that are never copied to notes. A residuals file with a missing column is parsed as a job
// list, and contains a member id.
const PRIVATE_HEADER_PATTERN =
  /\b(?:sag|aftra|member|union) (?:id|number)\b|\bssn\b|social security/;

const CANCELED_PATTERN = /^cancell?ed$/i;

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

/** Returns the job of a job list's row: one or more days, and their JobPayment. */
export function readJobRow(row, options) {
  const date = requireValue(row.readDate('date'), 'date_missing');
  const title = requireValue(row.readName('production'), 'production_missing');
  const hasGross = !row.isBlank('gross');
  if (!hasGross && row.cells.some((cell) => CANCELED_PATTERN.test(cell))) {
    throw row.buildError('canceled_without_gross', 'gross');
  }
  const times = readTimes(row);
  const dates = readWorkDates(row, { date, ...times }, options);
  const { grossCents, rate } = readJobPay(row, dates.length, options);
  const payment = readJobPayment(row, { dates, grossCents }, options);
  const roleType = readDetail(row, 'role', parseRoleCell);
  const workState = readDetail(row, 'state', findStateCode);
  // A cell whose value is not stored stays readable in the notes.
  const values = {
    rate: rate || /^flat$/i.test(row.getText('rate')),
    hours: null,
    received: payment,
    datePaid: payment || !/\d/.test(row.getText('datePaid')),
    role: roleType,
    state: workState,
    call: times.callTime,
    wrap: times.wrapTime,
  };
  const usedFields = Object.keys(row.columns).filter(
    (field) => !(field in values) || values[field] || row.isBlank(field),
  );
  return {
    example: row.example,
    title,
    dates,
    grossCents,
    rate,
    payment,
    payerName: row.readPayerName(),
    details: {
      ...times,
      roleType: roleType ?? options.sheetRoleType,
      workState,
      notes: buildNotes(row, usedFields),
    },
  };
}

function listJobDrafts({ example, title, dates, grossCents, payerName, details, ...job }, payment) {
  const divide = (cents) => (cents === null ? [] : divideEvenly(cents, dates.length));
  const { receivedDate, receivedCents = null, partCents = null } = payment ?? {};
  const [grossShares, receivedShares, partShares] = [grossCents, receivedCents, partCents].map(
    divide,
  );
  // A part is compared with an exact gross, which a quote does not give.
  const rate = partCents === null ? job.rate : null;
  return dates.map((date, index) => {
    const dayPayment = {
      receivedDate: receivedDate ?? dates.at(-1),
      receivedCents: receivedShares[index] ?? null,
      ...(partCents !== null && { payStubGrossCents: partShares[index] }),
    };
    const flatRate = { rateCents: grossShares[index], rateUnit: 'flat', guaranteedHours: null };
    return {
      rowNumber: example.rowNumber,
      title,
      date,
      payerName,
      fields: { ...(rate ?? flatRate), ...details },
      hasOwnGross: rate === null,
      payments: payment ? [dayPayment] : [],
      isPaidOnWorkDate: receivedDate === null,
      shortfallCents: partCents === null ? 0 : grossShares[index] - partShares[index],
    };
  });
}

/** Returns a DayDraft for each day of `jobs`. */
export function combineJobRows(jobs, options) {
  const changesByJob = resolveReceivedAmounts(jobs, options);
  return {
    dayDrafts: jobs.flatMap((job) =>
      listJobDrafts(job, job.payment && { ...job.payment, ...changesByJob.get(job) }),
    ),
  };
}
