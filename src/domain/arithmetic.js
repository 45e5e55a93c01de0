// Multipliers become fixed-point integers with nine decimal digits.
const FIXED_POINT_SCALE = 1e9;

export const PERCENT = 100;

/**
 * Returns cents × each multiplier ÷ divisor, rounded half up (away from zero) once. BigInt keeps
 * the intermediate product exact beyond 2^53.
 * @param {number} cents An integer.
 * @param {number[]} multipliers Non-negative decimals.
 * @param {number} divisor A positive integer.
 */
export function multiplyCents(cents, multipliers, divisor = 1) {
  if (!Number.isSafeInteger(cents)) {
    throw new TypeError(`cents must be an integer, received ${cents}`);
  }
  let numerator = BigInt(Math.abs(cents));
  let denominator = BigInt(divisor);
  for (const multiplier of multipliers) {
    numerator *= BigInt(Math.round(multiplier * FIXED_POINT_SCALE));
    denominator *= BigInt(FIXED_POINT_SCALE);
  }
  const magnitude = (2n * numerator + denominator) / (2n * denominator);
  return Number(cents < 0 ? -magnitude : magnitude);
}

/** Returns `value` as a whole percentage of `total`, rounded down, so 100 means reached. */
export function calculateProgressPct(value, total) {
  return Math.floor((value * PERCENT) / total);
}

export function roundUpToMultiple(value, increment) {
  return Math.ceil(value / increment) * increment;
}

export function clampNumber(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the middle value, or the mean of the two middle values of an even count. */
export function calculateMedian(values) {
  const sortedValues = new Float64Array(values).sort();
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/** Returns share `index` of `totalCents` in `count` shares, which differ by at most 1 and sum to it. */
export function getShareCents(totalCents, count, index) {
  return Math.floor(totalCents / count) + (index < totalCents % count ? 1 : 0);
}
