import { formatScale, hasMealPenalties, hasNightPremium } from './describePayRules';
import { MINUTES_PER_HOUR } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { calculateFittingLine } from '../../../domain/pay/allowances';
import { hasFixedPay } from '../../../domain/pay/contracts';
import { getDayRateCents } from '../../../domain/pay/dayRate';
import { getPeriodUnit, hasPeriodRate } from '../../../domain/pay/periodUnits';
import { findMissedScaleCents, listScaleRates } from '../../../domain/pay/scale';
import { getOvertimeTerms, listOvertimeTiers } from '../../../domain/pay/tiers';
import { hasRuleOverrides } from '../../../domain/shoots/payTerms';
import { i18n } from '../../../i18n';
import { joinDetails } from '../../../i18n/joinDetails';

function translateSummary(key, values) {
  return i18n.t(`payRules.summary.${key}`, values);
}

/** "$28.05 an hour after 10 hours". A draft without a rate gives its contract's name. */
export function describeRateResult(draftShoot) {
  // A canceled shoot is described by its original pay terms.
  const shoot = { ...draftShoot, isCanceled: false };
  if (shoot.rateCents === null) {
    const contract = i18n.t(`common.contracts.${shoot.contractType}`);
    return translateSummary('contract', { contract });
  }
  if (hasFixedPay(shoot)) {
    return translateSummary(shoot.feeScope === 'job' ? 'jobFee' : 'fixed', {
      amount: formatMoney(getDayRateCents(shoot)),
    });
  }
  if (shoot.workType === 'fitting') {
    const { amountCents } = calculateFittingLine(shoot, 0);
    return translateSummary('fitting', { amount: formatMoney(amountCents) });
  }
  const terms = getOvertimeTerms(shoot);
  if (terms === null) {
    return translateSummary('periodOvertime');
  }
  const amount = formatMoney(terms.hourlyRateCents);
  return translateSummary('overtime', { amount, count: terms.afterHours });
}

function summarizeExtras(payRules) {
  const paysLateMeals = hasMealPenalties(payRules) || payRules.mealPremiumHours > 0;
  if (hasNightPremium(payRules)) {
    return translateSummary(paysLateMeals ? 'mealsAndNight' : 'nightOnly');
  }
  return translateSummary(paysLateMeals ? 'mealsOnly' : 'noExtras');
}

/** "2× after 12 h · Meal penalties and night premium" */
export function summarizePayRules(shoot) {
  if (hasFixedPay({ ...shoot, isCanceled: false })) {
    return translateSummary('noTimePay');
  }
  const [, doubleTime] = listOvertimeTiers({ ...shoot, rateCents: shoot.rateCents ?? 0 }, Infinity);
  return joinDetails([
    hasRuleOverrides(shoot) && translateSummary('changed'),
    doubleTime &&
      translateSummary('doubleTime', { hours: doubleTime.startMinute / MINUTES_PER_HOUR }),
    hasPeriodRate(shoot) &&
      translateSummary(`periodTier.${shoot.rateUnit}`, {
        factor: shoot.payRules.overtimeFactor,
        hours: getPeriodUnit(shoot).hours,
      }),
    shoot.payRules.weekendFactor > 1 &&
      translateSummary('weekend', { factor: shoot.payRules.weekendFactor }),
    summarizeExtras(shoot.payRules),
  ]);
}

/** Returns the note for a union rate below scale, or null. */
export function describeMissedScale(rates, shoot) {
  const scaleCents = shoot.rateCents === null ? null : findMissedScaleCents(rates, shoot);
  if (scaleCents === null) {
    return null;
  }
  const hasBudgetTiers = listScaleRates(rates, shoot).length > 1;
  return i18n.t(hasBudgetTiers ? 'editor.rate.belowLowBudgetScale' : 'editor.rate.belowScale', {
    scale: formatScale(scaleCents, shoot),
    role: i18n.t(`common.roles.${shoot.roleType}`).toLowerCase(),
  });
}
