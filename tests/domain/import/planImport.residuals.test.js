import { planFile } from './support';
import { buildState } from '../../support/buildState';
import { buildPayment } from '../../support/factories';
import { MEMBER_ID, RESIDUALS_CSV } from '../../support/importFiles';

describe('the residuals download', () => {
  test('counts each check once, also when two payroll houses share a number', async () => {
    expect(await planFile(RESIDUALS_CSV)).toMatchObject({
      dayCount: 0,
      paymentCount: 3,
      grossCents: 136050,
      rowErrors: [],
      rowWarnings: [],
    });
  });

  test("lists each title's share in its check's note", async () => {
    expect((await planFile(RESIDUALS_CSV)).records.payments[0]).toMatchObject({
      kind: 'residual',
      receivedDate: '2026-08-03',
      payStubGrossCents: 5000,
      receivedCents: 3800,
      payerName: 'Lot Pay, LLC',
      note: 'Pine Ridge / The Storm: $45.00\nPine Ridge / Pilot: $5.00',
    });
  });

  test('leaves the member id out of the plan', async () => {
    expect(JSON.stringify(await planFile(RESIDUALS_CSV))).not.toContain(MEMBER_ID);
  });

  test('counts a check once when one of its rows lost its number', async () => {
    expect((await planFile(RESIDUALS_CSV.replace(',700,', ',,'))).grossCents).toBe(136050);
  });

  test('reports a row that gives its check another gross', async () => {
    const { rowErrors } = await planFile(
      RESIDUALS_CSV.replace('$50.00,$38.00,8/6/26,No,$5.00', '$60.00,$38.00,8/6/26,No,$5.00'),
    );

    expect(rowErrors).toEqual([{ rowNumber: 4, code: 'check_mismatch', value: '2' }]);
  });

  test("counts a check once when its first row's gross is mistyped", async () => {
    expect((await planFile(RESIDUALS_CSV.replace('$50.00', '$60.00'))).paymentCount).toBe(3);
  });

  test('recognizes a residual that was logged when it arrived', async () => {
    const payment = buildPayment({
      kind: 'residual',
      receivedDate: '2026-08-25',
      receivedCents: 97500,
    });

    const plan = await planFile(RESIDUALS_CSV, { state: buildState({ payments: [payment] }) });

    expect(plan).toMatchObject({ paymentCount: 2, differences: [{ rowNumber: 3 }], updates: [] });
  });
});
