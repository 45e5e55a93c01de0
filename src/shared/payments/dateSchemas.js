import { z } from 'zod';

import { getYear } from '../../domain/dates';
import { i18n } from '../../i18n';

// The years that the server accepts.
const MIN_YEAR = 2000;
const MAX_YEAR = 2100;

const dateSchema = z
  .string()
  .refine(
    (date) => getYear(date) >= MIN_YEAR && getYear(date) <= MAX_YEAR,
    i18n.t('payments.validation.dateOutOfRange', { minYear: MIN_YEAR, maxYear: MAX_YEAR }),
  );

/** Creates the schema of a date that is `today` or earlier. */
export function createPastDateSchema(today) {
  return dateSchema.refine((date) => date <= today, i18n.t('payments.validation.futureDate'));
}

/** Creates the schema of a Day's expected date. */
export function createExpectedDateSchema({ shoot }) {
  return dateSchema.refine(
    (date) => date >= shoot.date,
    i18n.t('payments.validation.expectedBeforeShoot'),
  );
}
