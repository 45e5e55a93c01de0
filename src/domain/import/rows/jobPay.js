// Reads what the days of a job list's row pay together.
import { isBlankCell, parseAmountCell, parseHoursCell, parseRateCell } from './cells';
import { buildImportedShoot, calculateOvertimeCents, readClockHours } from './jobHours';
import { multiplyCents } from '../../arithmetic';
import { sumBy } from '../../collections';
import { MINUTES_PER_HOUR } from '../../dates';
import { BASE_DAY_HOURS, getDayRateCents } from '../../pay/dayRate';
import { DOUBLE_TIME_FACTOR, getOvertimeRate, priceMinutes } from '../../pay/hourlyRate';
import { getPeriodUnit } from '../../pay/periodUnits';
import { getHeaderKey } from '../file/columns';

// No day pays less, so a smaller rate without a unit is probably hourly.
const MIN_DAY_RATE_CENTS = 6000;
// A smaller whole number without "$" in a column such as "OT" is probably a count.
const MIN_EXTRA_CENTS = 1300;
const OVERTIME_FACTOR = 1.5;
const TOTAL_HEADER_PATTERN = /gross|total|earn/i;
const OVERTIME_HEADER_PATTERN = /\b(?:over ?time|ot|double ?time|dt)\b/;
const EXTRA_HEADER_PATTERN =
  /\b(?:bumps?|penalt\w+|mpvs?|adjustments?|bonus|extras?|additional|premiums?|tips?)\b/;
const NON_PAY_HEADER_PATTERN =
  /^$|\b(?:id|no|number|check|invoice|voucher|ep|episode|season|year|ytd|month|week|day|zip|phone|miles|tax\w*|commission|agent|dues|expenses?|net|rate|total|balance|payment|installment|deposit)\b/;

const isDollarCell = (cell) => /\$|\.\d\d/.test(cell) || parseAmountCell(cell) >= MIN_EXTRA_CENTS;

/**
 * Returns the unmatched columns of numbers that may add pay, such as "Bumps". One of overtime hours
 * has the `hourFactor` that multiplies the hourly rate.
 */
export function listExtraColumns({ headers, rows, columns }) {
  const extraColumns = headers.flatMap((header, index) => {
    const key = getHeaderKey(header);
    if (Object.values(columns).includes(index) || NON_PAY_HEADER_PATTERN.test(key)) {
      return [];
    }
    const cells = rows.map((row) => row.cells[index] ?? '').filter((cell) => !isBlankCell(cell));
    const numberCells = cells.filter(
      (cell) => (parseAmountCell(cell) ?? parseHoursCell(cell)) !== null,
    );
    const isOvertime = OVERTIME_HEADER_PATTERN.test(key);
    const isHours = /\b(?:hours|hrs)\b/.test(key);
    if (numberCells.length * 2 < Math.max(1, cells.length) || (isHours && !isOvertime)) {
      return [];
    }
    const isDollars = !isHours && numberCells.some(isDollarCell);
    const factor = /double|dt|\b2 ?x/.test(key) ? DOUBLE_TIME_FACTOR : OVERTIME_FACTOR;
    return {
      index,
      isOvertime,
      isLikelyPay: isDollars && (isOvertime || EXTRA_HEADER_PATTERN.test(key)),
      hourFactor: isOvertime && !isDollars ? factor : null,
    };
  });
  const hasOvertimePay = extraColumns.some((column) => column.isOvertime && column.isLikelyPay);
  return extraColumns.filter(({ hourFactor }) => !hasOvertimePay || hourFactor === null);
}

/** Returns the row's rate, or null. A plain amount has the unit that its header names, if any. */
export function parseRowRate(row, defaultUnit = 'daily') {
  const header = row.getHeader('rate');
  const unit = /week|\bwk\b/i.test(header) ? 'weekly' : defaultUnit;
  return parseRateCell(row.getText('rate'), /hour|\bhr\b/i.test(header) ? 'hourly' : unit);
}

function readRate(row, getAnswer) {
  if (row.isBlank('rate')) {
    throw row.buildError('pay_missing', 'rate');
  }
  const cents = parseAmountCell(row.getText('rate'));
  const isSmall = cents < MIN_DAY_RATE_CENTS;
  const hasUnit = /da(?:y|ily)|hour|\bhr\b|week/i.test(row.getHeader('rate'));
  const isHourly =
    cents > 0 &&
    !hasUnit &&
    (isSmall || !row.isBlank('hours')) &&
    getAnswer('isHourly', isSmall, { ...row.describeCell('rate'), key: isSmall });
  const isWeekly =
    cents > 0 &&
    !hasUnit &&
    !isHourly &&
    !row.isBlank('weekCount') &&
    getAnswer('isWeekly', true, row.describeCell('rate'));
  const rate = parseRowRate(row, (isHourly && 'hourly') || (isWeekly ? 'weekly' : 'daily'));
  if (rate === null) {
    throw row.buildError('invalid_rate', 'rate');
  }
  row.assertAmountInRange(rate.rateCents, 'rate');
  return rate;
}

/** Returns the hours of all the row's days, from its hours cell or else its times, or null. */
function readHours(row, rate, { dates, details, countRepeats }, getAnswer) {
  const hours = parseHoursCell(row.getText('hours'));
  const isHourly = rate.rateUnit === 'hourly';
  if (hours !== null) {
    return isHourly || hours > BASE_DAY_HOURS ? hours * countRepeats('hours') : hours;
  }
  if (isHourly && !row.isBlank('hours')) {
    throw row.buildError('invalid_hours', 'hours');
  }
  const dayHours = readClockHours(row, details, getAnswer);
  return dayHours === null ? null : dayHours * dates.length;
}

/** Returns the overtime in a row's `hours`, unless a column lists it or the actor declines it. */
function readOvertimeCents(row, rate, { dates }, options) {
  const dayHours = rate.hours / dates.length;
  if (
    dayHours <= (rate.guaranteedHours ?? BASE_DAY_HOURS) ||
    options.extraColumns.some(({ isOvertime, index }) => isOvertime && !row.isBlank(index))
  ) {
    return 0;
  }
  const dayCents = calculateOvertimeCents(rate, dayHours, options);
  if (dayCents === null) {
    row.addWarning('overtime_ignored', 'rate');
    return 0;
  }
  const grossCents = dayCents * dates.length;
  const example = { ...row.example, value: row.getText('rate'), hours: dayHours, grossCents };
  // A balance was probably calculated from the rate alone.
  const isLikely = row.columns.balance === null;
  return grossCents > 0 && options.getAnswer('hasOvertime', isLikely, example) ? grossCents : 0;
}

/** Returns what `rate` pays for the row's days and `hours`, without its extra columns. */
function calculateRatePay(row, rate, job, options) {
  const dayCount = job.dates.length;
  if (rate.rateUnit === 'flat') {
    return rate.rateCents * job.countRepeats('rate');
  }
  if (rate.rateUnit !== 'hourly') {
    const baseCents = multiplyCents(rate.rateCents, [dayCount], getPeriodUnit(rate)?.dayCount ?? 1);
    return baseCents + readOvertimeCents(row, rate, job, options);
  }
  const example = { ...row.example, value: row.getText('rate') };
  if (rate.hours === null && !options.getAnswer('isBaseDay', true, example)) {
    throw row.buildError('hours_missing', 'rate');
  }
  return multiplyCents(rate.rateCents, [Math.max(0, rate.hours ?? BASE_DAY_HOURS * dayCount)]);
}

/** Returns what a cell of an extra column adds. `rate` is null for a row with its own gross. */
function readExtraCents(row, rate, { index, isLikelyPay, hourFactor }, options) {
  const { getAnswer } = options;
  const details = row.describeCell(index);
  if (!/[1-9]/.test(details.value) || (rate === null && !isLikelyPay)) {
    return 0;
  }
  if (hourFactor === null) {
    // "Amount" beside "Bump" may already include the bump.
    return getAnswer('isExtraPay', isLikelyPay && rate !== null, details)
      ? row.readAmount(index)
      : 0;
  }
  const hours = parseHoursCell(details.value);
  if (hours === null) {
    throw row.buildError('invalid_hours', index);
  }
  // An hourly rate has already paid these hours once if the row's hours include them.
  const isInHours =
    rate.rateUnit === 'hourly' &&
    !/reg|straight/i.test(row.getHeader('hours')) &&
    rate.hours - hours >= BASE_DAY_HOURS;
  const factor = isInHours ? hourFactor - 1 : hourFactor;
  const hourlyRate = getOvertimeRate(buildImportedShoot(rate, options));
  const grossCents = priceMinutes(hourlyRate, hours * MINUTES_PER_HOUR, factor);
  return getAnswer('isOvertimeAdded', true, { ...details, grossCents }) ? grossCents : 0;
}

/**
 * Returns the `grossCents` and `reimbursedCents` of all the row's days. `rate` is the row's quote if
 * that alone gives the gross, and otherwise null.
 */
export function readJobPay(row, { dates, details: dayDetails, isIncome }, options) {
  const { getAnswer, extraColumns } = options;
  const dayCount = dates.length;
  function countRepeats(field) {
    const details = row.describeCell(field);
    const isAmbiguous = dayCount > 1 && !/total/i.test(details.header);
    const isLikely = /diem/i.test(details.header);
    return isAmbiguous && getAnswer('isPerDay', isLikely, details) ? dayCount : 1;
  }
  function readTotalCents(field) {
    const cents = row.readAmount(field);
    return cents && cents * countRepeats(field);
  }

  // A residual's amount is its gross, even in a column of rates.
  const ownCents = readTotalCents('gross') ?? (isIncome ? row.readAmount('rate') : null);
  const reimbursedCents = readTotalCents('reimbursed') ?? 0;
  const job = { dates, details: dayDetails, countRepeats };
  const quote = ownCents === null ? readRate(row, getAnswer) : null;
  const hours = quote && quote.rateUnit !== 'flat' ? readHours(row, quote, job, getAnswer) : null;
  const rate = quote && { ...dayDetails, ...quote, date: dates[0], hours };
  const header = row.getHeader('gross');
  let grossCents = ownCents ?? calculateRatePay(row, rate, job, options);
  if (rate || !TOTAL_HEADER_PATTERN.test(header)) {
    grossCents += sumBy(extraColumns, (column) => readExtraCents(row, rate, column, options));
  }
  if (!rate && reimbursedCents > 0) {
    const details = { ...row.describeCell('reimbursed'), title: header };
    grossCents -= getAnswer('isInGross', /total/i.test(header), details) ? reimbursedCents : 0;
  }
  const field = rate ? 'rate' : 'gross';
  row.assertAmountInRange(grossCents, field);
  if (grossCents < dayCount) {
    throw row.buildError('amount_not_positive', field);
  }
  const isQuote =
    rate !== null &&
    grossCents === getDayRateCents(rate) * dayCount &&
    (rate.rateUnit !== 'hourly' || hours === null);
  return { grossCents, reimbursedCents, rate: isQuote ? quote : null };
}
