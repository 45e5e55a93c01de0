import { formatDuration } from './formatDuration';
import { groupBy } from '../../domain/collections';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { formatHourlyRate, formatMoney, formatShortMoney } from '../../domain/money';
import { BASE_DAY_HOURS } from '../../domain/pay/dayRate';
import { getPayLineType } from '../../domain/pay/payLines';
import { i18n } from '../../i18n';

// Three minutes are 0.05 hours. No smaller step has a finite decimal form.
const EXACT_DECIMAL_STEP_MINUTES = 3;
const NO_BREAK_SPACE = '\u00a0';

/** "1.5 h", but "1 h 10 min": rounded hours would not multiply to the line's amount. */
function formatExactHours(minutes) {
  if (minutes % EXACT_DECIMAL_STEP_MINUTES !== 0) {
    return formatDuration(minutes);
  }
  return i18n.t('pay.duration.hours', { hours: minutes / MINUTES_PER_HOUR });
}

/** Omits a factor of 1. The no-break space keeps an operator with its operand. */
function formatProduct(...factors) {
  return factors.filter((factor) => factor !== 1).join(` ×${NO_BREAK_SPACE}`);
}

function formatSum(terms) {
  return terms.join(` +${NO_BREAK_SPACE}`);
}

function describeHourlyPay({ minutes, hourlyRateCents, factor = 1 }) {
  return formatProduct(formatExactHours(minutes), formatHourlyRate(hourlyRateCents), factor);
}

function describeBasePay(quantities) {
  const { dayRateCents, factor } = quantities;
  if (dayRateCents === undefined) {
    return describeHourlyPay(quantities);
  }
  if (factor === 1) {
    return i18n.t('pay.captions.baseDay', { hours: BASE_DAY_HOURS });
  }
  return formatProduct(formatMoney(dayRateCents), factor);
}

function describeGoldenTime({ hourCount, dayRateCents }) {
  return formatProduct(formatDuration(hourCount * MINUTES_PER_HOUR), formatMoney(dayRateCents));
}

function describeMealPenalty({ intervalIndex, intervalMinutes, stepsCents }) {
  const terms = [...groupBy(stepsCents, (cents) => cents)].map(([cents, equalSteps]) =>
    formatProduct(equalSteps.length, formatShortMoney(cents)).replace(' ', NO_BREAK_SPACE),
  );
  const values = { duration: formatDuration(intervalMinutes), steps: formatSum(terms) };
  return intervalIndex === 0
    ? i18n.t('pay.captions.penaltyAfterCall', values)
    : i18n.t('pay.captions.penaltyAfterMeal', values);
}

function describeNightPremium({ hourlyRateCents, termMinutes, termPcts, termFactors }) {
  const terms = termMinutes.map((minutes, index) =>
    formatProduct(
      describeHourlyPay({ minutes, hourlyRateCents }),
      i18n.t('pay.captions.percent', { percent: termPcts[index] }),
      termFactors[index],
    ),
  );
  // One term a line: a sum of products is misread when it wraps inside a product.
  return terms.join(`\n+${NO_BREAK_SPACE}`);
}

function describeMileage({ miles, factor, centsPerMile }) {
  const distance = i18n.t('pay.captions.miles', { miles: miles.toFixed(1) });
  return formatProduct(distance, factor, formatMoney(centsPerMile));
}

function describeAdjustment({ adjustmentCents, factor }) {
  if (factor === 1) {
    return i18n.t('pay.captions.adjustment');
  }
  return formatProduct(formatMoney(adjustmentCents), factor);
}

function getCaption(line) {
  const { quantities } = line;
  // An edited line stays after its rule stops paying, and its quantities are then stale.
  if (line.isEdited && line.calculatedCents === 0) {
    return i18n.t('pay.captions.noLongerCalculated');
  }
  switch (getPayLineType(line)) {
    case 'base':
      return describeBasePay(quantities);
    case 'overtime':
    case 'double_time':
    case 'fitting':
      return describeHourlyPay(quantities);
    case 'golden_time':
      return describeGoldenTime(quantities);
    case 'meal_penalty':
      return describeMealPenalty(quantities);
    case 'night_premium':
      return describeNightPremium(quantities);
    case 'mileage':
      return describeMileage(quantities);
    case 'adjustment':
      return describeAdjustment(quantities);
    case 'forced_call':
      return i18n.t('pay.captions.forcedCall', { amount: formatShortMoney(quantities.capCents) });
    default:
      return i18n.t(line.amountCents < 0 ? 'pay.captions.deduction' : 'pay.captions.extraPay');
  }
}

function getTitle({ id, kind, label, quantities }) {
  if (label !== null) {
    return label;
  }
  if (kind === 'meal_penalty') {
    return i18n.t('pay.lines.mealPenalty', { count: quantities.stepsCents.length });
  }
  if (kind === 'base') {
    return i18n.t('dayRateCents' in quantities ? 'pay.lines.dayRate' : 'pay.lines.hourlyPay');
  }
  return i18n.t(`pay.lines.${id}`);
}

/** Returns a pay line's `title`, and as `caption` the arithmetic of its calculated amount. */
export function describePayLine(line) {
  return { title: getTitle(line), caption: getCaption(line) };
}
