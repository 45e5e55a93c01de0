import { removeInvisibleCharacters } from './text';

export const CENTS_PER_DOLLAR = 100;
const CENT_DIGIT_COUNT = 2;
const RATE_CENT_FRACTION_DIGIT_COUNT = 2;
const MINUS_SIGN = '−';
const COMPACT_UNIT_RATIO = 1000;
const COMPACT_DECIMAL_LIMIT = 10;

const SIGN_PATTERN = /^(\$?)\s*[-−–—]/;
const UNIT_PATTERN = /^\+?\s*\$?|[$%]$/g;
// Each pattern captures the integer digits and the fraction digits. The first match wins, so a
// comma before exactly three digits is a group separator.
const NUMBER_PATTERNS = [
  /^([1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:[. ]\d{3})+),(\d{1,2})$/,
  /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?$/,
];

function splitNumber(text) {
  const signedText = removeInvisibleCharacters(text).normalize('NFKC').trim();
  const digitText = signedText.replace(SIGN_PATTERN, '$1').replace(UNIT_PATTERN, '').trim();
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(digitText)).find(Boolean);
  if (!match) {
    return null;
  }
  return {
    isNegative: SIGN_PATTERN.test(signedText),
    integerDigits: match[1].replace(/\D/g, ''),
    fractionDigits: match[2] ?? '',
  };
}

function applySign(magnitude, isNegative) {
  return isNegative && magnitude !== 0 ? -magnitude : magnitude;
}

/** Returns the signed cents in a typed amount, or null when `text` is not an amount. */
export function parseMoney(text) {
  const parts = splitNumber(text);
  if (!parts || text.includes('%') || parts.fractionDigits.length > CENT_DIGIT_COUNT) {
    return null;
  }
  const cents = Number(parts.integerDigits + parts.fractionDigits.padEnd(CENT_DIGIT_COUNT, '0'));
  return Number.isSafeInteger(cents) ? applySign(cents, parts.isNegative) : null;
}

/** Returns the signed number in a typed percentage or distance ("22,5 %"), or null. */
export function parseDecimal(text) {
  // These values are below 1,000, so a comma is always the decimal separator.
  const parts = splitNumber(text.replace(',', '.'));
  if (!parts || text.includes('$')) {
    return null;
  }
  const magnitude = Number(`${parts.integerDigits}.${parts.fractionDigits}`);
  return Number.isFinite(magnitude) ? applySign(magnitude, parts.isNegative) : null;
}

function groupThousands(numberText) {
  return numberText.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

function addCurrencySign(magnitudeText, cents) {
  return `${cents < 0 ? MINUS_SIGN : ''}$${magnitudeText}`;
}

function roundToDollars(cents) {
  return Math.round(Math.abs(cents) / CENTS_PER_DOLLAR);
}

/** "-1750.00": the form that spreadsheets read as a number. */
export function formatPlainMoney(cents) {
  if (!Number.isSafeInteger(cents)) {
    throw new TypeError(`cents must be an integer, received ${cents}`);
  }
  const digits = String(Math.abs(cents)).padStart(CENT_DIGIT_COUNT + 1, '0');
  const sign = cents < 0 ? '-' : '';
  return `${sign}${digits.slice(0, -CENT_DIGIT_COUNT)}.${digits.slice(-CENT_DIGIT_COUNT)}`;
}

/** "1,750.00" */
export function formatMoneyInput(cents) {
  return groupThousands(formatPlainMoney(cents));
}

/** "$1,750.00", "−$25.00" */
export function formatMoney(cents) {
  return addCurrencySign(formatMoneyInput(cents).replace('-', ''), cents);
}

/** "$1,750", rounded to the nearest dollar. */
export function formatWholeDollars(cents) {
  const dollars = roundToDollars(cents);
  return addCurrencySign(groupThousands(String(dollars)), dollars === 0 ? 0 : cents);
}

/** "$25", "$7.50": exact, without a zero fraction. */
export function formatShortMoney(cents) {
  return cents % CENTS_PER_DOLLAR === 0 ? formatWholeDollars(cents) : formatMoney(cents);
}

/** "$125.00", "$27.125", "$0.725": a rate per hour or mile, whose `cents` may have a fraction. */
export function formatRate(cents) {
  const [wholeCents, fractionDigits] = cents.toFixed(RATE_CENT_FRACTION_DIGIT_COUNT).split('.');
  return formatMoney(Number(wholeCents)) + fractionDigits.replace(/0+$/, '');
}

function roundCompactValue(value) {
  return value < COMPACT_DECIMAL_LIMIT ? Math.round(value * 10) / 10 : Math.round(value);
}

/** "$786", "$2.9k", "$29k", "$1.2M" */
export function formatCompactMoney(cents) {
  const dollars = roundToDollars(cents);
  if (dollars < COMPACT_UNIT_RATIO) {
    return formatWholeDollars(cents);
  }
  const thousands = roundCompactValue(dollars / COMPACT_UNIT_RATIO);
  if (thousands < COMPACT_UNIT_RATIO) {
    return addCurrencySign(`${thousands}k`, cents);
  }
  return addCurrencySign(`${roundCompactValue(dollars / COMPACT_UNIT_RATIO ** 2)}M`, cents);
}
