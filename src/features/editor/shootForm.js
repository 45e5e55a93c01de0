import { z } from 'zod';

import {
  createMoneySchema,
  createNullableTextSchema,
  createTextSchema,
} from '../../components/form/fieldSchemas';
import { pickChangedFields } from '../../domain/collections';
import { MAX_AMOUNT_CENTS } from '../../domain/limits';
import { formatMoneyInput, formatWholeDollars } from '../../domain/money';
import { getShootChanges } from '../../domain/shoots/shootChanges';
import { pickShootTimes } from '../../domain/shoots/shootTimes';
import { validateRate } from '../../domain/shoots/shootValidation';
import { i18n } from '../../i18n';
import { shootTimesSchema } from '../../shared/times/shootTimesSchema';
import {
  createCoordinatesSchema,
  formatCoordinatesInput,
} from '../../shared/zone/coordinatesSchema';

const MIN_YEAR = 1880;
const MAX_YEAR = 2100;

const yearSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? null : Number(text)))
  .refine(
    (year) => year === null || (Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR),
    i18n.t('shoots.errors.invalidYear', { minYear: MIN_YEAR, maxYear: MAX_YEAR }),
  );

const productionSchema = z.object({
  id: z.string().nullable(),
  title: createTextSchema({ requiredMessage: i18n.t('shoots.errors.titleRequired') }),
  year: yearSchema,
  studio: createNullableTextSchema(),
  payrollCompany: createNullableTextSchema(),
  externalId: z.string().nullable(),
});

export const rateSchema = z
  .object({
    rate: createMoneySchema({
      requiredMessage: i18n.t('shoots.errors.rate_not_positive'),
      allowsNegative: true,
    }),
    rateUnit: z.string(),
  })
  .transform(({ rate, rateUnit }) => ({ rateCents: rate, rateUnit }))
  .superRefine((rate, context) => {
    const code = validateRate(rate);
    if (code) {
      const maxAmount = formatWholeDollars(MAX_AMOUNT_CENTS);
      const message = i18n.t(`shoots.errors.${code}`, { maxAmount });
      context.addIssue({ code: 'custom', path: ['rate'], message });
    }
  });

const bookingSchema = z
  .object({
    production: productionSchema,
    roleType: z.string(),
    contractType: z.string(),
    locationLabel: createTextSchema(),
    coordinates: createCoordinatesSchema(),
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

/** Its output is the `fields` of `saveShoot`. An intersection reports the errors of every part. */
export const shootFormSchema = bookingSchema.and(shootTimesSchema).and(rateSchema);

/** Returns the form values of a production other than its title. `production` may be null. */
export function getProductionDetailValues(production) {
  return {
    id: production?.id ?? null,
    year: String(production?.year ?? ''),
    studio: production?.studio ?? '',
    payrollCompany: production?.payrollCompany ?? '',
    externalId: production?.externalId ?? null,
  };
}

export function getRateValues({ rateCents, rateUnit }) {
  return { rate: formatMoneyInput(rateCents), rateUnit };
}

export function getLocationValues(shoot) {
  return { locationLabel: shoot.locationLabel, coordinates: formatCoordinatesInput(shoot) };
}

export function getFormValues({ shoot, production }) {
  return {
    production: { title: production?.title ?? '', ...getProductionDetailValues(production) },
    roleType: shoot.roleType,
    contractType: shoot.contractType,
    ...pickShootTimes(shoot),
    ...getRateValues(shoot),
    ...getLocationValues(shoot),
  };
}

/**
 * Returns the `updateShoot` changes of an edit, so that the fields which the actor left alone keep
 * whatever has arrived in `latestRow` since the form opened with `initialRow`.
 */
export function getEditChanges({ production, ...shootFields }, initialRow, latestRow) {
  const isOtherProduction = production.id !== initialRow.production.id;
  const productionChanges = pickChangedFields(production, initialRow.production);
  return {
    ...getShootChanges(shootFields, initialRow.shoot, latestRow.shoot),
    production: isOtherProduction ? production : { ...latestRow.production, ...productionChanges },
  };
}
