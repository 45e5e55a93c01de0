import { createClientWithShoot, PAYCHECK, PAYMENT, PRODUCTION, SHOOT } from './support';
import { addPayLine } from '../../src/domain/pay/payEdits';
import { buildPaycheck, buildPaycheckPayment, buildWrappedShoot } from '../support/factories';

describe('savePaycheck', () => {
  test("creates a paycheck with its shoot's id, expected 7 days later", async () => {
    const { actions, getPaycheck } = await createClientWithShoot({ paychecks: [] });

    await actions.savePaycheck(SHOOT.id);

    expect(getPaycheck()).toMatchObject({
      grossCents: 175000,
      takeHomeCents: 131250,
      expectedDate: '2027-01-19',
    });
  });

  test('saves shoot changes and an added line with one setMany', async () => {
    const { actions, services } = await createClientWithShoot();
    const setMany = jest.spyOn(services.storage, 'setMany');

    const paycheck = await actions.savePaycheck(SHOOT.id, {
      shootChanges: { wrapTime: '15:30' },
      payLines: addPayLine(PAYCHECK.payLines, { id: '1', label: 'Parking', amountCents: 1500 }),
    });

    expect(paycheck.grossCents).toBe(101500);
    expect(setMany).toHaveBeenCalledTimes(1);
  });

  test.each([
    { expectedDate: '2027-01-19', isExpectedDateEdited: false },
    { expectedDate: '2027-02-01', isExpectedDateEdited: true },
  ])('sets isExpectedDateEdited to $isExpectedDateEdited for $expectedDate', async (expected) => {
    const { actions } = await createClientWithShoot();

    const paycheck = await actions.savePaycheck(SHOOT.id, { expectedDate: expected.expectedDate });

    expect(paycheck).toMatchObject(expected);
  });

  test("uses the payroll company's median delay after three paid checks", async () => {
    const paidShoots = Array.from({ length: 3 }, () =>
      buildWrappedShoot({ productionId: PRODUCTION.id, date: '2026-06-01' }),
    );
    const { actions } = await createClientWithShoot({
      shoots: [SHOOT, ...paidShoots],
      paychecks: paidShoots.map(({ id }) => buildPaycheck({ id })),
      paycheckPayments: paidShoots.map(({ id }) =>
        buildPaycheckPayment({ id, receivedDate: '2026-06-11' }),
      ),
    });

    const paycheck = await actions.savePaycheck(SHOOT.id);

    expect(paycheck.expectedDate).toBe('2027-01-22');
  });

  test('keeps the tax rate of a paid paycheck', async () => {
    const { actions } = await createClientWithShoot({
      paychecks: [{ ...PAYCHECK, taxRatePct: 10 }],
      paycheckPayments: [PAYMENT],
    });

    const paycheck = await actions.savePaycheck(SHOOT.id);

    expect(paycheck.taxRatePct).toBe(10);
  });
});
