import { randomUUID } from 'node:crypto';

import { getRelativeDate, START_TIMESTAMP, TIME_ZONE } from './time';
import { createDevUser } from '../../dev/backend/createDevUser';
import { seedDemoRecords } from '../../dev/demo/seedDemoAccount';
import { calculatePaycheck } from '../../src/domain/payments/paycheck';
import { calculateZoneFields, listStudioZones } from '../../src/domain/zone/studioZone';
import {
  buildPaycheckPayment,
  buildProduction,
  buildShoot,
  buildWrappedShoot,
} from '../../tests/support/factories';
import { RATES } from '../../tests/support/rates';

export const PASSWORD = 'e2e-password';

const DEFAULT_TAX_RATE_PCT = 25;

export function createEmail() {
  return `actor-${randomUUID().slice(0, 8)}@example.com`;
}

async function findOrBuildProduction(user, overrides) {
  const production = buildProduction(overrides);
  const savedProductions = await user.fetchRecords('productions');
  return savedProductions.find(({ title }) => title === production.title) ?? production;
}

function addZoneFields(shoot) {
  return { ...shoot, ...calculateZoneFields(shoot, listStudioZones(RATES, shoot.contractType)) };
}

function buildCalculatedPaycheck(shoot, overrides) {
  const taxRatePct = overrides?.taxRatePct ?? DEFAULT_TAX_RATE_PCT;
  return { ...calculatePaycheck(shoot, { taxRatePct }), updatedAt: shoot.updatedAt, ...overrides };
}

function buildFullPayment({ id, takeHomeCents }, overrides) {
  const receivedDate = getRelativeDate(0);
  return buildPaycheckPayment({ id, receivedDate, receivedCents: takeHomeCents, ...overrides });
}

/**
 * Pushes a shoot, dated today by default, and returns `{ production, shoot, paycheck, payment }`.
 * Each option overrides fields of its record; pass `{}` for the defaults.
 * @param {object} [options] The shoot's fields, and:
 * @param {object} [options.production] A saved production with the same title is reused.
 * @param {object} [options.paycheck] Adds the calculated paycheck. The shoot is then a wrapped
 *   $1,750.00 day by default.
 * @param {object} [options.payment] Adds the paycheck and its payment, received today by default.
 */
async function seedShoot(user, options = {}) {
  const {
    production: productionFields,
    paycheck: paycheckFields,
    payment: paymentFields,
    ...shootFields
  } = options;
  const hasPaycheck = Boolean(paycheckFields ?? paymentFields);
  const production = await findOrBuildProduction(user, productionFields);
  const fields = { productionId: production.id, date: getRelativeDate(0), ...shootFields };
  const shoot = addZoneFields(hasPaycheck ? buildWrappedShoot(fields) : buildShoot(fields));
  const paycheck = hasPaycheck ? buildCalculatedPaycheck(shoot, paycheckFields) : null;
  const payment = paymentFields ? buildFullPayment(paycheck, paymentFields) : null;

  await user.pushRecords({
    productions: [production],
    shoots: [shoot],
    paychecks: paycheck ? [paycheck] : [],
    paycheckPayments: payment ? [payment] : [],
  });
  return { production, shoot, paycheck, payment };
}

/** Creates a verified account on its Pro trial. The result also has `createDevUser`'s API calls. */
export async function createAccount({ email = createEmail(), displayName } = {}) {
  const createUser = () =>
    createDevUser(process.env.E2E_API_URL, { email, password: PASSWORD, displayName });
  const user = await createUser();
  return {
    ...user,
    id: user.session.account.id,
    email,
    password: PASSWORD,
    // Each device gets its own session, so signing out in the app does not revoke the test's.
    createSession: async () => (await createUser()).session,
    expireTrial: () => user.setTrialEnd(new Date(getRelativeDate(-2))),
    seedShoot: (options) => seedShoot(user, options),
    seedDemoRecords: (now = START_TIMESTAMP) => seedDemoRecords(user, { now, timeZone: TIME_ZONE }),
  };
}
