import { randomUUID } from 'node:crypto';

import { getRelativeDate, START_TIMESTAMP, TIME_ZONE } from './time';
import { createDevUser } from '../../dev/backend/createDevUser';
import { seedDemoRecords } from '../../dev/demo/seedDemoAccount';
import { calculatePay } from '../../src/domain/pay/calculatePay';
import { calculateTakeHome } from '../../src/domain/pay/takeHome';
import { calculateZoneFields, listStudioZones } from '../../src/domain/zone/studioZone';
import {
  buildPaycheck,
  buildPayment,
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

function buildFullPayment(shoot, overrides) {
  const { takeHomeCents } = calculateTakeHome(calculatePay(shoot).grossCents, DEFAULT_TAX_RATE_PCT);
  return buildPayment({
    productionId: shoot.productionId,
    shootIds: [shoot.id],
    receivedDate: getRelativeDate(0),
    receivedCents: takeHomeCents,
    ...overrides,
  });
}

/**
 * Pushes a shoot, dated today by default, and returns `{ production, shoot, paycheck, payment }`.
 * Each option overrides fields of its record; pass `{}` for the defaults.
 * @param {object} [options] The shoot's fields, and:
 * @param {object} [options.production] A saved production with the same title is reused.
 * @param {object} [options.paycheck] Adds a paycheck. The shoot is then a wrapped
 *   $1,750.00 day by default.
 * @param {object} [options.payment] Adds a payment, received today by default, for the same day.
 */
async function seedShoot(user, options = {}) {
  const {
    production: productionFields,
    paycheck: paycheckFields,
    payment: paymentFields,
    ...shootFields
  } = options;
  const isWrapped = Boolean(paycheckFields ?? paymentFields);
  const production = await findOrBuildProduction(user, productionFields);
  const fields = { productionId: production.id, date: getRelativeDate(0), ...shootFields };
  const shoot = addZoneFields(isWrapped ? buildWrappedShoot(fields) : buildShoot(fields));
  const paycheck = paycheckFields ? buildPaycheck({ id: shoot.id, ...paycheckFields }) : null;
  const payment = paymentFields ? buildFullPayment(shoot, paymentFields) : null;

  await user.pushRecords({
    productions: [production],
    shoots: [shoot],
    paychecks: paycheck ? [paycheck] : [],
    payments: payment ? [payment] : [],
  });
  return { production, shoot, paycheck, payment };
}

/**
 * Creates a verified account on its Pro trial, or signs in to the existing one with `email`. The
 * result also has `createDevUser`'s API calls.
 */
export async function createAccount(email = createEmail()) {
  const createUser = () => createDevUser(process.env.E2E_API_URL, { email, password: PASSWORD });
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
