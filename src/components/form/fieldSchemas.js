import { z } from 'zod';

import { MAX_AMOUNT_CENTS, MAX_TEXT_LENGTH } from '../../domain/limits';
import { formatMoneyInput, formatWholeDollars, parseDecimal, parseMoney } from '../../domain/money';
import { i18n } from '../../i18n';

// NUL and unpaired surrogates, which text copied from a PDF can contain and the server rejects.
const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/**
 * Creates the schema of a `TextField`. Its output is trimmed.
 * @param {{ requiredMessage?: string, maxLength?: number }} [options] Without `requiredMessage`
 *   the text may be empty.
 */
export function createTextSchema({ requiredMessage, maxLength = MAX_TEXT_LENGTH } = {}) {
  const schema = z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_PATTERN, ''))
    .trim()
    .max(maxLength, i18n.t('common.validation.tooLong', { maxLength }));
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** Creates the schema of a `TextField` whose output is null when it is empty. */
export function createNullableTextSchema() {
  return createTextSchema().transform((text) => text || null);
}

/**
 * Creates the schema of a `MoneyField`. Its output is cents.
 * @param {{ requiredMessage?: string, allowsNegative?: boolean }} [options] Without
 *   `requiredMessage` an empty field gives null.
 */
export function createMoneySchema({ requiredMessage, allowsNegative = false } = {}) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const cents = parseMoney(text);
      const message = text === '' ? requiredMessage : findAmountError(cents, allowsNegative);
      if (message) {
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }
      return cents;
    });
}

/** Returns the text of a `MoneyField`, which is empty if `cents` is null or undefined. */
export function formatMoneyField(cents = null) {
  return cents === null ? '' : formatMoneyInput(cents);
}

/** Creates the schema of a `TextField` for a number that `numberSchema` accepts. */
export function createDecimalSchema(numberSchema, invalidMessage) {
  return z
    .string()
    .transform((text) => parseDecimal(text))
    .refine((value) => numberSchema.safeParse(value).success, invalidMessage);
}

function findAmountError(cents, allowsNegative) {
  if (cents === null) {
    return i18n.t('common.validation.invalidAmount');
  }
  if (cents < 0 && !allowsNegative) {
    return i18n.t('common.validation.negativeAmount');
  }
  if (Math.abs(cents) > MAX_AMOUNT_CENTS) {
    return i18n.t('common.validation.amountTooLarge', {
      maxAmount: formatWholeDollars(MAX_AMOUNT_CENTS),
    });
  }
  return null;
}
