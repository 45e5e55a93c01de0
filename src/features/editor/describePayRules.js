import { MINUTES_PER_HOUR } from '../../domain/dates';
import { formatMoney, formatShortMoney } from '../../domain/money';
import { BASE_DAY_HOURS } from '../../domain/pay/dayRate';
import { MEAL_DEADLINE_MINUTES, MEAL_PENALTY_STEP_MINUTES } from '../../domain/pay/mealPenalties';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

function translateRule(key, values) {
  return i18n.t(`shoots.payRules.${key}`, values);
}

/** `sentences` maps each i18n key under `id` to its values, or to false to omit the sentence. */
function buildRule(id, icon, sentences) {
  const text = Object.entries(sentences)
    .filter(([, values]) => values)
    .map(([key, values]) => translateRule(`${id}.${key}`, values))
    .join(' ');
  return { id, icon, title: translateRule(`${id}.title`), text };
}

function getOvertimeValues({ overtimeFactor, overtimeAfterHours, doubleAfterHours }) {
  return {
    factor: overtimeFactor,
    overtimeHours: overtimeAfterHours,
    doubleHours: doubleAfterHours,
  };
}

function hasNightPremium({ nightPremiumPct, lateNightPremiumPct }) {
  return nightPremiumPct > 0 || lateNightPremiumPct > 0;
}

function describeOvertime(payRules) {
  const { roundingIncrementMinutes, overtimeCapScaleMultiple, scaleRateCents } = payRules;
  return buildRule('overtime', 'time-outline', {
    text: getOvertimeValues(payRules),
    rounding: roundingIncrementMinutes > 1 && { minutes: roundingIncrementMinutes },
    cap: overtimeCapScaleMultiple !== null && {
      factor: payRules.overtimeFactor,
      amount: formatShortMoney(Math.round(overtimeCapScaleMultiple * scaleRateCents)),
    },
  });
}

function describeMeals({ mealPenaltyStepsCents, maxUnpaidMealMinutes }) {
  return buildRule('meals', 'restaurant-outline', {
    text: {
      hours: MEAL_DEADLINE_MINUTES / MINUTES_PER_HOUR,
      minutes: MEAL_PENALTY_STEP_MINUTES,
      amounts: mealPenaltyStepsCents.map(formatShortMoney).join(', '),
    },
    unpaid: maxUnpaidMealMinutes === null && {},
    unpaidLimit: maxUnpaidMealMinutes !== null && { minutes: maxUnpaidMealMinutes },
  });
}

function describeNightPremium(payRules) {
  const { nightPremiumPct: percent, lateNightPremiumPct: latePercent } = payRules;
  return buildRule('nightPremium', 'moon-outline', {
    [percent === latePercent ? 'flat' : 'tiered']: { percent, latePercent },
    includesOvertime: payRules.nightPremiumIncludesOvertime && {},
  });
}

/** Returns `{ id, icon, title, text }` for each rule that pays under `payRules`. */
export function describePayRules(payRules) {
  const { goldenTimeAfterHours, forcedCallCapCents, fittingMinimumMinutes } = payRules;
  return [
    buildRule('dayRate', 'sunny-outline', {
      text: { hours: BASE_DAY_HOURS },
      scale: { amount: formatShortMoney(payRules.scaleRateCents) },
    }),
    describeOvertime(payRules),
    goldenTimeAfterHours !== null &&
      buildRule('goldenTime', 'star-outline', { text: { hours: goldenTimeAfterHours } }),
    describeMeals(payRules),
    hasNightPremium(payRules) && describeNightPremium(payRules),
    forcedCallCapCents !== null &&
      buildRule('forcedCall', 'alarm-outline', {
        text: { amount: formatShortMoney(forcedCallCapCents) },
      }),
    buildRule('fitting', 'shirt-outline', {
      [payRules.fittingHourly ? 'hourly' : 'flat']: { minutes: fittingMinimumMinutes },
    }),
    buildRule('mileage', 'car-outline', {
      text: { amount: formatMoney(payRules.mileageCentsPerMile) },
    }),
  ].filter(Boolean);
}

/** "1.5× after 8 h, 2× after 12 h · night pay" */
export function summarizePayRules(payRules) {
  return joinDetails([
    translateRule('summary.overtime', getOvertimeValues(payRules)),
    hasNightPremium(payRules) && translateRule('summary.nightPremium'),
  ]);
}
