import { zodResolver } from '@hookform/resolvers/zod';
import isEqual from 'lodash.isequal';
import { z } from 'zod';

import { zShoot } from '../../api/schemas';
import { getProductionValues, productionSchema } from '../../common/productions/productionForm';
import { createRateSchema, getRateValues } from '../../common/rates/rateForm';
import { shootTimesSchema } from '../../common/times/shootTimesSchema';
import {
  createCoordinatesSchema,
  formatCoordinatesInput,
} from '../../common/zone/coordinatesSchema';
import { createTextSchema } from '../../components/form/fieldSchemas';
import { formatShortDate } from '../../domain/dateFormat';
import { MAX_NOTE_LENGTH } from '../../domain/limits';
import { isPastBooking } from '../../domain/shoots/booking';
import { needsFeeScope } from '../../domain/shoots/jobFee';
import { getAllowedUnits, pickRules } from '../../domain/shoots/payTerms';
import { pickShootTimes } from '../../domain/times/shootTimes';
import { validateShootTimes } from '../../domain/times/timeValidation';
import { i18n } from '../../i18n';

const feeScopeSchema = z
  .looseObject({})
  .transform((values) => (needsFeeScope(values) ? { feeScope: values.feeScope } : {}));

/** Its output has a `feeScope`, null until the actor chooses one, only if the booking needs one. */
export const rateSchema = createRateSchema(getAllowedUnits).and(feeScopeSchema);

/** The fields that are selected from options. Parsing the form's values with it cannot fail. */
export const choicesSchema = zShoot.pick({
  roleType: true,
  contractType: true,
  budgetTierPct: true,
  ruleOverrides: true,
  workType: true,
  isTentative: true,
  workState: true,
});

const textSchema = z
  .object({
    production: productionSchema,
    locationLabel: createTextSchema(),
    coordinates: createCoordinatesSchema(),
    notes: createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
  })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));

// `and` validates every part even if another fails, so the form shows all errors at once.
const untimedShootSchema = choicesSchema.and(textSchema).and(rateSchema);
const shootSchema = untimedShootSchema.and(shootTimesSchema);

/**
 * Creates the resolver of a saved shoot's form. Its output is `{ production, fields }`. It omits the
 * times and the pin unless the actor edited them: a sync merge can leave the saved times invalid,
 * and the form shows the saved pin rounded.
 */
export function createEditResolver(initialShoot) {
  return (values, ...parameters) => {
    const keepsTimes = isEqual(pickShootTimes(values), pickShootTimes(initialShoot));
    const keepsPin = values.coordinates === formatCoordinatesInput(initialShoot);
    const schema = (keepsTimes ? untimedShootSchema : shootSchema).transform(
      ({ production, lat, lng, ...fields }) => ({
        production,
        fields: keepsPin ? fields : { ...fields, lat, lng },
      }),
    );
    return zodResolver(schema)(values, ...parameters);
  };
}

function findDatesError(values) {
  if (values.dates.length === 0) {
    return i18n.t('editor.errors.dayRequired');
  }
  const hasValidTimes = (date) => validateShootTimes({ ...values, date }).length === 0;
  // If the times are invalid on the first date, the time fields already show the error.
  const invalidDate =
    hasValidTimes(values.date) && values.dates.find((date) => !hasValidTimes(date));
  return invalidDate
    ? i18n.t('editor.errors.timesInvalidOnDate', { date: formatShortDate(invalidDate) })
    : null;
}

function findFeeScopeError(values) {
  const { feeScope, rateCents } = rateSchema.safeParse(values).data ?? {};
  const count = values.dates.length;
  if (feeScope === null) {
    return i18n.t('payRules.rate.jobFee.required');
  }
  return feeScope === 'job' && rateCents < count
    ? i18n.t('payRules.rate.jobFee.tooSmall', { count })
    : null;
}

function findPaidDateError(paidDate, dates, today) {
  if (paidDate < dates[0]) {
    return i18n.t('editor.errors.paidTooEarly');
  }
  return paidDate > today ? i18n.t('editor.errors.paidInFuture') : null;
}

/** Creates the schema of a new shoot's form. Its output is the booking that `bookDays` takes. */
export function createBookingSchema(today) {
  const daysSchema = z.looseObject({ dates: z.array(z.string()) }).transform((values, context) => {
    const { dates, isAlreadyPaid } = values;
    const paidDate = isAlreadyPaid && isPastBooking(values, today) ? values.paidDate : null;
    const messages = {
      dates: findDatesError(values),
      feeScope: findFeeScopeError(values),
      paidDate: paidDate && findPaidDateError(paidDate, dates, today),
    };
    for (const [name, message] of Object.entries(messages)) {
      if (message) {
        context.addIssue({ code: 'custom', path: [name], message });
      }
    }
    return { dates, paidDate };
  });
  return shootSchema.and(daysSchema);
}

/** The form keeps `date` equal to `dates[0]`. While `dates` is empty, `date` keeps its last value. */
export function getFormValues(shoot, production) {
  const { roleType, workType, isTentative, workState, locationLabel, notes } = shoot;
  return {
    ...pickShootTimes(shoot),
    ...pickRules(shoot),
    ...getRateValues(shoot),
    production: getProductionValues(production),
    dates: [shoot.date],
    coordinates: formatCoordinatesInput(shoot),
    feeScope: null,
    isAlreadyPaid: false,
    paidDate: null,
    roleType,
    workType,
    isTentative,
    workState,
    locationLabel,
    notes,
  };
}
