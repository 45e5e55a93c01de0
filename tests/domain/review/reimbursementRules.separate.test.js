import { selectReviewItems } from '../../../src/store/selectors';
import { createTestClient } from '../../support/createTestClient';
import { buildPayment, buildRecords } from '../../support/factories';
import { buildPaymentFor, buildWorkedDay, PRODUCTION } from '../payments/support';

const CLOCK = { today: '2027-02-10', now: Date.parse('2027-02-10T20:00:00Z') };
const PER_DIEM = { id: 'per-diem', label: 'Per diem', amountCents: 7500 };
const DAYS = ['2027-01-04', '2027-01-12'].map((date) =>
  buildWorkedDay(date, { paycheck: { reimbursements: [PER_DIEM] } }),
);

function buildCheck(dayIndex, reimbursedCents) {
  const receivedDate = `2027-01-2${dayIndex}`;
  return buildPaymentFor([DAYS[dayIndex]], {
    receivedDate,
    payStubGrossCents: 175000,
    reimbursedCents,
  });
}

function buildSeparatePayment(receivedCents) {
  return buildPayment({
    kind: 'reimbursement',
    productionId: PRODUCTION.id,
    receivedDate: '2027-02-01',
    receivedCents,
  });
}

test.each([
  { name: 'a check with its per diem', payments: [buildCheck(0, null)], expected: [] },
  { name: 'a check without it', payments: [buildCheck(0, 0)], expected: [7500] },
  {
    name: 'per diem paid separately',
    payments: [buildCheck(0, 0), buildSeparatePayment(7500)],
    expected: [],
  },
  {
    name: 'a part paid separately',
    payments: [buildCheck(0, 0), buildSeparatePayment(5000)],
    expected: [2500],
  },
  {
    name: 'per diem in the next check',
    payments: [buildCheck(0, 0), buildCheck(1, 15000)],
    expected: [],
  },
  {
    name: 'one separate payment for two checks',
    payments: [buildCheck(0, 0), buildCheck(1, 0), buildSeparatePayment(7500)],
    expected: [7500],
  },
])('findMissingReimbursement finds $expected cents for $name', async ({ payments, expected }) => {
  const { store } = await createTestClient({ records: { ...buildRecords(DAYS), payments } });

  const items = selectReviewItems(store.getState(), CLOCK).filter(
    ({ ruleId }) => ruleId === 'missing_reimbursement',
  );

  expect(items.map(({ amountCents }) => amountCents)).toEqual(expected);
});

test.each([
  { name: 'the only check', checks: [buildCheck(1, null)], expected: ['repeated_reimbursement'] },
  {
    name: 'a check after one without per diem',
    checks: [buildCheck(0, 0), buildCheck(1, null)],
    expected: [],
  },
])('separate per diem raises $expected for $name', async ({ checks, expected }) => {
  const payments = [...checks, buildSeparatePayment(7500)];
  const { store } = await createTestClient({ records: { ...buildRecords(DAYS), payments } });

  const items = selectReviewItems(store.getState(), CLOCK).filter(({ payment }) => payment);

  expect(items.map(({ ruleId }) => ruleId)).toEqual(expected);
});

describe('per diem that arrives before the check of its days', () => {
  async function listPrepaidItems(receivedCents) {
    const records = { ...buildRecords([DAYS[0]]), payments: [buildSeparatePayment(receivedCents)] };
    const client = await createTestClient({ records });
    const items = selectReviewItems(client.store.getState(), CLOCK).filter(
      ({ ruleId }) => ruleId === 'prepaid_reimbursement',
    );
    return { ...client, items };
  }

  test.each([
    { receivedCents: 7500, expected: [-7500] },
    { receivedCents: 4000, expected: [] },
  ])('raises $expected for a payment of $receivedCents', async ({ receivedCents, expected }) => {
    const { items } = await listPrepaidItems(receivedCents);

    expect(items.map(({ amountCents }) => amountCents)).toEqual(expected);
  });

  test('leaves only the payment once the actor answers that it is paid', async () => {
    const { items, actions, listRecords } = await listPrepaidItems(7500);

    await actions.answerReviewItem(items[0], { today: CLOCK.today, fixIndex: 0 });

    expect(listRecords('paychecks')).toMatchObject([{ reimbursements: [] }]);
  });
});
