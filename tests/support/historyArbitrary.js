import * as fastCheck from 'fast-check';

import {
  buildExpense,
  buildPaycheck,
  buildPayment,
  buildProduction,
  buildShoot,
  buildWrappedShoot,
} from './factories';
import { addDays } from '../../src/domain/dates';

const FIRST_DATE = '2026-11-20';
const PAST_DAY_COUNT = 59;
const FUTURE_DAY_COUNT = 10;

const PER_DIEM = { id: 'per-diem', label: 'Per diem', amountCents: 7500 };

const PRODUCTIONS = [
  buildProduction({ title: 'Night Desk', payrollCompany: 'Marquee Payroll' }),
  buildProduction({ title: '=Love, "Maybe" <2>', payrollCompany: 'MARQUEE  payroll.' }),
  buildProduction({ title: 'Paper Moons' }),
];

const { array, boolean, constantFrom, integer, nat, option, record, subarray } = fastCheck;

function createDateArbitrary(dayCount) {
  return fastCheck.noBias(nat(dayCount)).map((offset) => addDays(FIRST_DATE, offset));
}

const pastDate = createDateArbitrary(PAST_DAY_COUNT);
const cents = integer({ min: 1, max: 400000 });

const shootArbitrary = record({
  productionId: constantFrom(...PRODUCTIONS.map(({ id }) => id)),
  date: createDateArbitrary(PAST_DAY_COUNT + FUTURE_DAY_COUNT),
  rateCents: integer({ min: 5000, max: 150000 }),
  workState: constantFrom('CA', 'NY', null),
  hasTimes: boolean(),
  status: constantFrom({}, {}, {}, { isTentative: true }, { isCanceled: true }),
}).map(({ hasTimes, status, ...fields }) =>
  (hasTimes ? buildWrappedShoot : buildShoot)({ ...fields, ...status }),
);

function createPaymentArbitrary(shoots) {
  return record({
    shootIds: subarray(shoots.map(({ id }) => id)),
    receivedDate: option(pastDate, { freq: 10 }),
    receivedCents: option(cents),
    payStubGrossCents: option(cents),
    payerName: constantFrom(null, 'Lantern Shorts', 'lantern-shorts'),
    taxForm: constantFrom(null, 'w2', '1099', 'cash'),
    kind: constantFrom('residual', 'holding_fee', 'use_fee', 'reimbursement'),
    reimbursedCents: constantFrom(null, null, 0, 2500),
  }).map((fields) => {
    if (fields.shootIds.length > 0) {
      return buildPayment({ ...fields, kind: 'wages' });
    }
    const deposit = { receivedCents: 7500, payStubGrossCents: null, taxForm: null };
    return buildPayment({
      ...fields,
      reimbursedCents: null,
      ...(fields.kind === 'reimbursement' && deposit),
    });
  });
}

const expenseArbitrary = fastCheck
  .oneof(
    record({
      date: pastDate,
      category: constantFrom('classes', 'meals', 'other'),
      amountCents: cents,
    }),
    record({
      date: pastDate,
      miles: integer({ min: 1, max: 3000 }).map((tenths) => tenths / 10),
    }).map((fields) => ({ ...fields, category: 'mileage', amountCents: null })),
  )
  .map(buildExpense);

/**
 * The records of an account around New Year 2027: days that are worked, booked, held or canceled,
 * their per diem, payments that cover any of them or none, and expenses.
 */
export const historyArbitrary = array(shootArbitrary, { maxLength: 6 }).chain((shoots) =>
  record({
    paychecks: subarray(shoots.map(({ id }) => buildPaycheck({ id, reimbursements: [PER_DIEM] }))),
    payments: array(createPaymentArbitrary(shoots), { maxLength: 4 }),
    expenses: array(expenseArbitrary, { maxLength: 6 }),
  }).map((collections) => ({ ...collections, shoots, productions: PRODUCTIONS })),
);
