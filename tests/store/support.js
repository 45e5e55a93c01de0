import { calculatePaycheck } from '../../src/domain/payments/paycheck';
import { createTestClient } from '../support/createTestClient';
import {
  buildPaycheck,
  buildPaycheckPayment,
  buildProduction,
  buildWrappedShoot,
} from '../support/factories';

export const PRODUCTION = buildProduction({ title: 'Café Niño', payrollCompany: 'Marquee' });
export const SHOOT = buildWrappedShoot({ productionId: PRODUCTION.id });
export const PAYCHECK = buildPaycheck(calculatePaycheck(SHOOT, { taxRatePct: 25 }));
export const PAYMENT = buildPaycheckPayment({ id: SHOOT.id });

/** Resolves with a client that holds one $1,750.00 shoot. `records` replaces whole collections. */
export async function createClientWithShoot(records) {
  const client = await createTestClient({
    records: { productions: [PRODUCTION], shoots: [SHOOT], paychecks: [PAYCHECK], ...records },
  });
  return { ...client, getPaycheck: () => client.store.getState().paychecks[SHOOT.id] };
}
