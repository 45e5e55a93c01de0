import { z } from 'zod';

import { zProduction } from '../../api/schemas';
import { createNullableTextSchema, createTextSchema } from '../../components/form/fieldSchemas';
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

export const productionSchema = z.object({
  title: createTextSchema({ requiredMessage: i18n.t('editor.errors.titleRequired') }),
  year: yearSchema,
  studio: createNullableTextSchema(),
  payrollCompany: createNullableTextSchema(),
  externalId: z.string().nullable(),
});

/** Returns the input of `productionSchema` for `production`, which may be null. */
export function getProductionValues(production) {
  return {
    title: production?.title ?? '',
    year: String(production?.year ?? ''),
    studio: production?.studio ?? '',
    payrollCompany: production?.payrollCompany ?? '',
    externalId: production?.externalId ?? null,
  };
}
