import { getContractTerms } from './contracts';
import { addDays, getNextWeekday, getWeekdayIndex, getYear, isWeekend } from '../dates';

const MONDAY = 0;
const THURSDAY = 3;
const SATURDAY = 5;
const SUNDAY = 6;
const WEEKEND_SHIFT_DAYS = { [SATURDAY]: -1, [SUNDAY]: 1 };
const GOOD_FRIDAY_OFFSET_DAYS = -2;

// By year: a Map from each observed date to its holiday's id.
const holidaysByYear = new Map();

/** Returns Easter Sunday, by Lichtenberg's form of Gauss's Easter algorithm. */
function findEasterSunday(year) {
  const century = Math.floor(year / 100);
  const lunarShift = 15 + Math.floor((3 * century + 3) / 4) - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonOffset = (19 * cycleYear + lunarShift) % 30;
  const correction = Math.floor((moonOffset + Math.floor(cycleYear / 11)) / 29);
  return getNextWeekday(addDays(`${year}-03-22`, moonOffset - correction), SUNDAY);
}

/** Returns `[observedDate, id]` pairs. New Year's Day can be observed in the year before. */
function listHolidays(year) {
  const thanksgiving = getNextWeekday(`${year}-11-22`, THURSDAY);
  const datesById = {
    new_years_day: `${year}-01-01`,
    martin_luther_king_day: getNextWeekday(`${year}-01-15`, MONDAY),
    presidents_day: getNextWeekday(`${year}-02-15`, MONDAY),
    good_friday: addDays(findEasterSunday(year), GOOD_FRIDAY_OFFSET_DAYS),
    memorial_day: getNextWeekday(`${year}-05-25`, MONDAY),
    juneteenth: `${year}-06-19`,
    independence_day: `${year}-07-04`,
    labor_day: getNextWeekday(`${year}-09-01`, MONDAY),
    thanksgiving,
    day_after_thanksgiving: addDays(thanksgiving, 1),
    christmas: `${year}-12-25`,
  };
  return Object.entries(datesById).map(([id, date]) => [
    addDays(date, WEEKEND_SHIFT_DAYS[getWeekdayIndex(date)] ?? 0),
    id,
  ]);
}

/** Returns the id of the holiday of `contractType` that is observed on `date`, or null. */
export function findHoliday(date, contractType = 'sag_aftra') {
  const year = getYear(date);
  if (!holidaysByYear.has(year)) {
    holidaysByYear.set(year, new Map([...listHolidays(year), ...listHolidays(year + 1)]));
  }
  const id = holidaysByYear.get(year).get(date) ?? null;
  return getContractTerms(contractType).excludedHolidayIds.includes(id) ? null : id;
}

function isBusinessDay(date, contractType) {
  return !isWeekend(date) && findHoliday(date, contractType) === null;
}

/** Returns the `dayCount`th business day after `date`. */
export function addBusinessDays(date, dayCount, contractType) {
  let currentDate = date;
  let remainingCount = dayCount;
  while (remainingCount > 0) {
    currentDate = addDays(currentDate, 1);
    remainingCount -= isBusinessDay(currentDate, contractType) ? 1 : 0;
  }
  return currentDate;
}

/** Counts the business days after `afterDate`, up to and including `throughDate`. */
export function countBusinessDays(afterDate, throughDate, contractType) {
  let dayCount = 0;
  for (let date = addDays(afterDate, 1); date <= throughDate; date = addDays(date, 1)) {
    dayCount += isBusinessDay(date, contractType) ? 1 : 0;
  }
  return dayCount;
}
