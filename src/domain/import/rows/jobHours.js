// Reads the hours of a job list's row, and prices the overtime in them.
import { parseHoursCell } from './cells';
import { addClockMinutes, countClockMinutes, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../dates';
import { calculateGuarantee, calculatePay } from '../../pay/calculatePay';
import { calculateGrossCents } from '../../pay/payLines';
import { buildPayRules } from '../../pay/payRules';
import { RECORD_DEFAULTS } from '../../recordDefaults';
import { getProfileContractType, getStateContractType } from '../../shoots/shootDefaults';

const MEAL_HEADER_PATTERN = /^(?:meal|lunch|break)s?(?: break)?\W*(?:min\w*|h(?:ou)?rs)?\W*$/i;
// A larger number in a meal column is minutes, or a time of day if it has a colon.
const MAX_MEAL_HOURS = 3;

/** Returns a shoot with `fields`, and the account's contract and pay rules for them. */
export function buildImportedShoot(fields, { account, roleType }) {
  const state = fields.workState ?? account.profile.workState;
  const quotedContractType =
    fields.guaranteedHours && getStateContractType(account.rates, 'non_union', state);
  const shoot = {
    ...RECORD_DEFAULTS.shoots,
    ...fields,
    timeZone: account.timeZone,
    roleType: fields.roleType ?? roleType,
    contractType: quotedContractType || getProfileContractType(account, state),
  };
  return { ...shoot, payRules: buildPayRules(account.rates, shoot) };
}

/** Returns the hours from call to wrap, less an unpaid meal in a column of its own, or null. */
export function readClockHours(row, { callTime, wrapTime }, getAnswer) {
  if (wrapTime === null) {
    return null;
  }
  const hours = countClockMinutes(callTime, wrapTime) / MINUTES_PER_HOUR;
  const details = row.describeCell(row.headers.findIndex((text) => MEAL_HEADER_PATTERN.test(text)));
  const duration = parseHoursCell(details.value.replace(/ ?m(?:in\w*)?$/i, ''));
  const isMinutes = duration > MAX_MEAL_HOURS && !details.value.includes(':');
  const mealHours = isMinutes ? duration / MINUTES_PER_HOUR : duration;
  const isDuration = mealHours > 0 && mealHours <= MAX_MEAL_HOURS;
  return isDuration && getAnswer('isMealUnpaid', true, details) ? hours - mealHours : hours;
}

/**
 * Returns the wages that one day of `hours` earns above its guarantee, without meal penalties or
 * premiums. Returns null unless `fields` has a positive daily rate and `hours` is under 24.
 */
export function calculateOvertimeCents(fields, hours, options) {
  const minutes = Math.round(hours * MINUTES_PER_HOUR);
  if (fields.rateUnit !== 'daily' || fields.rateCents === 0 || minutes >= MINUTES_PER_DAY) {
    return null;
  }
  const shoot = {
    ...buildImportedShoot(fields, options),
    timeZone: 'UTC',
    callTime: '00:00',
    wrapTime: addClockMinutes('00:00', minutes),
    wrapsNextDay: false,
  };
  const wageLines = calculatePay(shoot).payLines.filter(({ kind }) =>
    ['base', 'overtime'].includes(kind),
  );
  return calculateGrossCents(wageLines) - calculateGuarantee(shoot).grossCents;
}
