import { planFile, planRow } from './support';

const planRate = (cells, options) => planRow({ Gross: '', ...cells }, options);
const listDates = ({ records }) => records.shoots.map(({ date }) => date);

describe('hours', () => {
  test.each([
    { cells: { Rate: '22/hr', Hours: '11' }, expectedCents: 24200 },
    { cells: { Rate: '22/hr', Hours: '3' }, expectedCents: 6600 },
    { cells: { Rate: '22', 'Hrs worked': '10,5' }, expectedCents: 23100 },
    { cells: { Rate: '$22 an hour', Hours: '10:30' }, expectedCents: 23100 },
    { cells: { Rate: '22/hr', Hours: '10h 30m' }, expectedCents: 23100 },
    { cells: { Rate: '231', Hours: '6' }, expectedCents: 23100 },
    { cells: { Gross: '200', Rate: '22/hr', Hours: '11' }, expectedCents: 20000 },
  ])('with $cells pay $expectedCents cents', async ({ cells, expectedCents }) => {
    expect((await planRate(cells)).grossCents).toBe(expectedCents);
  });

  test.each([
    { cells: { Rate: '22/hr' }, code: 'hours_assumed' },
    { cells: { Rate: '187/10', Hours: '13' }, code: 'overtime_ignored' },
  ])('with $cells give the warning $code', async ({ cells, code }) => {
    expect((await planRate(cells)).rowWarnings).toMatchObject([{ code }]);
  });
});

describe('a row of several days', () => {
  test.each([
    { cells: { Days: '2' }, expectedDates: ['2026-05-08', '2026-05-09'] },
    { cells: { 'End date': '5/11/26' }, expectedDates: ['2026-05-08', '2026-05-11'] },
    { cells: { To: '5/11', '# of days': '2' }, expectedDates: ['2026-05-08', '2026-05-11'] },
    { cells: { 'End date': '5/9/26', Call: '6pm', Wrap: '5am' }, expectedDates: ['2026-05-08'] },
  ])('from a Friday with $cells has a day on each date', async ({ cells, expectedDates }) => {
    expect(listDates(await planRow({ Date: '5/8/26', ...cells }))).toEqual(expectedDates);
  });

  test.each([
    { cells: { Gross: '', Rate: '400' }, expectedCents: 120000 },
    { cells: { Gross: '', Rate: '400 flat' }, expectedCents: 40000 },
    { cells: { Gross: '1000' }, expectedCents: 100000 },
  ])('with $cells pays $expectedCents cents in one check', async ({ cells, expectedCents }) => {
    expect(await planRow({ Days: '3', Paid: 'y', ...cells })).toMatchObject({
      dayCount: 3,
      paymentCount: 1,
      paidCents: expectedCents,
    });
  });
});

describe('a $200 row', () => {
  test.each([
    { cells: { 'Amount paid': '50', Balance: '150' }, paidCents: 5000 },
    { cells: { Net: '120', 'Still owed': '50' }, paidCents: 15000 },
    { cells: { 'Amount paid': '0', 'Pay date': '5/18/26' }, paidCents: 0 },
    { cells: { 'Payment 1': '50', 'Payment 2': '25' }, paidCents: 7500 },
    { cells: { Balance: '0' }, paidCents: 20000 },
    { cells: { Balance: '$200.00' }, paidCents: 0 },
    { cells: { 'Owed?': 'yes' }, paidCents: 0 },
    { cells: { Status: 'Partial', Received: '150' }, paidCents: 15000 },
    { cells: { Status: 'Unpaid' }, paidCents: 0 },
    { cells: { Status: 'Paid by check #1043' }, paidCents: 20000 },
    { cells: { Stage: 'Not paid yet' }, paidCents: 0 },
    { cells: { 'Got paid?': 'no' }, paidCents: 0 },
    { cells: { 'Got paid?': '' }, paidCents: 0 },
    { cells: { 'Check came': 'N' }, paidCents: 0 },
    { cells: { Notes: 'Long day, still waiting on the check' }, paidCents: 0 },
    { cells: { 'Date paid': '2/1/27' }, paidCents: 0 },
    { cells: { Notes: 'Partial nudity', Scene: 'Waiting room' }, paidCents: 20000 },
    { cells: { 'Union?': 'no' }, paidCents: 20000 },
  ])('with $cells has $paidCents cents paid and the rest owed', async ({ cells, paidCents }) => {
    expect(await planRow(cells)).toMatchObject({ paidCents, owedCents: 20000 - paidCents });
  });

  test.each([
    { Status: 'Paid 5/18/26' },
    { Status: 'paid on May 18' },
    { 'Got paid?': 'Yes (5/18/26)' },
    { Notes: 'Paid 5/18/26' },
  ])('with %j is paid on that date', async (cells) => {
    expect((await planRow(cells)).records.payments).toMatchObject([{ receivedDate: '2026-05-18' }]);
  });

  test.each([
    { cells: { Balance: '250' }, code: 'balance_above_gross' },
    { cells: { Balance: '200', Status: 'Paid' }, code: 'payment_conflict' },
    { cells: { Days: '1.5' }, code: 'invalid_day_count' },
    { cells: { 'End date': '5/3/26' }, code: 'invalid_end_date' },
    { cells: { Gross: '', Rate: '22/hr', Hours: 'long' }, code: 'invalid_hours' },
  ])('with $cells is left out with $code', async ({ cells, code }) => {
    expect((await planRow(cells)).rowErrors).toMatchObject([{ code }]);
  });

  test('whose balance is over a year old is not counted as owed', async () => {
    expect(await planRow({ Date: '5/4/25', Balance: '50' })).toMatchObject({
      owedCents: 0,
      lapsedCents: 5000,
    });
  });
});

test.each(['$1,350.00,', '$1,350.00'])('the unquoted amount %s is reported', async (text) => {
  const { rowErrors } = await planFile(`Date,Show,Gross,Notes\n5/4/26,Pine Ridge,${text}`);

  expect(rowErrors).toMatchObject([{ code: 'too_many_cells' }]);
});

describe('an amount received on two $150 rows', () => {
  const planAmount = (amount, config) =>
    planFile(
      `Date,Show,Gross,Net,Paid on\n5/4/26,A,150,${amount},5/18/26\n5/5/26,A,150,${amount},5/18/26`,
      { config },
    );

  test.each([
    { amount: 240, answers: {}, receivedCents: 24000 },
    { amount: 240, answers: { isCheckRepeated: false }, receivedCents: 48000 },
    { amount: 120, answers: {}, receivedCents: 24000 },
  ])(
    'of $amount with $answers is $receivedCents cents',
    async ({ amount, answers, receivedCents }) => {
      expect(await planAmount(amount, { answers })).toMatchObject({
        paymentCount: 1,
        receivedCents,
      });
    },
  );
});

describe('a question', () => {
  test.each([
    { name: 'isHourly', cells: { Gross: '', Rate: '30', Hours: '5' }, cents: [15000, 3000] },
    { name: 'isPerDay', cells: { Days: '2' }, cents: [20000, 40000] },
    {
      name: 'includesWeekends',
      cells: { Gross: '', Rate: '100', Until: '5/11/26' },
      cents: [60000, 80000],
    },
    { name: 'isExtraPay', cells: { Gross: '', Rate: '187', Bumps: '$14' }, cents: [20100, 18700] },
    { name: 'isExtraPay', cells: { Gross: '', Rate: '187', Parking: '14' }, cents: [18700, 20100] },
    { name: 'isRestOwed', cells: { 'Amount paid': '100' }, cents: [10000, 20000] },
    { name: 'isRestOwed', cells: { 'Amount paid': '160' }, cents: [20000, 16000] },
  ])(
    '$name for $cells changes the gross paid from the likely one',
    async ({ name, cells, cents }) => {
      const plan = await planRow(cells);
      const { id, value } = plan.questions.find((question) => question.name === name);

      const otherPlan = await planRow(cells, { config: { answers: { [id]: !value } } });

      expect([plan.paidCents, otherPlan.paidCents]).toEqual(cents);
    },
  );
});
