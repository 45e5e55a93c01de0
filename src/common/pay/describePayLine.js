import { formatDuration } from './formatDuration';
import { groupBy } from '../../domain/collections';
import { MINUTES_PER_HOUR } from '../../domain/dates';
import { formatRate, formatMoney, formatShortMoney } from '../../domain/money';
import { countMealPenalties } from '../../domain/pay/mealPenalties';
import { isRetainedLine } from '../../domain/pay/payEdits';
import { getPayLineType } from '../../domain/pay/payLines';
import { getPeriodUnit } from '../../domain/pay/periodUnits';
import { i18n } from '../../i18n';

// Three minutes are 0.05 hours. No smaller step has a finite decimal form.
const EXACT_DECIMAL_STEP_MINUTES = 3;
const NO_BREAK_SPACE = '\u00a0';

/** Returns decimal hours if they are exact ("1.5 h"), else hours and minutes ("1 h 10 min"). */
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
  return formatProduct(formatExactHours(minutes), formatRate(hourlyRateCents), factor);
}

function describeDailyPay({ minutes, dayRateCents, factor, extraMinutes, hourlyRateCents }) {
  const dayRate = formatProduct(formatMoney(dayRateCents), factor);
  if (extraMinutes) {
    const extraPay = describeHourlyPay({ minutes: extraMinutes, hourlyRateCents, factor });
    return formatSum([dayRate, extraPay]);
  }
  return factor === 1
    ? i18n.t('pay.captions.baseDay', { count: minutes / MINUTES_PER_HOUR })
    : dayRate;
}

function describePeriodPay({ periodRateCents, rateUnit, factor }) {
  const { dayCount } = getPeriodUnit({ rateUnit });
  return formatProduct(`${formatMoney(periodRateCents)} ÷${NO_BREAK_SPACE}${dayCount}`, factor);
}

function describeBaseLine(quantities) {
  const { fixedPayType } = quantities;
  if (fixedPayType) {
    const caption = i18n.t(`pay.captions.${fixedPayType === 'flat' ? 'flat' : 'oneDay'}`);
    return { title: i18n.t(`pay.lines.${fixedPayType}`), caption };
  }
  if ('periodRateCents' in quantities) {
    const title = i18n.t(`pay.lines.periodPay.${quantities.rateUnit}`);
    return { title, caption: describePeriodPay(quantities) };
  }
  return 'dayRateCents' in quantities
    ? { title: i18n.t('pay.lines.base'), caption: describeDailyPay(quantities) }
    : { title: i18n.t('pay.lines.hourlyPay'), caption: describeHourlyPay(quantities) };
}

function describeCancellation({ dayRateCents, pct }) {
  return formatProduct(formatMoney(dayRateCents), i18n.t('pay.captions.percent', { percent: pct }));
}

function describeGoldenTime({ hourCount, dayRateCents }) {
  return formatProduct(formatDuration(hourCount * MINUTES_PER_HOUR), formatMoney(dayRateCents));
}

function describeMealPenalty({ intervalIndex, intervalMinutes, stepsCents }) {
  if (!stepsCents) {
    return i18n.t('pay.captions.allPenalties');
  }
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
  // Each term gets its own text line, so that the text does not wrap inside a product.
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
  switch (getPayLineType(line)) {
    case 'cancellation':
      return describeCancellation(quantities);
    case 'overtime':
    case 'double_time':
    case 'travel_overtime':
    case 'fitting':
      return describeHourlyPay(quantities);
    case 'meal_premium':
      return i18n.t('pay.captions.mealPremium', { amount: describeHourlyPay(quantities) });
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

function getTitle(line) {
  if (getPayLineType(line) === 'meal_penalty') {
    return i18n.t('pay.lines.countedMealPenalty', { count: countMealPenalties([line]) });
  }
  if (line.id === 'overtime' && line.quantities.periodHours) {
    return i18n.t('pay.lines.periodOvertime', { hours: line.quantities.periodHours });
  }
  return line.label ?? i18n.t(`pay.lines.${line.id}`);
}

/** Returns a pay line's `title`, and as `caption` the arithmetic of its calculated amount. */
export function describePayLine(line) {
  if (isRetainedLine(line)) {
    return {
      title: i18n.t(`pay.lines.${line.id}`),
      caption: i18n.t('pay.captions.noLongerCalculated'),
    };
  }
  if (line.id !== 'base') {
    return { title: getTitle(line), caption: getCaption(line) };
  }
  const { dayType } = line.quantities;
  const { title, caption } = describeBaseLine(line.quantities);
  return { title: dayType ? i18n.t(`pay.lines.${dayType}`, { title }) : title, caption };
}
