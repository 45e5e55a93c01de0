import { zShoot } from '../../api/schemas';
import { MAX_AMOUNT_CENTS } from '../limits';
import { parseMoney } from '../money';
import { BASE_DAY_HOURS, getDayRateCents } from '../pay/dayRate';
import { normalizeText } from '../text';

// Captures the amount and the unit, with an optional separator between them.
const QUOTE_PATTERN = /^([^a-z/]+)(?:\/|(?:for|per|an?)\b)? ?(.*)$/;
const HOURS_PATTERN = /^(\d+) ?(?:h|hrs?|hours?)?\.?$/;
const UNIT_PATTERNS = {
  daily: /^(?:d|day|daily)\.?$/,
  hourly: /^(?:h|hr|hour|hourly)\.?$/,
  flat: /^flat(?: fee| rate)?\.?$/,
  weekly: /^(?:w|wk|week|weekly)\.?$/,
};

/** Returns the `{ rateUnit, guaranteedHours }` of a daily rate that guarantees `hours`. */
export function buildDailyUnit(hours) {
  return { rateUnit: 'daily', guaranteedHours: hours === BASE_DAY_HOURS ? null : hours };
}

function splitQuote(text) {
  const [, amountText = '', unitText = ''] = QUOTE_PATTERN.exec(normalizeText(text)) ?? [];
  return { amountText, unitText };
}

function parseUnit(text) {
  const hours = Number(HOURS_PATTERN.exec(text)?.[1]);
  if (zShoot.shape.guaranteedHours.safeParse(hours).success) {
    return buildDailyUnit(hours);
  }
  const rateUnit = Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(text));
  return rateUnit ? { rateUnit, guaranteedHours: null } : null;
}

/**
 * Reads an amount with its unit, such as "187/10", "$154 for 12 hrs", "25/hr" or "100 flat".
 * @returns {?{ rateCents: number, rateUnit: string, guaranteedHours: ?number }} Null for any other
 *   text, including an amount without a unit.
 */
export function parseRateQuote(text) {
  const { amountText, unitText } = splitQuote(text);
  const rateCents = parseMoney(amountText);
  const unit = parseUnit(unitText);
  return rateCents === null || unit === null ? null : { rateCents, ...unit };
}

/** True for a quote that names a number of hours: "64/8", but not "64/day". */
export function isQuoteWithHours(text) {
  return parseRateQuote(text) !== null && HOURS_PATTERN.test(splitQuote(text).unitText);
}

/** Returns 'rate_not_positive', 'rate_too_large' (a day rate above the amount limit) or null. */
export function validateRate({ rateCents, rateUnit }) {
  if (rateCents <= 0) {
    return 'rate_not_positive';
  }
  return getDayRateCents({ rateCents, rateUnit }) > MAX_AMOUNT_CENTS ? 'rate_too_large' : null;
}
