import { buildDay, buildMealBreak, buildRecords } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const TODAY = '2027-02-10';
// 12:00 on TODAY in Los Angeles.
const NOW = '2027-02-10T20:00:00.000Z';

/** A $1,750.00 day on January 12, by default unpaid and 8 days late. Each option overrides fields. */
export function buildTitledDay({ title = 'Harbor Lights', ...options } = {}) {
  return buildDay({ production: { title }, paycheck: {}, ...options });
}

export function buildExpectedDay(options) {
  return buildTitledDay({ paycheck: { expectedDate: '2027-03-01' }, ...options });
}

/** A paid $1,810.00 day whose stub lacks its two meal penalties, $60.00. */
export function buildShortDay({ payment, ...options } = {}) {
  return buildTitledDay({
    shoot: { mealBreaks: [buildMealBreak('12:00', '12:30')] },
    payment: { payStubGrossCents: 175000, ...payment },
    ...options,
  });
}

export function renderWithDays(path, days, { records, ...options } = {}) {
  return renderApp(path, { now: NOW, records: { ...buildRecords(days), ...records }, ...options });
}

export function renderDayCheck(day, options) {
  return renderWithDays(`/paycheck/${day.shoot.id}`, [day], options);
}
