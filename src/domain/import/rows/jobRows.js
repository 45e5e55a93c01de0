import { isTotalCell, parseIncomeKind, parseRoleCell } from './cells';
import { requireValue } from './createRowReader';
import { parseTimeCell } from './dateCells';
import { divideChecks } from './jobChecks';
import { readWorkDates } from './jobDates';
import { listExtraColumns, readJobPay } from './jobPay';
import { describePaymentColumns, readJobPayment } from './jobPayments';
import { getShareCents } from '../../arithmetic';
import { countClockMinutes, MINUTES_PER_DAY } from '../../dates';
import { MAX_NOTE_LENGTH } from '../../limits';
import { truncateText } from '../../text';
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
 * @property {number} reimbursedCents Per diem and repaid costs, which are not part of its gross.
 * @property {number} [shortfallCents] What the day is owed after its payments.
 * @property {boolean} [isStubEstimated] Its payment's stub gross is not one that the file states.
 * @property {boolean} [isInvoiced] Its production pays by invoice.
 * @property {boolean} [isGrossPaid] Its gross may be what was paid instead of what was due.
 */

// Columns that are never copied to notes. A residuals file with a missing column is parsed as a job
// list, and contains a member id.
const PRIVATE_HEADER_PATTERN =
  /\b(?:sag|aftra|member|union) (?:id|number)\b|\bssn\b|social security/;

const NOT_EARNED_PATTERN =
  /^(?:(cancell?ed)|expense|audition|callback|released|declined|not booked)$/i;
const INCOME_TITLE_PATTERN =
  /^(.*?)([-–—:,( ]*)\b((?:residuals?|holding fee|use fee)(?: check)?)\)?$/i;
const FOREIGN_CURRENCY_PATTERN = /^(?:CAD|GBP|EUR|AUD)$/;

/** Returns the options of `readJobRow` that depend on the whole table. */
export function describeJobTable(table, { sheetName }) {
  return {
    ...describePaymentColumns(table),
    extraColumns: listExtraColumns(table),
    sheetRoleType: sheetName ? parseRoleCell(table.title) : null,
  };
}

/** Throws for a row whose amount is not pay in dollars: a total, an expense, a lost booking. */
function assertEarned(row, { getAnswer }) {
  const index = row.cells.findIndex((cell, cellIndex) =>
    cellIndex === row.columns.production ? isTotalCell(cell) : NOT_EARNED_PATTERN.test(cell),
  );
  if (index >= 0) {
    const value = row.getText(index);
    // A canceled day with a gross of its own was probably paid a cancellation fee.
    const isLikely = Boolean(NOT_EARNED_PATTERN.exec(value)?.[1]) && !row.isBlank('gross');
    const key = `${value.toLowerCase()}/${isLikely}`;
    if (!getAnswer('isEarned', isLikely, { ...row.example, value, key })) {
      throw row.buildError('not_earned', index);
    }
  }
  const currencyIndex = row.cells.findIndex((cell) => FOREIGN_CURRENCY_PATTERN.test(cell));
  if (currencyIndex >= 0 && /curr/i.test(row.getHeader(currencyIndex))) {
    throw row.buildError('invalid_amount', currencyIndex);
  }
}

/** Returns the row's `title`, and its `incomeKind` if it is a residual or a fee instead of a day. */
function readTitle(row, { getAnswer }) {
  const name = requireValue(row.readName('production'), 'production_missing');
  const [, title = name, separator, kindText] = INCOME_TITLE_PATTERN.exec(name) ?? [];
  const incomeKind = row.cells
    .map((cell, index) => (index === row.columns.production ? null : parseIncomeKind(cell)))
    .find(Boolean);
  if (incomeKind || !kindText) {
    return { title: title || null, incomeKind };
  }
  // A plural without punctuation can be part of a title, so each such title has its own question.
  const mayBeTitle = title !== '' && separator.trim() === '' && /s$/i.test(kindText);
  const hasDayCells = !['rate', 'hours', 'call'].every((field) => row.isBlank(field));
  const isLikely = !mayBeTitle || !(hasDayCells || /^the$/i.test(title));
  const key = mayBeTitle ? name.toLowerCase() : undefined;
  return getAnswer('isIncome', isLikely, { ...row.example, value: name, key })
    ? { title: title || null, incomeKind: parseIncomeKind(kindText.replace(/ check$/i, '')) }
    : { title: name };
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
  return truncateText(notes, MAX_NOTE_LENGTH);
}

/** Returns the job of a job list's row: one or more days, and their JobPayment. */
export function readJobRow(row, options) {
  const times = readTimes(row);
  const dates = readWorkDates(row, times, options);
  const { title, incomeKind } = readTitle(row, options);
  const roleType = incomeKind ? null : readDetail(row, 'role', parseRoleCell);
  const workState = readDetail(row, 'state', findStateCode);
  const details = { ...times, roleType: roleType ?? options.sheetRoleType, workState };
  const { grossCents, reimbursedCents, rate } = readJobPay(
    row,
    { dates, details, isIncome: Boolean(incomeKind) },
    options,
  );
  assertEarned(row, options);
  const payment = readJobPayment(row, { dates, grossCents }, options);
  if (incomeKind && !payment) {
    throw row.buildError('income_unpaid', 'production');
  }
  const isReimbursedApart =
    reimbursedCents > 0 &&
    payment?.receivedCents > 0 &&
    payment.receivedCents <= grossCents &&
    !options.getAnswer('isInCheck', true, {
      ...row.describeCell('reimbursed'),
      title: row.getHeader('received'),
    });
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
    incomeKind,
    grossCents,
    reimbursedCents,
    isReimbursedApart,
    rate,
    payment,
    payerName: row.readPayerName(),
    details: { ...details, notes: buildNotes(row, usedFields) },
  };
}

function listDayDrafts({ example, title, dates, payerName, details, payment, ...job }) {
  const { receivedDate, receivedCents = null, partCents = null } = payment ?? {};
  const isPart = partCents !== null;
  // A part is compared with an exact gross, which a quote does not give.
  const rate = isPart ? null : job.rate;
  return dates.map((date, index) => {
    const getShare = (cents) => cents && getShareCents(cents, dates.length, index);
    const [rateCents, reimbursedCents] = [job.grossCents, job.reimbursedCents].map(getShare);
    const addedCents = job.isReimbursedApart && !isPart ? reimbursedCents : 0;
    const dayPayment = {
      receivedDate: receivedDate ?? dates.at(-1),
      receivedCents: receivedCents && getShare(receivedCents) + addedCents,
      ...(isPart ? { payStubGrossCents: getShare(partCents) } : { reimbursedCents }),
    };
    return {
      rowNumber: example.rowNumber,
      title,
      date,
      payerName,
      fields: { ...(rate ?? { rateCents, rateUnit: 'flat', guaranteedHours: null }), ...details },
      hasOwnGross: rate === null,
      payments: payment ? [dayPayment] : [],
      isPaidOnWorkDate: receivedDate === null,
      reimbursedCents,
      shortfallCents: isPart ? rateCents - getShare(partCents) : 0,
    };
  });
}

function buildIncomeDraft({ example, title, dates, payerName, details, payment, ...job }) {
  const date = payment.receivedDate ?? dates[0];
  const fields = {
    kind: job.incomeKind,
    receivedDate: date,
    payStubGrossCents: payment.partCents ?? job.grossCents,
    receivedCents: payment.receivedCents,
    payerName,
    note: details.notes,
  };
  return { rowNumber: example.rowNumber, title, date, fields };
}

/** Returns a DayDraft for each day of `rowJobs`, and an IncomeDraft for each residual or fee. */
export function combineJobRows(rowJobs, options) {
  const jobs = divideChecks(rowJobs, options);
  return {
    dayDrafts: jobs.filter(({ incomeKind }) => !incomeKind).flatMap(listDayDrafts),
    incomeDrafts: jobs.filter(({ incomeKind }) => incomeKind).map(buildIncomeDraft),
  };
}
