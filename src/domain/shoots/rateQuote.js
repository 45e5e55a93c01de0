import { zShoot } from '../../api/schemas';
import { multiplyCents, PERCENT } from '../arithmetic';
import { MAX_AMOUNT_CENTS } from '../limits';
import { parseMoney } from '../money';
import { BASE_DAY_HOURS, getDayRateCents } from '../pay/dayRate';
import { hasPeriodRate } from '../pay/periodUnits';
import { normalizeText } from '../text';

// Captures the amount and the unit, with an optional separator between them.
const QUOTE_PATTERN = /^([^a-z/]+)(?:\/|(?:for|per|an?)\b)? ?(.*)$/;
const HOURS_PATTERN = /^(\d+) ?(?:h|hrs?|hours?)?\.?$/;
const UNIT_PATTERNS = {
  daily: /^(?:d|day|daily)\.?$/,
  hourly: /^(?:h|hr|hour|hourly)\.?$/,
  flat: /^flat(?: fee| rate)?\.?$/,
  three_day: /^(?:3|three)[ -]?d(?:ays?)?\.?$/,
  weekly: /^(?:w|wk|week|weekly)\.?$/,
};
// "4500/3" can mean three days or three hours.
const AMBIGUOUS_UNIT_TEXT = '3';
const SCALE_PATTERN = /^scale( ?(?:\+|plus) ?(?:10|ten) ?(?:%|percent)?)?\.?$/;
const SCALE_PLUS_TEN_PCT = 110;

/** Returns the `{ rateUnit, guaranteedHours }` of a daily rate that guarantees `hours`. */
export function buildDailyUnit(hours) {
  return { rateUnit: 'daily', guaranteedHours: hours === BASE_DAY_HOURS ? null : hours };
}

function splitQuote(text) {
  const [, amountText = '', unitText = ''] = QUOTE_PATTERN.exec(normalizeText(text)) ?? [];
  return { amountText, unitText };
}

function parseUnit(text) {
  if (text === AMBIGUOUS_UNIT_TEXT) {
    return null;
  }
  const hours = Number(HOURS_PATTERN.exec(text)?.[1]);
  if (zShoot.shape.guaranteedHours.safeParse(hours).success) {
    return buildDailyUnit(hours);
  }
  const rateUnit = Object.keys(UNIT_PATTERNS).find((unit) => UNIT_PATTERNS[unit].test(text));
  return rateUnit ? { rateUnit, guaranteedHours: null } : null;
}

/**
 * Reads an amount with its unit, such as "187/10", "$154 for 12 hrs", "25/hr", "3252/3 days" or "100 flat".
 * @returns {?{ rateCents: number, rateUnit: string, guaranteedHours: ?number }} Null for any other
 *   text, including an amount without a unit and an `isAmbiguousQuote`.
 */
export function parseRateQuote(text) {
  const { amountText, unitText } = splitQuote(text);
  const rateCents = parseMoney(amountText);
  const unit = parseUnit(unitText);
  return rateCents === null || unit === null ? null : { rateCents, ...unit };
}

/** Returns true for "4500/3", which "days" or "hours" must follow before it can be read. */
export function isAmbiguousQuote(text) {
  const { amountText, unitText } = splitQuote(text);
  return unitText === AMBIGUOUS_UNIT_TEXT && parseMoney(amountText) !== null;
}

/** Returns the unit in which scale applies to `rate`: its period, or else an 8-hour day. */
export function getScaleUnit(rate) {
  return { rateUnit: hasPeriodRate(rate) ? rate.rateUnit : 'daily', guaranteedHours: null };
}

export function getScalePlusTenCents(scaleCents) {
  return multiplyCents(scaleCents, [SCALE_PLUS_TEN_PCT], PERCENT);
}

/** Returns true for "scale" and "scale+10". */
export function isScaleQuote(text) {
  return SCALE_PATTERN.test(normalizeText(text));
}

/** Returns the cents of "scale" or "scale+10", or null for any other text or a null `scaleCents`. */
export function parseScaleQuote(text, scaleCents) {
  const match = SCALE_PATTERN.exec(normalizeText(text));
  if (!match || scaleCents === null) {
    return null;
  }
  return match[1] ? getScalePlusTenCents(scaleCents) : scaleCents;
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
