// Reads whether, when and how much of a job list's row was paid.
import { findPaymentPhrase, isBlankCell, parsePaidCell, parseStatusCell } from './cells';
import { sumBy } from '../../collections';
import { CHECK_NUMBER_HEADER_PATTERN } from '../file/columns';

/**
 * @typedef {object} JobPayment
 * @property {?string} receivedDate
 * @property {?number} receivedCents
 * @property {?number} partCents The gross that was paid, if the rest is owed.
 * @property {?string} [checkNumber]
 * @property {boolean} mayBePart An amount received below the gross is either net pay or a part.
 * @property {boolean} isCheckAmount Its header names a check, which is normally below the gross.
 */

const NET_HEADER_PATTERN = /\bnet\b|take.?home|after.?tax/i;
const INSTALLMENT_HEADER_PATTERN =
  /^(?:(?:payment|installment)\W*\d|(?:first|second|third|final|\d\w\w) (?:payment|installment)|deposit|advance)$/i;
const UNPAID_SHEET_PATTERN = /\b(?:unpaid|owed|outstanding|pending|upcoming)\b/i;

/** Returns the options of `readJobPayment` that depend on the whole table. */
export function describePaymentColumns({ name, headers, rows, columns }) {
  const getCells = (field) => rows.map(({ cells }) => cells[columns[field] ?? field] ?? '');
  return {
    isUnpaidSheet: UNPAID_SHEET_PATTERN.test(name),
    checkNumberIndex: headers.findIndex(
      (header, index) =>
        CHECK_NUMBER_HEADER_PATTERN.test(header) && !getCells(index).every(isBlankCell),
    ),
    hasCheckMarks: ['isPaid', 'datePaid'].flatMap(getCells).some((cell) => /^[✓✔✅☑]/.test(cell)),
    hasBlankReceived: getCells('received').some(isBlankCell),
  };
}

/** Reads a cell that holds yes or no, a date, or both: "Paid 3/23/26". */
function readStatus(row, field, workDate, { hasCheckMarks }) {
  if (row.isBlank(field)) {
    return {};
  }
  // An x is a mark for "paid", unless the sheet has check marks for that.
  const text = row.getText(field);
  const status = hasCheckMarks && /^x$/i.test(text) ? { isPaid: false } : parseStatusCell(text);
  if (status === null && field === 'isPaid') {
    throw row.buildError('invalid_status', field);
  }
  if (status !== null && !status.dateText) {
    return status;
  }
  const date = row.readDate(field, { text: status?.dateText, earliestDate: workDate });
  return { ...status, date, field };
}

/** Reads a cell that holds an amount, or yes or no in place of one. */
function readAmountOrAnswer(row, field) {
  const text = row.getText(field);
  const answer = /\d/.test(text) ? null : parsePaidCell(text);
  return answer === null ? { cents: row.readAmount(field), answer } : { cents: null, answer };
}

/** Reads the amount received, which is a sum in a sheet with "Payment 1" and "Payment 2". */
function readReceived(row) {
  const received = readAmountOrAnswer(row, 'received');
  const isInstallment = (header) => INSTALLMENT_HEADER_PATTERN.test(header);
  if (!isInstallment(row.getHeader('received')) || received.answer !== null) {
    return received;
  }
  const amounts = row.headers.flatMap((header, index) =>
    isInstallment(header) ? (row.readAmount(index) ?? []) : [],
  );
  const cents = amounts.length > 0 ? sumBy(amounts, (amount) => amount) : null;
  row.assertAmountInRange(cents, 'received');
  return { cents, answer: null };
}

function readBalanceCents(row, grossCents) {
  const { cents, answer } = readAmountOrAnswer(row, 'balance');
  // Under a header such as "Owed", "yes" and "unpaid" both mean the whole gross.
  const isOwed = /^(?:y|yes|x|true|n|no|false)$/i.test(row.getText('balance')) ? answer : !answer;
  return answer === null ? cents : Number(isOwed) * grossCents;
}

/** Returns the JobPayment of a row in a sheet that has no column about payment, or null. */
function inferPayment(row, dates, { clock, getAnswer, isUnpaidSheet }) {
  const status = row.cells
    .map((cell, index) => (index === row.columns.production ? null : findPaymentPhrase(cell)))
    .find(Boolean);
  const isPaid =
    status?.isPaid ??
    (dates.at(-1) <= clock.today &&
      !isUnpaidSheet &&
      getAnswer('arePaid', !/owed|due|balance|outstanding/i.test(row.getHeader('gross'))));
  if (status?.isPartial) {
    throw row.buildError('part_missing', 'notes');
  }
  const receivedDate = status?.dateText
    ? row.readDate('notes', { text: status.dateText, earliestDate: dates[0] })
    : null;
  return isPaid ? { receivedDate, receivedCents: null, partCents: null } : null;
}

/** Returns false for a net amount that may be a formula: the row's status and date paid are blank. */
function isReceivedPaid(row, { getAnswer, hasBlankReceived }) {
  const { isPaid, datePaid } = row.columns;
  return (
    (isPaid ?? datePaid) === null ||
    !NET_HEADER_PATTERN.test(row.getHeader('received')) ||
    getAnswer('isNetPaid', isPaid === null && hasBlankReceived, row.describeCell('received'))
  );
}

/** Returns the JobPayment of a row whose `dates` pay `grossCents`, or null if it is unpaid. */
export function readJobPayment(row, { dates, grossCents }, options) {
  let balanceCents = readBalanceCents(row, grossCents);
  const checkText = row.getText(options.checkNumberIndex);
  const hasCheck = !isBlankCell(checkText) && parsePaidCell(checkText) !== false;
  const checkNumber = /\d/.test(checkText) && hasCheck ? checkText : null;
  const hasPaymentColumn =
    (row.columns.datePaid ?? row.columns.received ?? row.columns.isPaid) !== null;
  if (balanceCents === null && !hasPaymentColumn && options.checkNumberIndex < 0) {
    return inferPayment(row, dates, options);
  }
  const statuses = ['isPaid', 'datePaid'].map((field) => readStatus(row, field, dates[0], options));
  const received = readReceived(row);
  const { date = null, field } = statuses.findLast((status) => status.date) ?? {};
  const answers = [...statuses.map(({ isPaid }) => isPaid), received.answer];
  const mayBePart = received.cents > 0 && !NET_HEADER_PATTERN.test(row.getHeader('received'));
  const isPartial =
    statuses.some((status) => status.isPartial) ||
    (answers.includes(false) && mayBePart && received.cents < grossCents);

  // The balance on a row that is marked paid may be a running one, which other rows are owed.
  const isMarkedPaid = answers.includes(true);
  const isDatedPaid =
    date && balanceCents < grossCents && received.cents + balanceCents !== grossCents;
  if (balanceCents > 0 && !isPartial && (isMarkedPaid || isDatedPaid)) {
    const isLikely =
      !isMarkedPaid || (received.cents !== null && received.cents + balanceCents <= grossCents);
    const details = { ...row.describeCell('balance'), key: isLikely };
    if (!options.getAnswer('isBalanceOwed', isLikely, details)) {
      balanceCents = 0;
    } else if (balanceCents === grossCents) {
      return null;
    }
  }
  if (balanceCents > grossCents) {
    throw row.buildError('balance_above_gross', 'balance');
  }

  let partCents = null;
  if (balanceCents > 0 && balanceCents < grossCents) {
    partCents = grossCents - balanceCents;
  } else if (isPartial && balanceCents === null) {
    if (!received.cents) {
      throw row.buildError('part_missing', 'isPaid');
    }
    partCents = received.cents < grossCents ? received.cents : null;
  }
  const showsNothingPaid = balanceCents === grossCents || received.cents === 0;
  if (showsNothingPaid && (answers.includes(true) || partCents !== null)) {
    throw row.buildError('payment_conflict', 'isPaid');
  }
  // The date of an unpaid row is the date on which its check is expected.
  const isDenied = showsNothingPaid || (answers.includes(false) && partCents === null);
  const isStated = answers.includes(true) || date || hasCheck || isPartial || balanceCents !== null;
  if (isDenied || !(isStated || (received.cents && isReceivedPaid(row, options)))) {
    return null;
  }
  if (date && date < dates[0]) {
    throw row.buildError('paid_before_work', field);
  }
  if (date > options.clock.today) {
    row.addWarning('due_in_future', field);
    return null;
  }
  if (!date && dates.at(-1) > options.clock.today) {
    row.addWarning('paid_in_future', 'date');
  }
  return {
    receivedDate: date,
    receivedCents: received.cents,
    partCents,
    checkNumber,
    isCheckAmount: /check|cheque|deposit/i.test(row.getHeader('received')),
    mayBePart: mayBePart && balanceCents === null && partCents === null,
  };
}
