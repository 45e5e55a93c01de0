import { buildDay } from '../../support/factories';

export const NOW = '2027-03-01T12:00:00-08:00';

/** A $1,750.00 day of January 12, with no paycheck record. */
export function buildOverdueDay(options) {
  return { ...buildDay({ paycheck: {}, ...options }), paycheck: null };
}

/** The same day, overdue from March 16. */
export function buildExpectedDay() {
  return buildDay({ paycheck: { expectedDate: '2027-03-01' } });
}

export function buildTomorrowDay(shoot) {
  return buildDay({ shoot: { date: '2027-03-02', ...shoot } });
}
