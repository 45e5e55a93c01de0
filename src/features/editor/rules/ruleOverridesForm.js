import { z } from 'zod';

import { zPayRules } from '../../../api/schemas';
import { createMoneySchema } from '../../../components/form/fieldSchemas';
import { getMaxItemCount } from '../../../domain/limits';
import {
  formatMoneyInput,
  formatPlainMoney,
  parseDecimal,
  parseMoney,
} from '../../../domain/money';
import { getMinOvertimeHours } from '../../../domain/pay/dayRate';
import { resolvePayRules } from '../../../domain/pay/payRules';
import { hasPeriodRate } from '../../../domain/pay/periodUnits';
import { WEEKLY_DOUBLE_AFTER_HOURS } from '../../../domain/pay/weekTotals';
import { i18n } from '../../../i18n';

const { overtimeAfterHours, roundingIncrementMinutes, nightPremiumPct, mealPenaltyStepsCents } =
  zPayRules.shape;
const LIST_SEPARATOR_PATTERN = /[\s,;/$]+/;
// Rejects "1,000" and "7,05", which would otherwise be split into two amounts at the comma.
const LEADING_ZERO_PATTERN = /^0\d/;

/** Creates the schema of a typed integer. An empty field gives `emptyValue`, if there is one. */
function createIntegerSchema(integerSchema, emptyValue) {
  const { minValue, maxValue } = integerSchema;
  return z.string().transform((text, context) => {
    if (text.trim() === '' && emptyValue !== undefined) {
      return emptyValue;
    }
    const value = parseDecimal(text);
    if (!integerSchema.safeParse(value).success) {
      const message = i18n.t('payRules.overrides.invalidInteger', { minValue, maxValue });
      context.addIssue({ code: 'custom', message });
    }
    return value;
  });
}

const penaltyStepsSchema = z
  .string()
  .transform((text) =>
    text
      .split(LIST_SEPARATOR_PATTERN)
      .filter(Boolean)
      .map((amount) => (LEADING_ZERO_PATTERN.test(amount) ? null : parseMoney(amount))),
  )
  .refine(
    (steps) => mealPenaltyStepsCents.safeParse(steps).success,
    i18n.t('payRules.overrides.invalidSteps', { count: getMaxItemCount(mealPenaltyStepsCents) }),
  );

const fieldsSchema = z.object({
  overtimeAfterHours: createIntegerSchema(overtimeAfterHours),
  doubleAfterHours: createIntegerSchema(zPayRules.shape.doubleAfterHours.unwrap(), null),
  roundingIncrementMinutes: createIntegerSchema(roundingIncrementMinutes, 1),
  mealPenaltyStepsCents: penaltyStepsSchema,
  nightPremiumPct: createIntegerSchema(nightPremiumPct, 0),
  lateNightPremiumPct: createIntegerSchema(zPayRules.shape.lateNightPremiumPct, 0),
  mileageCentsPerMile: createMoneySchema().transform((cents) => cents ?? 0),
  guaranteeIncludesOvertime: z.boolean(),
});

/** Creates the schema of the rules of `shoot`. Its output has every field of `ruleOverrides`. */
export function createRulesSchema(shoot) {
  const minHours = getMinOvertimeHours(shoot);
  // A period rate has no daily overtime threshold, and its form has no such field.
  const hasOrderedTiers = (rules) =>
    hasPeriodRate(shoot) || (rules.doubleAfterHours ?? Infinity) >= rules.overtimeAfterHours;
  return fieldsSchema
    .refine((rules) => rules.overtimeAfterHours >= minHours, {
      path: ['overtimeAfterHours'],
      message: i18n.t('payRules.overrides.overtimeTooEarly', { hours: minHours }),
    })
    .refine(hasOrderedTiers, {
      path: ['doubleAfterHours'],
      message: i18n.t('payRules.overrides.doubleTimeTooEarly'),
    });
}

/** Returns the rules that `shoot` has without its overrides. */
export function getContractRules(rates, shoot) {
  const rules = resolvePayRules(rates, { ...shoot, ruleOverrides: {} }, shoot);
  return hasPeriodRate(shoot) ? { ...rules, doubleAfterHours: WEEKLY_DOUBLE_AFTER_HOURS } : rules;
}

export function getRuleValues(rules) {
  return {
    overtimeAfterHours: String(rules.overtimeAfterHours),
    doubleAfterHours: String(rules.doubleAfterHours ?? ''),
    roundingIncrementMinutes: String(rules.roundingIncrementMinutes),
    mealPenaltyStepsCents: rules.mealPenaltyStepsCents.map(formatPlainMoney).join(', '),
    nightPremiumPct: String(rules.nightPremiumPct),
    lateNightPremiumPct: String(rules.lateNightPremiumPct),
    mileageCentsPerMile: formatMoneyInput(rules.mileageCentsPerMile),
    guaranteeIncludesOvertime: rules.guaranteeIncludesOvertime,
  };
}
