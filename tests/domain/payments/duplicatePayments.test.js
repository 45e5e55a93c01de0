import {
  findDuplicatePayments,
  listSimilarPayments,
} from '../../../src/domain/payments/duplicatePayments';
import { buildPayment } from '../../support/factories';

const PAYMENT = buildPayment({ shootIds: ['monday'], checkNumber: '00412' });

function buildCopy(overrides) {
  return buildPayment({ shootIds: ['monday'], ...overrides });
}

describe('findDuplicatePayments', () => {
  test.each([
    { name: 'the same amount and day', fields: { receivedDate: '2027-02-10' } },
    { name: 'only the other amount', fields: { receivedCents: null, payStubGrossCents: 175000 } },
    { name: 'the number without its zeros', fields: { checkNumber: '#412' } },
    {
      name: 'the number and a mistyped amount',
      fields: { checkNumber: '412', receivedCents: 131205 },
    },
  ])('flags a check with $name', ({ fields }) => {
    const copy = buildCopy(fields);

    expect(findDuplicatePayments([PAYMENT, copy]).get(PAYMENT.id)).toBe(copy);
  });

  test.each([
    { name: 'another amount', fields: { receivedCents: 10125 } },
    { name: 'another number', fields: { checkNumber: '413' } },
    { name: 'another day', fields: { shootIds: ['tuesday'] } },
    { name: 'a confirmed difference', fields: { distinctPaymentIds: [PAYMENT.id] } },
  ])('does not flag a check with $name', ({ fields }) => {
    expect(findDuplicatePayments([PAYMENT, buildCopy(fields)]).size).toBe(0);
  });

  test('flags two equal residuals of one date', () => {
    const residuals = [buildPayment({ kind: 'residual' }), buildPayment({ kind: 'residual' })];

    expect(findDuplicatePayments(residuals).size).toBe(2);
  });
});

describe('listSimilarPayments', () => {
  test('finds the same amount and date on other days', () => {
    expect(listSimilarPayments(buildCopy({ shootIds: ['tuesday'] }), [PAYMENT])).toEqual([PAYMENT]);
  });

  test('accepts the same amount a week later on other days', () => {
    const draft = buildCopy({ shootIds: ['tuesday'], receivedDate: '2027-01-26' });

    expect(listSimilarPayments(draft, [PAYMENT])).toEqual([]);
  });

  test('does not compare an edited payment with its saved version', () => {
    expect(listSimilarPayments({ ...PAYMENT, note: 'Edited' }, [PAYMENT])).toEqual([]);
  });
});
