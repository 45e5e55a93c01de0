import { z } from 'zod';

import { createMoneySchema, createTextSchema } from '../../components/form/fieldSchemas';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../domain/dates';
import { parseDecimal } from '../../domain/money';
import { i18n } from '../../i18n';

const requiredMessage = i18n.t('common.validation.amountRequired');
const notPositiveMessage = i18n.t('common.validation.amountNotPositive');
const labelSchema = createTextSchema({ requiredMessage: i18n.t('common.validation.nameRequired') });

export const calculatedLineSchema = z.object({
  amountCents: createMoneySchema({ requiredMessage }),
});

export const adjustmentSchema = z.object({
  label: labelSchema,
  amountCents: createMoneySchema({ requiredMessage }).pipe(z.number().positive(notPositiveMessage)),
  isBaseRateAdjustment: z.boolean(),
});

/** The iOS decimal keypad has no minus key, so `isNegative` sets the sign. A typed minus does too. */
export const customLineSchema = z
  .object({
    label: labelSchema,
    amountCents: createMoneySchema({ requiredMessage, allowsNegative: true }).refine(
      (cents) => cents !== 0,
      notPositiveMessage,
    ),
    isNegative: z.boolean(),
  })
  .transform(({ label, amountCents, isNegative }) => ({
    label,
    amountCents: isNegative ? -Math.abs(amountCents) : amountCents,
  }));

const durationPartSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? 0 : parseDecimal(text)))
  .pipe(z.number(i18n.t('pay.errors.invalidNumber')).min(0, i18n.t('pay.errors.invalidNumber')));

/** Takes `hours` and `minutes` as text and returns `{ fittingMinutes }`. */
export const fittingSchema = z
  .object({ hours: durationPartSchema, minutes: durationPartSchema })
  .transform(({ hours, minutes }) => ({
    fittingMinutes: Math.round(hours * MINUTES_PER_HOUR + minutes),
  }))
  .refine(({ fittingMinutes }) => fittingMinutes > 0 && fittingMinutes <= MINUTES_PER_DAY, {
    path: ['hours'],
    error: i18n.t('pay.errors.fittingOutOfRange'),
  });
