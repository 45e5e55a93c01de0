import { multiplyCents } from '../../arithmetic';
import { CENTS_PER_DOLLAR, parseMoney } from '../../money';
import { parseRateQuote } from '../../shoots/rateQuote';
import { normalizeText } from '../../text';

const BLANK_PATTERN = /^(?:\$? *[-–—]*|n\/?a|none|null)$/i;
const CURRENCY_NAME_PATTERN = /\busd|usd\b|\bus(?=\$)|dollars/gi;
// Three fraction digits could be a thousands group, so only four or more are rounded to cents.
const LONG_FRACTION_PATTERN = /^\$?(\d{1,9})[.,](\d{4,})$/;
const PAID_PATTERN =
  /^(?:1|y|yes|x|true|paid|paid in full|pd|short|received|deposited|cleared|cash|[✓✔✅☑])\W*$/;
const UNPAID_PATTERN =
  /^(?:0|n|no|false|unpaid|not (?:yet|paid|received).*|pending|waiting|awaiting.*|owed|due|late|overdue|expected|outstanding|invoiced|tbd|[?☐❌])\W*$/;
const ROLE_PATTERNS = {
  stand_in: /\b(?:stand.?in|si|photo.?double)\b/,
  stunt: /\bstunts?\b/,
  background: /\b(?:background|bg|extra|atmosphere)\b/,
  principal:
    /\b(?:principal|principle|lead|supporting|day.?player|co.?star|guest.?star|series regular|recurring)\b/,
};

/** True for an empty cell and for what people type in place of one, such as "-" and "n/a". */
export function isBlankCell(cell) {
  return BLANK_PATTERN.test(cell);
}

/** Returns the signed cents in a cell, or null. */
export function parseAmountCell(cell) {
  const text = cell
    .replace(CURRENCY_NAME_PATTERN, '')
    .replace(/(\d)['’](?=\d{3})/g, '$1')
    .replace(/^\$? *\((.*)\)$/, '-$1')
    .trim();
  const match = LONG_FRACTION_PATTERN.exec(text);
  return match
    ? multiplyCents(CENTS_PER_DOLLAR, [Number(`${match[1]}.${match[2]}`)])
    : parseMoney(text);
}

/** Returns the `parseRateQuote` result of a cell, or null. A plain amount is per `defaultUnit`. */
export function parseRateCell(cell, defaultUnit) {
  const rateCents = parseAmountCell(cell);
  return rateCents === null
    ? parseRateQuote(cell)
    : { rateCents, rateUnit: defaultUnit, guaranteedHours: null };
}

/** Returns true for "yes" or "paid", false for "no" or "pending", and null for anything else. */
export function parsePaidCell(cell) {
  const text = normalizeText(cell);
  if (UNPAID_PATTERN.test(text)) {
    return false;
  }
  return PAID_PATTERN.test(text) ? true : null;
}

export function parseRoleCell(cell) {
  const text = normalizeText(cell);
  return Object.keys(ROLE_PATTERNS).find((roleType) => ROLE_PATTERNS[roleType].test(text)) ?? null;
}
