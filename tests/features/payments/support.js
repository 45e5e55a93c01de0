import { calculatePaycheck } from '../../../src/domain/payments/paycheck';
import {
  buildMealBreak,
  buildPaycheckPayment,
  buildProduction,
  buildRecords,
  buildWrappedShoot,
} from '../../support/factories';
import { renderApp } from '../../support/renderApp';

export const TODAY = '2027-02-10';
// 12:00 on TODAY in Los Angeles.
export const NOW = '2027-02-10T20:00:00.000Z';

/** A $1,750.00 day on January 12, by default unpaid and 8 days late. Each option overrides fields. */
export function buildRow({ title = 'Harbor Lights', shoot, paycheck, payment } = {}) {
  const production = buildProduction({ title });
  const shootRecord = buildWrappedShoot({ productionId: production.id, ...shoot });
  const { id, updatedAt } = shootRecord;
  return {
    production,
    shoot: shootRecord,
    paycheck: { ...calculatePaycheck(shootRecord, { taxRatePct: 25 }), updatedAt, ...paycheck },
    payment: payment ? buildPaycheckPayment({ id, ...payment }) : null,
  };
}

export function buildExpectedRow(options) {
  return buildRow({ paycheck: { expectedDate: '2027-03-01' }, ...options });
}

/** A paid $1,810.00 day whose stub lacks its two meal penalties, $60.00. */
export function buildShortRow({ title, payment } = {}) {
  return buildRow({
    title,
    shoot: { mealBreaks: [buildMealBreak('12:00', '12:30')] },
    payment: { payStubGrossCents: 175000, ...payment },
  });
}

export function renderWithRows(path, rows, { records, ...options } = {}) {
  return renderApp(path, {
    now: NOW,
    records: { ...buildRecords(rows), ...records },
    ...options,
  });
}

export function renderPaycheck(row, options) {
  return renderWithRows(`/paycheck/${row.shoot.id}`, [row], options);
}
