import { planFile, planRow } from './support';
import { buildState } from '../../support/buildState';
import { buildDay, buildRecords } from '../../support/factories';
import { JOBS_CSV } from '../../support/importFiles';

async function planShoot(cells) {
  return (await planRow(cells)).records.shoots[0];
}

describe('a typical job list', () => {
  test('totals its days and lists only the unreadable row', async () => {
    expect(await planFile(JOBS_CSV)).toMatchObject({
      dayCount: 4,
      grossCents: 74250,
      paidCents: 56750,
      owedCents: 17500,
      rowErrors: [{ rowNumber: 8, code: 'invalid_date', value: 'TBD' }],
      rowWarnings: [],
    });
  });

  test('makes one check of the days of one production paid on one date', async () => {
    const { records } = await planFile(JOBS_CSV);

    expect(records.payments[0]).toMatchObject({
      receivedDate: '2026-05-18',
      receivedCents: 37550,
      payStubGrossCents: 44250,
      shootIds: [records.shoots[0].id, records.shoots[1].id],
    });
  });

  test('pays a "yes" on the work date, and says so', async () => {
    const { records, paidOnWorkDateCount } = await planFile(JOBS_CSV);

    expect(records.payments[1].receivedDate).toBe('2026-06-01');
    expect(paidOnWorkDateCount).toBe(1);
  });

  test('keeps the quote, role and overnight wrap of a row without a gross', async () => {
    expect((await planFile(JOBS_CSV)).records.shoots[3]).toMatchObject({
      roleType: 'background',
      contractType: 'non_union',
      rateCents: 17500,
      guaranteedHours: 12,
      wrapTime: '03:15',
      wrapsNextDay: true,
    });
  });

  test('puts other columns into the notes', async () => {
    expect((await planFile(JOBS_CSV)).records.shoots[1].notes).toBe(
      'smoke bump\nAgency: Faces\nRate: $200/10',
    );
  });
});

describe('a row', () => {
  const LONG_DAY = { Call: '6am', Wrap: '11pm' };

  test.each([
    { cells: { Rate: '187/10', ...LONG_DAY }, expectedCents: 20000 },
    // 7 hours at 1.5 times $18.70, without meal penalties.
    { cells: { Gross: '', Rate: '187/10', ...LONG_DAY }, expectedCents: 38335 },
    // 4 hours at 1.5 times $28.875 and 5 at double.
    { cells: { Gross: '', Rate: '231', ...LONG_DAY }, expectedCents: 69300 },
    { cells: { Gross: '-', Rate: '25/hr' }, expectedCents: 20000 },
    { cells: { Gross: '', 'Hourly rate': '30' }, expectedCents: 24000 },
    { cells: { Gross: '', Rate: '4785/wk' }, expectedCents: 95700 },
  ])('with $cells pays $expectedCents cents', async ({ cells, expectedCents }) => {
    expect((await planRow(cells)).grossCents).toBe(expectedCents);
  });

  test.each([
    { cells: { Date: '' }, code: 'date_missing' },
    { cells: { Date: 'May 4' }, code: 'year_missing' },
    { cells: { Date: '5/4/99' }, code: 'date_out_of_range' },
    { cells: { Date: 'TBD', Show: 'Total Recall' }, code: 'invalid_date' },
    { cells: { Show: '' }, code: 'production_missing' },
    { cells: { Show: 'x'.repeat(201) }, code: 'name_too_long' },
    { cells: { Gross: '' }, code: 'pay_missing' },
    { cells: { Gross: '', Rate: 'flat' }, code: 'invalid_rate' },
    { cells: { Gross: '', Rate: '231', Status: 'Cancelled' }, code: 'not_earned' },
    { cells: { Gross: '(200.00)' }, code: 'amount_not_positive' },
    { cells: { Gross: '2000000' }, code: 'amount_too_large' },
    { cells: { 'Paid on': '5/1/26' }, code: 'paid_before_work' },
    { cells: { 'Payment status': 'ask Sam' }, code: 'invalid_status' },
    { cells: { 'Payment status': 'partly' }, code: 'part_missing' },
    { cells: { Gross: '1\t200' }, code: 'too_many_cells' },
  ])('is left out with $code', async ({ cells, code }) => {
    expect(await planRow(cells)).toMatchObject({
      dayCount: 0,
      rowErrors: [{ rowNumber: 2, code }],
    });
  });

  test.each([
    { cells: { 'Role type': 'Nurse' }, code: 'invalid_role', notes: 'Role type: Nurse' },
    { cells: { State: 'Ontario' }, code: 'invalid_state', notes: 'State: Ontario' },
    { cells: { Call: 'early' }, code: 'invalid_call', notes: 'Call: early' },
    { cells: { Call: '7:00', Wrap: '6:30' }, code: 'meridiem_missing', notes: 'Wrap: 6:30' },
  ])(
    'is imported with the warning $code and the cell in its notes',
    async ({ cells, code, notes }) => {
      expect(await planRow(cells)).toMatchObject({
        records: { shoots: [{ notes }] },
        rowWarnings: [{ code }],
      });
    },
  );

  test.each([
    { cell: '5/18/26', expectedPayments: [{ receivedDate: '2026-05-18', receivedCents: null }] },
    { cell: '$150', expectedPayments: [{ receivedDate: '2026-05-04', receivedCents: 15000 }] },
    { cell: 'TRUE', expectedPayments: [{ receivedDate: '2026-05-04', receivedCents: null }] },
    { cell: '1', expectedPayments: [{ receivedDate: '2026-05-04', receivedCents: null }] },
    { cell: 'not yet', expectedPayments: [] },
    { cell: '', expectedPayments: [] },
  ])('reads "$cell" under Paid by its content', async ({ cell, expectedPayments }) => {
    expect((await planRow({ 'Paid?': cell })).records.payments).toMatchObject(expectedPayments);
  });

  test('stays owed when it has a pay date and says unpaid', async () => {
    expect(await planRow({ 'Pay date': '5/18/26', Status: 'unpaid' })).toMatchObject({
      owedCents: 20000,
      records: { shoots: [{ notes: 'Pay date: 5/18/26' }] },
    });
  });

  test('takes a quote under Pay as its rate', async () => {
    const { records } = await planFile('Date,Show,Pay\n5/4/26,Pine Ridge,187/10');

    expect(records.shoots).toMatchObject([{ rateCents: 18700, guaranteedHours: 10 }]);
  });

  test.each([true, false])(
    'follows the answer arePaid=%s when no column is about payment',
    async (arePaid) => {
      expect((await planRow({}, { config: { answers: { arePaid } } })).paymentCount).toBe(
        arePaid ? 1 : 0,
      );
    },
  );

  test('in the future is a booking with planned times', async () => {
    expect(await planRow({ Date: '2/1/27', Call: '7am', Wrap: '5pm' })).toMatchObject({
      bookedCents: 20000,
      records: { payments: [], shoots: [{ isWrapPlanned: true }] },
    });
  });

  test('takes its role and state', async () => {
    expect(await planShoot({ Role: 'Stand In', State: 'georgia' })).toMatchObject({
      roleType: 'stand_in',
      workState: 'GA',
    });
  });

  test('keeps a member id out of its notes', async () => {
    expect((await planShoot({ 'SAG-AFTRA ID': '12345678' })).notes).toBe('');
  });
});

describe('a day that was logged by hand', () => {
  function buildLoggedState({ shoot, payment } = {}) {
    const day = buildDay({
      production: { title: 'PINE RIDGE' },
      shoot: { date: '2026-05-04', ...shoot },
      payment,
    });
    return buildState(buildRecords([day]));
  }

  test('is recognized by its title and date', async () => {
    const plan = await planRow({ Paid: 'yes' }, { state: buildLoggedState({ payment: {} }) });

    expect(plan).toMatchObject({ dayCount: 0, paymentCount: 0, updates: [] });
  });

  test('gets a missing check without a stub, which cannot be short', async () => {
    const { records } = await planRow({ Paid: 'yes' }, { state: buildLoggedState() });

    expect(records).toMatchObject({ shoots: [], payments: [{ payStubGrossCents: null }] });
  });

  test('does not count if it was canceled without pay', async () => {
    const state = buildLoggedState({ shoot: { isCanceled: true } });

    expect((await planRow({}, { state })).dayCount).toBe(1);
  });
});
