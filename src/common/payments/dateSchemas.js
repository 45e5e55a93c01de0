import { z } from 'zod';

import { formatShortDate } from '../../domain/dateFormat';
import { getYear } from '../../domain/dates';
import { MAX_DATE, MIN_DATE } from '../../domain/limits';
import { i18n } from '../../i18n';

const dateSchema = z.string().refine(
  (date) => date >= MIN_DATE && date <= MAX_DATE,
  i18n.t('payments.validation.dateOutOfRange', {
    minYear: getYear(MIN_DATE),
    maxYear: getYear(MAX_DATE),
  }),
);

/** Creates the schema of a date that is `today` or earlier. */
export function createPastDateSchema(today) {
  return dateSchema.refine((date) => date <= today, i18n.t('payments.validation.futureDate'));
}

/** Creates the schema of a check's expected date, from its last Day. */
export function createExpectedDateSchema({ shoot }) {
  return dateSchema.refine(
    (date) => date >= shoot.date,
    i18n.t('payments.validation.expectedBeforeShoot', { date: formatShortDate(shoot.date) }),
  );
}
