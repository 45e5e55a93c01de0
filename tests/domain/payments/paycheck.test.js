import { editPayLine } from '../../../src/domain/pay/payEdits';
import { calculatePaycheck, recalculatePaycheck } from '../../../src/domain/payments/paycheck';
import {
  buildPaycheck,
  buildPaycheckPayment,
  buildWrappedShoot,
  createTestId,
} from '../../support/factories';

const SHOOT = buildWrappedShoot();
const PAYCHECK = buildPaycheck({ id: SHOOT.id });

function recalculateAfter(shootChange, { paycheck, ...options } = {}) {
  const shoot = { ...SHOOT, ...shootChange };
  return recalculatePaycheck(
    { ...PAYCHECK, ...paycheck },
    { shoot, savedShoot: SHOOT, ...options },
  );
}

describe('calculatePaycheck', () => {
  test('returns $1,750.00 gross and $1,312.50 take-home, expected in 7 days, for a 12-hour day', () => {
    expect(calculatePaycheck(SHOOT, { taxRatePct: 25 })).toEqual({
      ...PAYCHECK,
      updatedAt: undefined,
      grossCents: 175000,
      takeHomeCents: 131250,
      expectedDate: '2027-01-19',
    });
  });

  test('expects a new paycheck after the given delay', () => {
    expect(calculatePaycheck(SHOOT, { taxRatePct: 25, delayDays: 20 }).expectedDate).toBe(
      '2027-02-01',
    );
  });

  test('keeps the dates of a saved paycheck', () => {
    const savedPaycheck = { ...PAYCHECK, expectedDate: '2027-03-01', dueDays: 30 };

    expect(calculatePaycheck(SHOOT, { taxRatePct: 25, savedPaycheck })).toEqual(savedPaycheck);
  });
});

describe('recalculatePaycheck', () => {
  test('recalculates an unpaid paycheck around its edited line', () => {
    const payLines = editPayLine(PAYCHECK.payLines, 'overtime', { amountCents: 80000 });

    expect(recalculateAfter({ rateCents: 120000 }, { paycheck: { payLines } })).toMatchObject({
      grossCents: 200000,
      takeHomeCents: 150000,
    });
  });

  test('does not change a paid paycheck', () => {
    expect(recalculateAfter({ rateCents: 120000 }, { payment: buildPaycheckPayment() })).toEqual(
      PAYCHECK,
    );
  });

  test('keeps the amounts when the wrap time is cleared', () => {
    expect(recalculateAfter({ wrapTime: null })).toEqual(PAYCHECK);
  });

  test.each([
    { field: 'date', value: '2027-01-14', expected: '2027-01-24' },
    { field: 'productionId', value: createTestId(), expected: '2027-01-22' },
    { field: 'wrapTime', value: '19:00', expected: '2027-01-19' },
  ])('sets the expected date to $expected when $field changes', ({ field, value, expected }) => {
    expect(recalculateAfter({ [field]: value }, { delayDays: 10 }).expectedDate).toBe(expected);
  });

  test('keeps an edited expected date when the date changes', () => {
    const paycheck = { isExpectedDateEdited: true };

    expect(recalculateAfter({ date: '2027-01-14' }, { paycheck }).expectedDate).toBe('2027-01-19');
  });
});
