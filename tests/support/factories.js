import { RATES } from './rates';
import { buildPayRules } from '../../src/domain/pay/payRules';
import { MEAL_BREAK_DEFAULTS, RECORD_DEFAULTS } from '../../src/domain/recordDefaults';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let idCount = 0;

/** Returns a valid UUID that is unique within the test file. */
export function createTestId() {
  idCount += 1;
  return `fac70000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildRecord(collection, fields) {
  const commonFields = { id: createTestId(), updatedAt: CREATED_AT, deletedAt: null };
  return { ...commonFields, changedAtByField: {}, ...RECORD_DEFAULTS[collection], ...fields };
}

export function buildProfile(overrides) {
  return buildRecord('profiles', { displayName: 'Riley Park', taxRatePct: 25, ...overrides });
}

export function buildProduction(overrides) {
  return buildRecord('productions', { title: 'Harbor Lights', ...overrides });
}

export function buildMealBreak(start, end, overrides) {
  return { ...MEAL_BREAK_DEFAULTS, id: `meal_${start}`, start, end, ...overrides };
}

/** A $1,000 principal booking with no wrap. `payRules` follows its contract, role and date. */
export function buildShoot(overrides) {
  const shoot = buildRecord('shoots', {
    productionId: createTestId(),
    roleType: 'principal',
    contractType: 'standard',
    date: '2027-01-12',
    timeZone: 'America/Los_Angeles',
    callTime: '07:00',
    rateCents: 100000,
    rateUnit: 'daily',
    ...overrides,
  });
  return { ...shoot, payRules: shoot.payRules ?? buildPayRules(RATES, shoot) };
}

/** A 12-hour day that pays $1,750.00. */
export function buildWrappedShoot(overrides) {
  return buildShoot({
    wrapTime: '19:30',
    mealBreaks: [buildMealBreak('13:00', '13:30')],
    ...overrides,
  });
}

export function buildAdjustment(overrides) {
  return {
    id: 'smoke',
    label: 'Smoke',
    amountCents: 1400,
    isBaseRateAdjustment: true,
    ...overrides,
  };
}

/** Pass the shoot's `id`. */
export function buildPaycheck(overrides) {
  return buildRecord('paychecks', overrides);
}

/** A check with the take-home of `buildWrappedShoot()` and no stub. Pass its `shootIds`. */
export function buildPayment(overrides) {
  const fields = { receivedDate: '2027-01-19', receivedCents: 131250, taxRatePct: 25 };
  return buildRecord('payments', { ...fields, ...overrides });
}

export function buildExpense(overrides) {
  const fields = { date: '2027-01-12', category: 'classes', amountCents: 26000 };
  return buildRecord('expenses', { ...fields, ...overrides });
}

export function buildFollowUp(overrides) {
  return buildRecord('followUps', {
    shootId: createTestId(),
    at: '2027-02-03T18:00:00.000Z',
    method: 'call',
    recipient: 'payroll',
    ...overrides,
  });
}

export function buildWardrobeItem(overrides) {
  const fields = { shootId: createTestId(), name: 'Navy peacoat' };
  return buildRecord('wardrobeItems', { ...fields, ...overrides });
}

export function buildContact(overrides) {
  return buildRecord('contacts', { name: 'Dana Whitfield', category: 'casting', ...overrides });
}

export function buildAttachment({ id = createTestId(), ...overrides } = {}) {
  return buildRecord('attachments', {
    id,
    kind: 'call_sheet',
    name: 'Call sheet.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 240000,
    remoteUrl: `/files/${id}`,
    createdAt: CREATED_AT,
    ...overrides,
  });
}

export function buildGoal(overrides) {
  return buildRecord('goals', { id: '2027-01', targetCents: 600000, ...overrides });
}

export function buildBudgetCategory(overrides) {
  const fields = { month: '2027-01', name: 'Rent', plannedCents: 180000 };
  return buildRecord('budgetCategories', { ...fields, ...overrides });
}

/**
 * Builds a Day. Each option overrides fields of its record. `paycheck` and `payment` add that
 * record, and make the shoot a wrapped $1,750.00 day by default.
 */
export function buildDay({ shoot, production, paycheck, payment } = {}) {
  const productionRecord = buildProduction(production);
  const productionId = productionRecord.id;
  const shootFields = { productionId, ...shoot };
  const shootRecord =
    paycheck || payment ? buildWrappedShoot(shootFields) : buildShoot(shootFields);
  return {
    shoot: shootRecord,
    production: productionRecord,
    paycheck: paycheck ? buildPaycheck({ id: shootRecord.id, ...paycheck }) : null,
    payments: payment
      ? [buildPayment({ productionId, shootIds: [shootRecord.id], ...payment })]
      : [],
    hasFitting: false,
    periodShoots: [],
  };
}

/** Converts results of `buildDay` to the `records` option of `createTestClient`. */
export function buildRecords(days) {
  const listRecords = (key) => [...new Set(days.flatMap((day) => day[key] ?? []))];
  return {
    productions: listRecords('production'),
    shoots: listRecords('shoot'),
    paychecks: listRecords('paycheck'),
    payments: listRecords('payments'),
  };
}
