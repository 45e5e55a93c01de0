import { isDateCell } from './dateCells';
import { multiplyCents } from '../../arithmetic';
import { MINUTES_PER_HOUR } from '../../dates';
import { CENTS_PER_DOLLAR, parseMoney } from '../../money';
import { parseRateQuote } from '../../shoots/rateQuote';
import { normalizeText } from '../../text';

const BLANK_PATTERN = /^(?:\$? *[-–—]*|n\/?a|none|null)$/i;
const CURRENCY_NAME_PATTERN = /\busd|usd\b|\bus(?=\$)|dollars/gi;
// Three fraction digits could be a thousands group, so only four or more are rounded to cents.
const LONG_FRACTION_PATTERN = /^\$?(\d{1,9})[.,](\d{4,})$/;
const HOURS_PATTERN =
  /^(\d{1,3})(?:([.,]\d+)|(?::| ?h(?:rs?|ours?)? ?)([0-5]\d)(?::00| ?m(?:ins?)?)?)? ?(?:h|hrs?|hours?)?\.?$/i;
const PAID_PATTERN =
  /^(?:1|y|yes|x|true|paid|fully paid|pd|received|deposited|cleared|cash|[✓✔✅☑])(?: in full)?\W*(?:(?:by |via |in )?(?:che(?:ck|que)(?: #?\d+)?|cash|venmo|zelle|paypal|dd|direct deposit)\W*)?$/;
const UNPAID_PATTERN =
  /^(?:0|n|no|nope|false|owed|late|invoiced|tbd|[?☐❌✗✘]|(?:unpaid|not (?:yet|paid|received)|pending|waiting|awaiting|still|due|overdue|expected|outstanding)\b.*)\W*$/;
const PARTIAL_PATTERN = /^(?:paid\W+(?:in )?)?(?:part(?:ly|ial|ially)?|half|short|underpaid)\b/;
// In a column that also says "Paid", these are the stages before it.
const WORK_STATUS_PATTERN = /^(?:booked|confirmed|worked|wrapped|done|completed?|submitted|sent)$/;
const PAID_PREFIX_PATTERN =
  /^(?:paid|pd|yes|y|received|rec'?d|deposited|cleared)\b\W*(?:in full\W*)?(?:on )?/;
const UNPAID_PHRASE_PATTERN =
  /(?:\bnot|\bnever|n['’]t) (?:yet |been )*paid|\b(?:unpaid|no (?:check|pay(?:ment)?) yet|owed|owes? me|(?:awaiting|waiting (?:on|for)) (?:\w+ )?(?:check|pay))/i;
const PAYMENT_WORD_PATTERN = /\b(?:paid|received|payment)\b|^(?:partial|pending|overdue)$/i;
const TOTAL_PATTERN =
  /^(?:\S+ )?(?:(?:sub-?)?totals?|sum|ytd)(?: (?:for .+|gross|net|pay|paid|earned|earnings|income|ytd|q?\d+))*:?$/i;
const INCOME_KINDS = new Map([
  ['residual', 'residual'],
  ['holding fee', 'holding_fee'],
  ['use fee', 'use_fee'],
  ['other income', 'other'],
  ['per diem or reimbursement', 'reimbursement'],
]);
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

/** True for "Total", "March total" and "Total for 2026", but not for the film "Total Recall". */
export function isTotalCell(cell) {
  return TOTAL_PATTERN.test(cell);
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

/**
 * Reads a payment status, such as "Unpaid", "Partly paid", "Paid 3/23/26" or a date alone.
 * @returns {?{ isPaid?: boolean, isPartial?: boolean, dateText?: string }}
 */
export function parseStatusCell(cell) {
  const text = normalizeText(cell);
  if (PARTIAL_PATTERN.test(text)) {
    return { isPartial: true };
  }
  const isPaid = WORK_STATUS_PATTERN.test(text) ? false : parsePaidCell(text);
  if (isPaid !== null) {
    return { isPaid };
  }
  const dateText = text.replace(PAID_PREFIX_PATTERN, '').replace(/[).]+$/, '');
  return isDateCell(dateText) ? { dateText, ...(dateText !== text && { isPaid: true }) } : null;
}

/** Returns the status that free text states in words about payment. "Yes" and a date state none. */
export function findPaymentPhrase(cell) {
  if (UNPAID_PHRASE_PATTERN.test(cell)) {
    return { isPaid: false };
  }
  return PAYMENT_WORD_PATTERN.test(cell) ? parseStatusCell(cell) : null;
}

/** Returns the hours in "12", "12.5 hrs" or "12:30", or null. */
export function parseHoursCell(cell) {
  const [isMatch, whole, fraction = '', minutes = 0] = HOURS_PATTERN.exec(cell) ?? [];
  return isMatch ? Number(whole + fraction.replace(',', '.')) + minutes / MINUTES_PER_HOUR : null;
}

/** Returns the payment kind of a cell that names income without a day, such as "Residual", or null. */
export function parseIncomeKind(cell) {
  return INCOME_KINDS.get(cell.toLowerCase().replace(/s$| (?:check|payment)$/, '')) ?? null;
}

export function parseRoleCell(cell) {
  const text = normalizeText(cell);
  return Object.keys(ROLE_PATTERNS).find((roleType) => ROLE_PATTERNS[roleType].test(text)) ?? null;
}
