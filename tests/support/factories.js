import { RATES } from './rates';
import { buildPayRules } from '../../src/domain/pay/payRules';

const CREATED_AT = '2027-01-01T00:00:00.000Z';

let idCount = 0;

/** Returns a valid UUID that is unique within the test file. */
export function createTestId() {
  idCount += 1;
  return `fac70000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function buildRecord(fields, overrides) {
  return { id: createTestId(), updatedAt: CREATED_AT, deletedAt: null, ...fields, ...overrides };
}

export function buildProfile(overrides) {
  const fields = {
    displayName: 'Riley Park',
    photoUrl: null,
    reelUrl: null,
    taxRatePct: 25,
    theme: 'system',
    defaultRates: [],
    customStudioZone: null,
  };
  return buildRecord(fields, overrides);
}

export function buildProduction(overrides) {
  const fields = {
    title: 'Harbor Lights',
    year: null,
    studio: null,
    externalId: null,
    payrollCompany: null,
  };
  return buildRecord(fields, overrides);
}

export function buildMealBreak(start, end, overrides) {
  return { start, end, isPaid: false, ...overrides };
}

/** A $1,000 principal booking with no wrap. `payRules` follows its contract, role and date. */
export function buildShoot(overrides) {
  const fields = {
    productionId: createTestId(),
    roleType: 'principal',
    contractType: 'standard',
    date: '2027-01-12',
    timeZone: 'America/Los_Angeles',
    callTime: '07:00',
    wrapTime: null,
    wrapsNextDay: false,
    checkInAt: null,
    mealBreaks: [],
    locationLabel: '',
    lat: null,
    lng: null,
    inZone: null,
    milesOutside: null,
    rateCents: 100000,
    rateUnit: 'daily',
    isCanceled: false,
    dayType: 'regular',
    isForcedCall: false,
    fittingMinutes: 0,
    adjustments: [],
  };
  const shoot = buildRecord(fields, overrides);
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

export function buildPayLine({ amountCents = 100000, ...overrides } = {}) {
  return {
    id: 'base',
    kind: 'base',
    label: null,
    amountCents,
    isEdited: false,
    calculatedCents: amountCents,
    quantities: { minutes: 480, dayRateCents: 100000, factor: 1 },
    ...overrides,
  };
}

/** The paycheck of `buildWrappedShoot()`. Pass the shoot's `id`. */
export function buildPaycheck(overrides) {
  const overtimeLine = buildPayLine({
    id: 'overtime',
    kind: 'overtime',
    amountCents: 75000,
    quantities: { minutes: 240, hourlyRateCents: 12500, factor: 1.5 },
  });
  const fields = {
    workedMinutes: 720,
    payLines: [buildPayLine(), overtimeLine],
    grossCents: 175000,
    takeHomeCents: 131250,
    taxRatePct: 25,
    expectedDate: '2027-01-19',
    isExpectedDateEdited: false,
    dueDays: 14,
  };
  return buildRecord(fields, overrides);
}

/** A received payment. Pass the shoot's `id`. */
export function buildPaycheckPayment(overrides) {
  const fields = {
    receivedDate: '2027-01-19',
    receivedCents: 131250,
    payStubGrossCents: null,
    isShortfallDismissed: false,
  };
  return buildRecord(fields, overrides);
}

export function buildFollowUp(overrides) {
  const fields = {
    paycheckId: createTestId(),
    at: '2027-02-03T18:00:00.000Z',
    method: 'call',
    recipient: 'payroll',
    note: '',
  };
  return buildRecord(fields, overrides);
}

export function buildWardrobeItem(overrides) {
  const fields = { shootId: createTestId(), name: 'Navy peacoat', source: 'mine', fitting: false };
  return buildRecord(fields, overrides);
}

export function buildContact(overrides) {
  const fields = {
    name: 'Dana Whitfield',
    category: 'casting',
    phone: null,
    email: null,
    company: null,
    notes: '',
    productionIds: [],
    distinctContactIds: [],
  };
  return buildRecord(fields, overrides);
}

export function buildAttachment({ id = createTestId(), ...overrides } = {}) {
  const fields = {
    id,
    shootId: null,
    kind: 'call_sheet',
    name: 'Call sheet.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 240000,
    remoteUrl: `/files/${id}`,
    createdAt: CREATED_AT,
  };
  return buildRecord(fields, overrides);
}

export function buildGoal(overrides) {
  return buildRecord({ id: '2027-01', targetCents: 600000 }, overrides);
}

export function buildBudgetCategory(overrides) {
  return buildRecord({ month: '2027-01', name: 'Rent', plannedCents: 180000 }, overrides);
}

/** Joins a shoot with its records. `paycheck` and `payment` are overrides, and null when omitted. */
export function buildShootRow({ shoot, production, paycheck, payment } = {}) {
  const productionRecord = buildProduction(production);
  const shootRecord = buildShoot({ productionId: productionRecord.id, ...shoot });
  return {
    shoot: shootRecord,
    production: productionRecord,
    paycheck: paycheck ? buildPaycheck({ id: shootRecord.id, ...paycheck }) : null,
    payment: payment ? buildPaycheckPayment({ id: shootRecord.id, ...payment }) : null,
  };
}

/** Converts results of `buildShootRow` to the `records` option of `createTestClient`. */
export function buildRecords(rows) {
  const listRecords = (key) => rows.map((row) => row[key]).filter(Boolean);
  return {
    productions: listRecords('production'),
    shoots: listRecords('shoot'),
    paychecks: listRecords('paycheck'),
    paycheckPayments: listRecords('payment'),
  };
}
