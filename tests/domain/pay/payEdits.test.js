import { calculatePay } from '../../../src/domain/pay/calculatePay';
import {
  addPayLine,
  applyPayEdits,
  editPayLine,
  resetPayLine,
  validatePay,
} from '../../../src/domain/pay/payEdits';
import { buildAdjustment, buildWrappedShoot } from '../../support/factories';

const PAY = calculatePay(buildWrappedShoot());
const SHORT_DAY_PAY = calculatePay(buildWrappedShoot({ wrapTime: '15:00' }));
const EDITED_LINES = editPayLine(PAY.payLines, 'overtime', { amountCents: 80000 });

function addFee(amountCents, payLines = PAY.payLines) {
  return addPayLine(payLines, { id: 'fee', label: 'Agency fee', amountCents });
}

describe('editPayLine', () => {
  test('keeps the calculated amount beside the edited one', () => {
    expect(EDITED_LINES[1]).toMatchObject({
      amountCents: 80000,
      calculatedCents: 75000,
      isEdited: true,
    });
  });

  test('keeps a line edited to 0', () => {
    const payLines = editPayLine(PAY.payLines, 'overtime', { amountCents: 0 });

    expect(payLines[1]).toMatchObject({ amountCents: 0, isEdited: true });
  });

  test('treats the calculated amount as no edit', () => {
    expect(editPayLine(EDITED_LINES, 'overtime', { amountCents: 75000 })).toEqual(PAY.payLines);
  });

  test('renames an added line', () => {
    const payLines = editPayLine(addFee(-2500), 'custom_fee', {
      amountCents: -2500,
      label: 'Dues',
    });

    expect(payLines[2].label).toBe('Dues');
  });
});

describe('resetPayLine', () => {
  test('restores the calculated amount', () => {
    expect(resetPayLine(EDITED_LINES, 'overtime')).toEqual(PAY.payLines);
  });

  test('removes an added line', () => {
    expect(resetPayLine(addFee(-2500), 'custom_fee')).toEqual(PAY.payLines);
  });

  test('removes a line whose rule no longer pays', () => {
    const { payLines } = applyPayEdits(SHORT_DAY_PAY, EDITED_LINES);

    expect(resetPayLine(payLines, 'overtime')).toEqual(SHORT_DAY_PAY.payLines);
  });
});

describe('applyPayEdits', () => {
  test('keeps an edited amount and recalculates the rest', () => {
    const pay = calculatePay(buildWrappedShoot({ rateCents: 200000 }));

    expect(applyPayEdits(pay, EDITED_LINES).payLines).toMatchObject([
      { id: 'base', amountCents: 200000, isEdited: false },
      { id: 'overtime', amountCents: 80000, calculatedCents: 150000, isEdited: true },
    ]);
  });

  test('keeps an edited line whose rule no longer pays', () => {
    expect(applyPayEdits(SHORT_DAY_PAY, EDITED_LINES).payLines[1]).toMatchObject({
      amountCents: 80000,
      calculatedCents: 0,
    });
  });

  test('removes the edited line of a removed adjustment', () => {
    const { payLines } = calculatePay(
      buildWrappedShoot({ adjustments: [buildAdjustment({ id: 'wet' })] }),
    );
    const editedLines = editPayLine(payLines, 'adjustment_wet', { amountCents: 2000 });

    expect(applyPayEdits(PAY, editedLines)).toEqual(PAY);
  });

  test('subtracts a negative line from gross', () => {
    expect(applyPayEdits(PAY, addFee(-2500)).grossCents).toBe(172500);
  });

  test('returns a gross of 0 when negative lines exceed the pay', () => {
    expect(applyPayEdits(PAY, addFee(-200000)).grossCents).toBe(0);
  });
});

describe('validatePay', () => {
  test('returns null for a 24-hour holiday at the largest day rate', () => {
    const shoot = buildWrappedShoot({
      rateCents: 100_000_000,
      dayType: 'holiday',
      wrapTime: '07:00',
      wrapsNextDay: true,
    });

    expect(validatePay(calculatePay(shoot))).toBeNull();
  });

  test('returns pay_too_large when gross exceeds the stored range', () => {
    const adjustments = Array.from({ length: 30 }, (_item, index) =>
      buildAdjustment({ id: String(index), amountCents: 100_000_000 }),
    );

    expect(validatePay(calculatePay(buildWrappedShoot({ adjustments })))).toBe('pay_too_large');
  });

  test('returns too_many_lines for 31 added lines', () => {
    const payLines = Array.from({ length: 31 }, () => addFee(100, [])).flat();

    expect(validatePay({ payLines, grossCents: 3100 })).toBe('too_many_lines');
  });
});
