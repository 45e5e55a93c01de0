import { z } from 'zod';

import { zProduction } from '../../api/schemas';
import {
  createDecimalSchema,
  createNullableTextSchema,
  createTextSchema,
} from '../../components/form/fieldSchemas';
import { i18n } from '../../i18n';

const { minValue: MIN_YEAR, maxValue: MAX_YEAR } = zProduction.shape.year.unwrap();

const yearSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : Number(text)))
  .refine(
    (year) => zProduction.shape.year.safeParse(year).success,
    i18n.t('editor.errors.invalidYear', { minYear: MIN_YEAR, maxYear: MAX_YEAR }),
  );

const netDaysSchema = zProduction.shape.invoiceNetDays.unwrap();

// Null means that the production pays by payroll.
const invoiceNetDaysSchema = z.preprocess(
  (text) => text?.replace(/^\s*net|days?\s*$/gi, '') ?? null,
  createDecimalSchema(
    netDaysSchema,
    i18n.t('payments.validation.dueDays', { maxDays: netDaysSchema.maxValue }),
  ).nullable(),
);

export const productionSchema = z.object({
  title: createTextSchema({ requiredMessage: i18n.t('editor.errors.titleRequired') }),
  year: yearSchema,
  studio: createNullableTextSchema(),
  payrollCompany: createNullableTextSchema(),
  invoiceNetDays: invoiceNetDaysSchema,
  externalId: z.string().nullable(),
});

/** Returns the input of `productionSchema` for `production`, which may be null. */
export function getProductionValues(production) {
  return {
    title: production?.title ?? '',
    year: String(production?.year ?? ''),
    studio: production?.studio ?? '',
    payrollCompany: production?.payrollCompany ?? '',
    invoiceNetDays: production?.invoiceNetDays?.toString() ?? null,
    externalId: production?.externalId ?? null,
  };
}
