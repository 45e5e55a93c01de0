// Reads which days a job list's row covers.
import { requireValue } from './createRowReader';
import { splitDateRange } from './dateCells';
import { parseRowRate } from './jobPay';
import { countDaysBetween, isWeekend, listDates } from '../../dates';
import { WORK_WEEK_DAYS } from '../../pay/dayRate';
import { getPeriodUnit } from '../../pay/periodUnits';

const MAX_JOB_DAY_COUNT = 366;
const DURATION_PATTERN = /^(\d+(?:[.,]\d+)?) ?(?:(d|days?)|(w|wks?|weeks?))?$/i;
const DAYS_REMARK_PATTERN = /(?:^|\()([1-9]\d?) days(?:$|\))/i;

/** Returns the `dayCount` in a cell of days or of five-day weeks, or an empty object if it is blank. */
function readDuration(row, field) {
  if (row.isBlank(field)) {
    return {};
  }
  const [, countText = '', dayUnit, weekUnit] = DURATION_PATTERN.exec(row.getText(field)) ?? [];
  const isWeeks = Boolean(weekUnit) || (field === 'weekCount' && !dayUnit);
  const dayCount = Number(countText.replace(',', '.')) * (isWeeks ? WORK_WEEK_DAYS : 1);
  if (!(Number.isInteger(dayCount) && dayCount >= 1 && dayCount <= MAX_JOB_DAY_COUNT)) {
    throw row.buildError(isWeeks ? 'invalid_week_count' : 'invalid_day_count', field);
  }
  return { dayCount, isWeeks, field };
}

/** Returns the day count of a row with one date. A remark, "(3 days)", or a weekly rate implies more. */
function inferDayCount(row, getAnswer) {
  for (const field of ['production', 'notes', 'rate']) {
    const dayCount =
      field === 'rate'
        ? row.isBlank('gross') && getPeriodUnit(parseRowRate(row) ?? {})?.dayCount
        : Number(DAYS_REMARK_PATTERN.exec(row.getText(field))?.[1]);
    if (dayCount > 1) {
      const details = { ...row.describeCell(field), count: dayCount };
      return getAnswer('isSeveralDays', field !== 'rate', details) ? dayCount : 1;
    }
  }
  return 1;
}

/** Returns the work dates of a row, in order. */
export function readWorkDates(row, { wrapsNextDay }, { getAnswer }) {
  const [text, endText] = splitDateRange(row.getText('date'));
  const date = requireValue(row.readDate('date', { text }), 'date_missing');
  const endField = endText ? 'date' : 'endDate';
  const endDate = row.readDate(endField, { text: endText, earliestDate: date });
  const [days, weeks] = ['dayCount', 'weekCount'].map((name) => readDuration(row, name));
  const { dayCount = null, isWeeks, field } = { ...days, ...weeks };
  if (days.dayCount && days.dayCount !== dayCount) {
    throw row.buildError('duration_conflict', field);
  }
  const isWorkday = (day) => !isWeekend(day) || day === date || day === endDate;
  if (endDate === null && isWeeks) {
    return listDates(date, dayCount * 2)
      .filter(isWorkday)
      .slice(0, dayCount);
  }
  if (endDate === null) {
    return listDates(date, dayCount ?? inferDayCount(row, getAnswer));
  }
  const rangeLength = countDaysBetween(date, endDate) + 1;
  if (rangeLength < (dayCount ?? 1) || rangeLength > MAX_JOB_DAY_COUNT) {
    throw row.buildError('invalid_end_date', endField);
  }
  // The last night of a night shoot ends on the day after its work date.
  const endsOvernight = wrapsNextDay && dayCount === null && rangeLength > 1;
  const dates = listDates(date, rangeLength - Number(Boolean(endsOvernight)));
  const weekdays = dates.filter(isWorkday);
  if (dayCount === null) {
    const hasWeekend = weekdays.length < dates.length;
    return hasWeekend && getAnswer('includesWeekends', false, row.example) ? dates : weekdays;
  }
  if (dayCount !== dates.length && dayCount !== weekdays.length) {
    row.addWarning('dates_assumed', field);
  }
  return (dayCount > weekdays.length ? dates : weekdays).slice(0, dayCount);
}
