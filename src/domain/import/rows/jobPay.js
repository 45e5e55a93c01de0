// Reads which days a job list's row covers, and what they pay together.
import { isBlankCell, parseAmountCell, parseHoursCell, parseRateCell } from './cells';
import { multiplyCents } from '../../arithmetic';
import { sumBy } from '../../collections';
import { addDays, countDaysBetween, getWeekdayIndex } from '../../dates';
import { BASE_DAY_HOURS, getDayRateCents, multiplyDayRate } from '../../pay/dayRate';
import { getHeaderKey } from '../file/columns';

const MAX_JOB_DAY_COUNT = 366;
const WEEKEND_INDEXES = [5, 6];
// No day pays less, so a smaller rate without a unit is probably hourly.
const MIN_DAY_RATE_CENTS = 6000;
// A smaller number without "$" in a column such as "OT" is probably a count.
const MIN_EXTRA_CENTS = 1000;
const DAY_COUNT_PATTERN = /^(\d+)(?:[.,]0+)? ?(?:d|days?)?$/i;
const TOTAL_HEADER_PATTERN = /gross|total|earn/i;
const EXTRA_HEADER_PATTERN =
  /\b(?:bumps?|overtime|ot|penalt\w+|mpvs?|adjustments?|bonus|extras?|additional|premiums?|tips?)\b/;
const NON_PAY_HEADER_PATTERN =
  /^$|\b(?:id|no|number|check|invoice|voucher|ep|episode|season|year|month|week|day|zip|phone|miles|tax\w*|commission|agent|dues|expenses?|net|total|payment|installment|deposit)\b/;

const isWeekday = (date) => !WEEKEND_INDEXES.includes(getWeekdayIndex(date));
const listDates = (date, length) => Array.from({ length }, (_date, index) => addDays(date, index));

/** Returns the unmatched columns of numbers that may be pay, such as "Bumps". */
export function listExtraColumns({ headers, rows, columns }) {
  return headers.flatMap((header, index) => {
    const key = getHeaderKey(header);
    if (Object.values(columns).includes(index) || NON_PAY_HEADER_PATTERN.test(key)) {
      return [];
    }
    const cells = rows.map((row) => row.cells[index] ?? '').filter((cell) => !isBlankCell(cell));
    const amountCells = cells.filter((cell) => parseAmountCell(cell) !== null);
    const isLikelyPay =
      EXTRA_HEADER_PATTERN.test(key) &&
      !/hours|hrs/.test(key) &&
      amountCells.some((cell) => cell.includes('$') || parseAmountCell(cell) >= MIN_EXTRA_CENTS);
    return amountCells.length * 2 >= Math.max(1, cells.length)
      ? { header, index, isLikelyPay }
      : [];
  });
}

function readDayCount(row) {
  if (row.isBlank('dayCount')) {
    return null;
  }
  const dayCount = Number(DAY_COUNT_PATTERN.exec(row.getText('dayCount'))?.[1]);
  if (!(dayCount >= 1 && dayCount <= MAX_JOB_DAY_COUNT)) {
    throw row.buildError('invalid_day_count', 'dayCount');
  }
  return dayCount;
}

/** Returns the work dates of a row that starts on `date`. */
export function readWorkDates(row, { date, wrapsNextDay }, { getAnswer }) {
  const dayCount = readDayCount(row);
  const endDate = row.readDate('endDate', { earliestDate: date });
  if (endDate === null) {
    return listDates(date, dayCount ?? 1);
  }
  const rangeLength = countDaysBetween(date, endDate) + 1;
  if (rangeLength < (dayCount ?? 1) || rangeLength > MAX_JOB_DAY_COUNT) {
    throw row.buildError('invalid_end_date', 'endDate');
  }
  // The last night of a night shoot ends on the day after its work date.
  const endsOvernight = wrapsNextDay && dayCount === null && rangeLength > 1;
  const dates = listDates(date, rangeLength - Number(Boolean(endsOvernight)));
  const weekdays = dates.filter((day) => isWeekday(day) || day === date || day === endDate);
  if (dayCount === null) {
    const hasWeekend = weekdays.length < dates.length;
    return hasWeekend && getAnswer('includesWeekends', false, row.example) ? dates : weekdays;
  }
  if (dayCount !== dates.length && dayCount !== weekdays.length) {
    row.addWarning('dates_assumed', 'dayCount');
  }
  return (dayCount > weekdays.length ? dates : weekdays).slice(0, dayCount);
}

function readRate(row, { getAnswer }) {
  if (row.isBlank('rate')) {
    throw row.buildError('pay_missing', 'rate');
  }
  const value = row.getText('rate');
  const header = row.getHeader('rate');
  const cents = parseAmountCell(value);
  const isSmall = cents < MIN_DAY_RATE_CENTS;
  const isAmbiguous =
    cents > 0 && !/da(?:y|ily)/i.test(header) && (isSmall || !row.isBlank('hours'));
  const isHourly =
    /hour|\bhr\b/i.test(header) ||
    (isAmbiguous && getAnswer('isHourly', isSmall, { ...row.example, value, key: isSmall }));
  const rate = parseRateCell(value, isHourly ? 'hourly' : 'daily');
  if (rate === null) {
    throw row.buildError('invalid_rate', 'rate');
  }
  row.assertAmountInRange(rate.rateCents, 'rate');
  return rate;
}

/** Returns what `rate` pays for `dayCount` days, without overtime. */
function calculateRatePay(row, rate, { dayCount, countRepeats }) {
  const hours = parseHoursCell(row.getText('hours'));
  if (rate.rateUnit === 'flat') {
    return rate.rateCents * countRepeats('rate');
  }
  if (rate.rateUnit === 'hourly' && !row.isBlank('hours')) {
    if (hours === null) {
      throw row.buildError('invalid_hours', 'hours');
    }
    return multiplyCents(rate.rateCents, [hours, countRepeats('hours')]);
  }
  if (rate.rateUnit === 'hourly') {
    row.addWarning('hours_assumed', 'rate');
  } else if (hours > (rate.guaranteedHours ?? BASE_DAY_HOURS) * dayCount) {
    row.addWarning('overtime_ignored', 'hours');
  }
  return multiplyDayRate(rate, [dayCount]);
}

function sumExtras(row, hasGross, { extraColumns, getAnswer }) {
  if (hasGross && TOTAL_HEADER_PATTERN.test(row.getHeader('gross'))) {
    return 0;
  }
  return sumBy(extraColumns, ({ header, index, isLikelyPay }) => {
    const value = row.cells[index] ?? '';
    const details = { ...row.example, header, value, key: header };
    if (!/[1-9]/.test(value) || (hasGross && !isLikelyPay)) {
      return 0;
    }
    // "Amount" beside "Bump" may already include the bump.
    if (!getAnswer('isExtraPay', isLikelyPay && !hasGross, details)) {
      return 0;
    }
    return row.readAmount(index);
  });
}

/**
 * Returns the `grossCents` of all the row's days. `rate` is the row's quote if that alone gives the
 * gross, and otherwise null.
 */
export function readJobPay(row, dayCount, options) {
  function countRepeats(field) {
    const header = row.getHeader(field);
    const details = { ...row.example, header, value: row.getText(field), key: header };
    const isAmbiguous = dayCount > 1 && !/total/i.test(header);
    return isAmbiguous && options.getAnswer('isPerDay', false, details) ? dayCount : 1;
  }

  const ownCents = row.readAmount('gross');
  const hasGross = ownCents !== null;
  const rate = hasGross ? null : readRate(row, options);
  const baseCents = hasGross
    ? ownCents * countRepeats('gross')
    : calculateRatePay(row, rate, { dayCount, countRepeats });
  const grossCents = baseCents + sumExtras(row, hasGross, options);
  const field = hasGross ? 'gross' : 'rate';
  row.assertAmountInRange(grossCents, field);
  if (grossCents < dayCount) {
    throw row.buildError('amount_not_positive', field);
  }
  const isQuote =
    rate !== null &&
    grossCents === getDayRateCents(rate) * dayCount &&
    (rate.rateUnit !== 'hourly' || row.isBlank('hours'));
  return { grossCents, rate: isQuote ? rate : null };
}
