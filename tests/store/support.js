import { createTestClient } from '../support/createTestClient';
import {
  buildPaycheck,
  buildPayment,
  buildProduction,
  buildWrappedShoot,
} from '../support/factories';

export const PRODUCTION = buildProduction({ title: 'Café Niño', payrollCompany: 'Marquee' });
export const SHOOT = buildWrappedShoot({ productionId: PRODUCTION.id });
export const PAYCHECK = buildPaycheck({ id: SHOOT.id });
export const PAYMENT = buildPayment({ productionId: PRODUCTION.id, shootIds: [SHOOT.id] });

/** Resolves with a client that holds one $1,750.00 shoot. `records` replaces whole collections. */
export function createClientWithShoot(records) {
  return createTestClient({
    records: { productions: [PRODUCTION], shoots: [SHOOT], paychecks: [PAYCHECK], ...records },
  });
}
