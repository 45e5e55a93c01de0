import { planFile, planRow } from './support';

const planLines = (lines, answers = {}) => planFile(lines.join('\n'), { config: { answers } });
const planRate = (cells, options) => planRow({ Gross: '', ...cells }, options);

describe('a row whose amount is not pay', () => {
  test.each([
    { Show: 'March total' },
    { Category: 'Expense' },
    { Status: 'Audition' },
    { Currency: 'CAD' },
  ])('with %j is left out and listed', async (cells) => {
    expect(await planRow(cells)).toMatchObject({ grossCents: 0, rowErrors: [{ rowNumber: 2 }] });
  });

  test('is imported if the actor says that it was earned', async () => {
    const cells = { Status: 'Callback' };
    const [{ id }] = (await planRow(cells)).questions;

    expect((await planRow(cells, { config: { answers: { [id]: true } } })).grossCents).toBe(20000);
  });
});

describe('a column that accumulates', () => {
  const ROWS = ['5/4/26,A,100,100', '5/5/26,B,400,500', '5/6/26,C,250,750'];

  test.each([
    { header: 'Date,Show,Amount,Total', rows: ROWS },
    { header: 'Date,Show,Amount,Total', rows: [...ROWS].reverse() },
    { header: 'Date,Show,Pay,Balance', rows: ROWS },
  ])('in $header is not an amount of its row', async ({ header, rows }) => {
    expect(await planLines([header, ...rows])).toMatchObject({ grossCents: 75000, rowErrors: [] });
  });

  test('what is owed leaves a later paid row paid', async () => {
    expect(
      await planLines([
        'Date,Show,Gross,Amount paid,Balance',
        '5/4/26,A,100,0,100',
        '5/5/26,B,400,400,100',
      ]),
    ).toMatchObject({ paidCents: 40000, owedCents: 10000 });
  });
});

describe('the second of two rows', () => {
  test.each([
    { header: 'Paid?', first: 'x', second: '' },
    { header: 'Check #', first: 'A1001', second: '' },
    { header: 'Paid?', first: '✓', second: 'X' },
    { header: 'Net,Date paid', first: '240,5/18/26', second: '400,' },
    { header: 'Take home (est),Paid?', first: '240,x', second: '400,' },
  ])('is owed with "$second" under $header', async ({ header, first, second }) => {
    expect(
      await planLines([
        `Date,Show,Gross,${header}`,
        `5/4/26,A,300,${first}`,
        `5/5/26,B,500,${second}`,
      ]),
    ).toMatchObject({ paidCents: 30000, owedCents: 50000 });
  });

  test.each([
    { header: 'Date paid', first: '400,5/18/26', second: '400,5/18/26' },
    { header: 'Date paid', first: '400,5/18/26', second: ',5/18/26' },
    { header: 'Check #', first: '400,1001', second: '400,1001' },
    { header: 'Check #', first: '400,1001', second: ',1001' },
  ])('shares a check with "$second" under $header', async ({ header, first, second }) => {
    expect(
      await planLines([
        `Date,Show,Gross,Check amount,${header}`,
        `5/4/26,A,300,${first}`,
        `5/5/26,B,200,${second}`,
      ]),
    ).toMatchObject({ paidCents: 50000, receivedCents: 40000, owedCents: 0 });
  });
});

describe('overtime columns', () => {
  test.each([
    {
      cells: { Rate: '20/hr', 'Reg hours': '10', 'OT hours': '2', DT: '1.5' },
      expectedCents: 32000,
    },
    { cells: { Rate: '20/hr', Hours: '10', OT: '2' }, expectedCents: 22000 },
    { cells: { Rate: '216', 'OT hrs': '2' }, expectedCents: 29700 },
    {
      cells: { Rate: '216', 'OT hrs': '3', 'OT rate': '40.50', 'OT pay': '121.50' },
      expectedCents: 33750,
    },
    { cells: { Rate: '216', 'Meal penalty': '7.50' }, expectedCents: 22350 },
  ])('with $cells pay $expectedCents cents', async ({ cells, expectedCents }) => {
    expect((await planRate(cells)).grossCents).toBe(expectedCents);
  });
});

describe('a row of three days', () => {
  test.each([
    { Date: '5/4/26 - 5/6/26' },
    { Date: '5/4-5/6/26' },
    { Date: 'May 4–6, 2026' },
    { Date: '2026-05-04 to 2026-05-06' },
    { Date: '5/4/26 7:00 - 5/6/26 19:00' },
    { Notes: '3 days' },
  ])('is read from %j', async (cells) => {
    expect(await planRate({ Rate: '500', ...cells })).toMatchObject({
      dayCount: 3,
      endDate: '2026-05-06',
      grossCents: 150000,
    });
  });

  test('pays exactly its three-day rate', async () => {
    expect((await planRate({ Rate: '3253/3 days', Days: '3' })).grossCents).toBe(325300);
  });
});

test('a weekly rate with one date pays the week if the actor says so', async () => {
  const config = { answers: { 'isSeveralDays/Weekly rate': true } };

  expect(await planRate({ 'Weekly rate': '4000' }, { config })).toMatchObject({
    dayCount: 5,
    grossCents: 400000,
  });
});

test.each([
  { cells: { Type: 'Residual' }, kind: 'residual' },
  { cells: { Show: 'Pine Ridge (residuals)' }, kind: 'residual' },
  { cells: { Type: 'Use fee', Gross: '', 'Hourly rate': '200', Received: '90' }, kind: 'use_fee' },
  { cells: { Notes: 'Holding fee' }, kind: 'holding_fee' },
])('a row with $cells is a $kind without a day', async ({ cells, kind }) => {
  expect((await planRow(cells)).records).toMatchObject({
    productions: [{ title: 'Pine Ridge' }],
    shoots: [],
    payments: [{ kind, payStubGrossCents: 20000 }],
  });
});

describe('per diem', () => {
  test.each([
    { cells: { Gross: '200', 'Check amount': '225' }, receivedCents: 15000 },
    { cells: { Gross: '200', 'Check amount': '190' }, receivedCents: 11500 },
  ])(
    'with $cells is part of the deposit and not of the gross',
    async ({ cells, receivedCents }) => {
      expect(await planRow({ 'Per diem': '75', ...cells })).toMatchObject({
        paidCents: 20000,
        receivedCents,
        records: { paychecks: [{ reimbursements: [{ amountCents: 7500 }] }] },
        rowWarnings: [],
      });
    },
  );

  test('is deducted from a total', async () => {
    const plan = await planLines(['Date,Show,Wages,Per diem,Total', '5/4/26,A,500,75,575']);

    expect(plan.grossCents).toBe(50000);
  });
});
