import { buildLedger, buildPaymentFor, buildWorkedDay } from './support';
import { listSimilarPayments } from '../../../src/domain/payments/duplicatePayments';

const DAYS = [buildWorkedDay('2027-01-11'), buildWorkedDay('2027-01-12')];
const PAYMENT = buildPaymentFor([DAYS[0]], { receivedCents: 131250 });

function listSimilar(draft, payment = PAYMENT) {
  const ledger = buildLedger(DAYS, [payment]);
  return listSimilarPayments(ledger.getCheck(draft), [payment], ledger);
}

describe('listSimilarPayments', () => {
  test('finds the same amount and date on other days', () => {
    expect(listSimilar(buildPaymentFor([DAYS[1]], { receivedCents: 131250 }))).toEqual([PAYMENT]);
  });

  test('finds a check whose day has moved to the production of the draft', () => {
    const movedPayment = { ...PAYMENT, productionId: 'previous' };
    const draft = buildPaymentFor([DAYS[1]], { receivedCents: 131250 });

    expect(listSimilar(draft, movedPayment)).toEqual([movedPayment]);
  });

  test('accepts the same amount a week later on other days', () => {
    const draft = buildPaymentFor([DAYS[1]], { receivedCents: 131250, receivedDate: '2027-01-26' });

    expect(listSimilar(draft)).toEqual([]);
  });

  test.each([
    { name: 'finds the deposit of a stub', receivedCents: 120000, expectedCount: 1 },
    { name: 'accepts a remainder on the date of a stub', receivedCents: 11000, expectedCount: 0 },
  ])('$name', ({ receivedCents, expectedCount }) => {
    const stub = buildPaymentFor([DAYS[0]], { payStubGrossCents: 160000, receivedCents: null });
    const draft = buildPaymentFor([DAYS[0]], { receivedCents });

    expect(listSimilar(draft, stub)).toHaveLength(expectedCount);
  });

  test('does not compare an edited payment with its saved version', () => {
    expect(listSimilar({ ...PAYMENT, note: 'Edited' })).toEqual([]);
  });
});
