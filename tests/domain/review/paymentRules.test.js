import { selectOwedSummary, selectReviewItems } from '../../../src/store/selectors';
import { createTestClient } from '../../support/createTestClient';
import { buildRecords } from '../../support/factories';
import { buildPaymentFor, buildWorkedDay } from '../payments/support';

const CLOCK = { today: '2027-02-10', now: Date.parse('2027-02-10T20:00:00Z') };
// Each pays $1,160.
const DAYS = ['2027-01-04', '2027-01-12'].map((date) =>
  buildWorkedDay(date, { rateCents: 116000, rateUnit: 'flat' }),
);
const [DAY, NEXT_DAY] = DAYS;
const STUB = { payStubGrossCents: 116000 };
const DEPOSIT = { receivedCents: 87000 };

async function createReview(payments) {
  const { store, actions } = await createTestClient({
    records: { ...buildRecords(DAYS), payments },
  });
  const listItems = () =>
    selectReviewItems(store.getState(), CLOCK).filter(({ payment }) => payment);
  return {
    listItems,
    answerItem: (fixIndex) => actions.answerReviewItem(listItems()[0], { ...CLOCK, fixIndex }),
    getShortCents: () => selectOwedSummary(store.getState(), CLOCK).shortCents,
  };
}

function buildLaterPayment(days, fields) {
  return buildPaymentFor(days, { receivedDate: '2027-02-05', ...fields });
}

describe('duplicate_check', () => {
  test.each([
    { name: 'another date', first: STUB, second: STUB },
    {
      name: 'another spelling of the payer',
      first: { ...STUB, payerName: 'Marquee' },
      second: { ...STUB, payerName: 'Marquee Payroll Inc' },
    },
    { name: 'only the amount received', first: STUB, second: DEPOSIT },
    { name: 'only the stub', first: DEPOSIT, second: STUB },
    { name: 'no amount', first: STUB, second: {} },
    { name: 'the stub that the first lacks', first: {}, second: STUB },
    { name: 'a mistyped amount', first: STUB, second: { payStubGrossCents: 161000 } },
    {
      name: 'an equal short stub',
      first: { payStubGrossCents: 50000 },
      second: { payStubGrossCents: 50000 },
    },
  ])('asks about a second check with $name', async ({ first, second }) => {
    const payments = [buildPaymentFor([DAY], first), buildLaterPayment([DAY], second)];

    expect((await createReview(payments)).listItems()).toMatchObject([
      {
        ruleId: 'duplicate_check',
        payment: { id: payments[1].id },
        otherPayment: { id: payments[0].id },
      },
    ]);
  });

  test.each([
    { name: 'a short stub', first: { payStubGrossCents: 100000 } },
    { name: 'a check without a stub', first: { receivedCents: 75000 } },
  ])('does not ask about the remainder of $name', async ({ first }) => {
    const payments = [
      buildPaymentFor([DAY], first),
      buildLaterPayment([DAY], { payStubGrossCents: 16000 }),
    ];

    expect((await createReview(payments)).listItems()).toEqual([]);
  });

  test('does not ask about equal checks of one date for different days', async () => {
    const review = await createReview(DAYS.map((day) => buildPaymentFor([day], STUB)));

    expect(review.listItems()).toEqual([]);
  });

  test('keeps a "Keep both" of format 2 that is stored on the earlier check', async () => {
    const second = buildLaterPayment([DAY], STUB);
    const first = buildPaymentFor([DAY], { ...STUB, distinctPaymentIds: [second.id] });

    expect((await createReview([first, second])).listItems()).toEqual([]);
  });

  test.each([
    { receivedDate: '2027-01-22', checkNumber: null, itemCount: 1 },
    { receivedDate: '2027-01-23', checkNumber: null, itemCount: 0 },
    { receivedDate: '2027-02-05', checkNumber: '#412', itemCount: 1 },
    { receivedDate: '2027-01-19', checkNumber: '413', itemCount: 0 },
  ])(
    'has $itemCount items for an equal residual of $receivedDate with number $checkNumber',
    async ({ itemCount, ...fields }) => {
      const residual = { kind: 'residual', receivedCents: 4317 };
      const review = await createReview([
        buildPaymentFor([], { ...residual, receivedDate: '2027-01-19', checkNumber: '00412' }),
        buildPaymentFor([], { ...residual, ...fields }),
      ]);

      expect(review.listItems()).toHaveLength(itemCount);
    },
  );

  test('asks about a check that equals one whose day was deleted', async () => {
    const orphan = buildPaymentFor([buildWorkedDay('2027-01-04')], STUB);
    const review = await createReview([orphan, buildPaymentFor([DAY], STUB)]);

    expect(review.listItems()).toMatchObject([{ otherPayment: { id: orphan.id } }]);
  });
});

describe('unlinked_remainder', () => {
  const SHORT_PAYMENT = buildPaymentFor([DAY], { payStubGrossCents: 110000 });

  test('settles a $60 shortfall with a stub that is $60 over', async () => {
    const review = await createReview([
      SHORT_PAYMENT,
      buildLaterPayment([NEXT_DAY], { payStubGrossCents: 122000 }),
    ]);

    await review.answerItem(0);

    expect(review.getShortCents()).toBe(0);
    expect(review.listItems()).toEqual([]);
  });

  test('does not ask about a stub that is over by another amount', async () => {
    const review = await createReview([
      SHORT_PAYMENT,
      buildLaterPayment([NEXT_DAY], { payStubGrossCents: 121000 }),
    ]);

    expect(review.listItems()).toEqual([]);
  });
});

describe('partial_payment', () => {
  test.each([
    { fixIndex: 0, shortCents: 76000 },
    { fixIndex: undefined, shortCents: 0 },
  ])(
    'leaves $shortCents cents owed after $300 and fixIndex=$fixIndex',
    async ({ fixIndex, shortCents }) => {
      const review = await createReview([buildPaymentFor([DAY], { receivedCents: 30000 })]);

      await review.answerItem(fixIndex);

      expect(review.getShortCents()).toBe(shortCents);
      expect(review.listItems()).toEqual([]);
    },
  );

  test('does not ask about half of the pay', async () => {
    const review = await createReview([buildPaymentFor([DAY], { receivedCents: 58000 })]);

    expect(review.listItems()).toEqual([]);
  });
});
