import { z } from 'zod';

import { zShoot } from '../../api/schemas';
import { formatMoneyField } from '../../components/form/fieldSchemas';
import { MAX_AMOUNT_CENTS } from '../../domain/limits';
import { formatWholeDollars, parseMoney } from '../../domain/money';
import {
  isAmbiguousQuote,
  isScaleQuote,
  parseRateQuote,
  parseScaleQuote,
  validateRate,
} from '../../domain/shoots/rateQuote';
import { i18n } from '../../i18n';

/** @typedef {{ rateUnits: string[], allowsGuarantee: boolean }} AllowedUnits */

export const { minValue: MIN_GUARANTEED_HOURS, maxValue: MAX_GUARANTEED_HOURS } =
  zShoot.shape.guaranteedHours.unwrap();

function translateError(code, values) {
  return i18n.t(`editor.errors.${code}`, values);
}

function describeParseError(text) {
  if (text.trim() === '') {
    return translateError('rate_not_positive');
  }
  if (isAmbiguousQuote(text)) {
    return i18n.t('payRules.rate.daysOrHours.error');
  }
  if (isScaleQuote(text)) {
    return i18n.t('payRules.rate.scaleUnknown');
  }
  const hourRange = { minHours: MIN_GUARANTEED_HOURS, maxHours: MAX_GUARANTEED_HOURS };
  return text.includes('/')
    ? translateError('invalidQuote', hourRange)
    : i18n.t('common.validation.invalidAmount');
}

/** Returns `{ rate }`, or the `{ message, field }` of the first error. */
function parseRateValues({ rate: text, rateUnit, guaranteedHours, scaleCents }, allowedUnits) {
  const rate = parseRateQuote(text) ?? {
    rateCents: parseScaleQuote(text, scaleCents) ?? parseMoney(text),
    rateUnit,
    guaranteedHours: allowedUnits.allowsGuarantee ? guaranteedHours : null,
  };
  if (rate.rateCents === null) {
    return { field: 'rate', message: describeParseError(text) };
  }
  const code = validateRate(rate);
  if (code) {
    const maxAmount = formatWholeDollars(MAX_AMOUNT_CENTS);
    return { field: 'rate', message: translateError(code, { maxAmount }) };
  }
  if (rate.guaranteedHours !== null && !allowedUnits.allowsGuarantee) {
    const count = rate.guaranteedHours;
    return { field: 'rate', message: translateError('guaranteeNotAllowed', { count }) };
  }
  if (!allowedUnits.rateUnits.includes(rate.rateUnit)) {
    return { field: 'rateUnit', message: translateError(`unitNotAllowed.${rate.rateUnit}`) };
  }
  return { rate };
}

/**
 * Creates the schema of `RateFields`. Its output is `{ rateCents, rateUnit, guaranteedHours }`.
 * @param {(formValues: object) => AllowedUnits} getAllowedUnits
 */
export function createRateSchema(getAllowedUnits) {
  return z.looseObject({ rate: z.string() }).transform((values, context) => {
    const { rate, field, message } = parseRateValues(values, getAllowedUnits(values));
    if (!rate) {
      context.addIssue({ code: 'custom', path: [field], message });
      return z.NEVER;
    }
    return rate;
  });
}

/**
 * Returns the form values of a rate, whose `rateCents` may be null. `scaleCents` is set only while
 * the text is "scale" or "scale+10".
 */
export function getRateValues({ rateCents, rateUnit, guaranteedHours }) {
  return {
    rate: formatMoneyField(rateCents),
    rateUnit,
    guaranteedHours,
    scaleCents: null,
  };
}
