import { MINUTES_PER_HOUR } from '../../../domain/dates';
import { formatMoney, formatShortMoney } from '../../../domain/money';
import { getForcedCallCapCents } from '../../../domain/pay/allowances';
import { hasFixedPay, isUnionContract } from '../../../domain/pay/contracts';
import {
  getGuaranteedHours,
  hasQuotedHours,
  includesGuaranteeOvertime,
} from '../../../domain/pay/dayRate';
import { getDailyOvertimeCapCents } from '../../../domain/pay/hourlyRate';
import {
  MEAL_DEADLINE_MINUTES,
  MEAL_GRACE_MINUTES,
  MEAL_PENALTY_STEP_MINUTES,
} from '../../../domain/pay/mealPenalties';
import { getPeriodUnit, hasPeriodRate } from '../../../domain/pay/periodUnits';
import { listScaleRates } from '../../../domain/pay/scale';
import { getWeeklyDoubleTimeMinute } from '../../../domain/pay/weekTotals';
import { i18n } from '../../../i18n';

const MEAL_DEADLINE_HOURS = MEAL_DEADLINE_MINUTES / MINUTES_PER_HOUR;

/** `sentences` maps each i18n key under `id` to its values, or to false to omit the sentence. */
function buildRule(id, icon, sentences) {
  const text = Object.entries(sentences)
    .filter(([, values]) => values)
    .map(([key, values]) => i18n.t(`payRules.${id}.${key}`, values))
    .join(' ');
  return { id, icon, title: i18n.t(`payRules.${id}.title`), text };
}

export function hasNightPremium({ nightPremiumPct, lateNightPremiumPct }) {
  return nightPremiumPct > 0 || lateNightPremiumPct > 0;
}

export function hasMealPenalties({ mealPenaltyStepsCents }) {
  return mealPenaltyStepsCents.some((stepCents) => stepCents > 0);
}

/** "$1,283 a day", "$4,785 a week" */
export function formatScale(scaleCents, shoot) {
  const unit = hasPeriodRate(shoot) ? shoot.rateUnit : 'daily';
  return i18n.t(`editor.rate.amount.${unit}`, { amount: formatShortMoney(scaleCents) });
}

function getScaleSentences(rates, shoot) {
  const scaleRates = listScaleRates(rates, shoot);
  return {
    scale: scaleRates.length === 1 && { scale: formatScale(scaleRates[0], shoot) },
    budgetScale: scaleRates.length > 1 && {
      amounts: scaleRates.slice(0, -1).map(formatShortMoney).join(', '),
      scale: formatScale(scaleRates.at(-1), shoot),
    },
  };
}

function listDailyRules(rates, shoot) {
  const { payRules } = shoot;
  const { overtimeFactor: factor, doubleAfterHours } = payRules;
  const hours = getGuaranteedHours(shoot);
  const overtimeHours = Math.max(hasQuotedHours(shoot) ? hours : 0, payRules.overtimeAfterHours);
  return [
    buildRule('dayRate', 'sunny-outline', {
      text: { count: hours },
      straightTime: hours < overtimeHours && {},
      includesOvertime: includesGuaranteeOvertime(shoot) &&
        hours > payRules.overtimeAfterHours && { hours: payRules.overtimeAfterHours },
      ...getScaleSentences(rates, shoot),
    }),
    buildRule('overtime', 'time-outline', {
      daily: { factor, hours: overtimeHours },
      double: doubleAfterHours !== null && { hours: Math.max(overtimeHours, doubleAfterHours) },
      noDouble: doubleAfterHours === null && {},
      ...getRoundingSentence(payRules),
      cap: payRules.overtimeCapScaleMultiple !== null && {
        factor,
        amount: formatShortMoney(getDailyOvertimeCapCents(payRules)),
      },
    }),
  ];
}

function listPeriodRules(rates, shoot) {
  const { rateUnit } = shoot;
  const { hours, capRule } = getPeriodUnit(shoot);
  const { overtimeFactor: factor, [capRule]: capCents } = shoot.payRules;
  const doubleHours = getWeeklyDoubleTimeMinute(shoot) / MINUTES_PER_HOUR;
  return [
    buildRule(`periodRate.${rateUnit}`, 'calendar-outline', {
      text: {},
      ...getScaleSentences(rates, shoot),
    }),
    buildRule('overtime', 'time-outline', {
      [rateUnit]: { factor, hours },
      double: doubleHours !== Infinity && { hours: doubleHours },
      ...getRoundingSentence(shoot.payRules),
      periodCap: capCents !== null && { rate: formatScale(capCents, shoot) },
    }),
  ];
}

function getRoundingSentence({ roundingIncrementMinutes: minutes }) {
  return minutes === MINUTES_PER_HOUR
    ? { wholeHours: {} }
    : { rounding: minutes > 1 && { minutes } };
}

function describeMeals({ payRules, contractType }) {
  const { mealPenaltyStepsCents, mealPremiumHours, maxUnpaidMealMinutes } = payRules;
  const hasPenalties = hasMealPenalties(payRules);
  return buildRule('meals', 'restaurant-outline', {
    text: hasPenalties && {
      hours: MEAL_DEADLINE_HOURS,
      minutes: MEAL_PENALTY_STEP_MINUTES,
      amounts: mealPenaltyStepsCents.map(formatShortMoney).join(', '),
    },
    grace: hasPenalties && isUnionContract(contractType) && { minutes: MEAL_GRACE_MINUTES },
    premium: mealPremiumHours > 0 && { hours: MEAL_DEADLINE_HOURS, count: mealPremiumHours },
    none: !hasPenalties && mealPremiumHours === 0 && {},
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

function listTimedRules(rates, shoot) {
  const { payRules } = shoot;
  const { goldenTimeAfterHours, travelOvertimeFactor, weekendFactor } = payRules;
  const forcedCallCapCents = getForcedCallCapCents(shoot);
  return [
    ...(hasPeriodRate(shoot) ? listPeriodRules(rates, shoot) : listDailyRules(rates, shoot)),
    weekendFactor > 1 &&
      buildRule('weekend', 'calendar-outline', { text: { factor: weekendFactor } }),
    goldenTimeAfterHours !== null &&
      buildRule('goldenTime', 'star-outline', { text: { hours: goldenTimeAfterHours } }),
    describeMeals(shoot),
    hasNightPremium(payRules) && describeNightPremium(payRules),
    travelOvertimeFactor !== null &&
      buildRule('travelTime', 'bus-outline', { text: { factor: travelOvertimeFactor } }),
    payRules.changeOutExemptMinutes > 0 &&
      buildRule('changeOut', 'exit-outline', {
        text: { minutes: payRules.changeOutExemptMinutes },
      }),
    forcedCallCapCents !== null &&
      buildRule('forcedCall', 'alarm-outline', {
        text: { amount: formatShortMoney(forcedCallCapCents) },
      }),
    buildRule('fitting', 'shirt-outline', {
      [payRules.fittingHourly ? 'hourly' : 'flat']: { minutes: payRules.fittingMinimumMinutes },
    }),
  ];
}

/** Returns `{ id, icon, title, text }` for each pay rule of `shoot`. Its `rateCents` may be null. */
export function describePayRules(rates, shoot) {
  const { mileageCentsPerMile } = shoot.payRules;
  const fixedPayKind = shoot.rateUnit === 'flat' ? 'flat' : shoot.workType;
  const wageRules = hasFixedPay({ ...shoot, isCanceled: false })
    ? [buildRule('fixedPay', 'sunny-outline', { [fixedPayKind]: {}, extras: {} })]
    : listTimedRules(rates, shoot);
  return [
    ...wageRules,
    mileageCentsPerMile > 0 &&
      buildRule('mileage', 'car-outline', { text: { amount: formatMoney(mileageCentsPerMile) } }),
  ].filter(Boolean);
}
