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
    { cells: { Rate: '22/hr', Call: '7am', Wrap: '5:30pm' }, expectedCents: 23100 },
    { cells: { Rate: '22/hr', Call: '10pm', Wrap: '2am', Days: '2' }, expectedCents: 17600 },
    { cells: { Rate: '20/hr', Call: '7am', Wrap: '5pm', OT: '2' }, expectedCents: 22000 },
    { cells: { Rate: '20/hr', In: '7am', Out: '5pm', Lunch: '12:30' }, expectedCents: 20000 },
    { cells: { Rate: '200/10', Call: '7am', Wrap: '5pm' }, expectedCents: 20000 },
    // A background quote of 187/10 is $17 an hour.
    { cells: { Rate: '187/10', Role: 'BG', Hours: '13' }, expectedCents: 26350 },
    { cells: { Rate: '187/10', Role: 'BG', OT: '3' }, expectedCents: 26350 },
    { cells: { Rate: '231', Hours: '6' }, expectedCents: 23100 },
    { cells: { Gross: '200', Rate: '22/hr', Hours: '11' }, expectedCents: 20000 },
  ])('with $cells pay $expectedCents cents', async ({ cells, expectedCents }) => {
    expect((await planRate(cells)).grossCents).toBe(expectedCents);
  });

  test('at a weekly rate are reported as not counted', async () => {
    expect(await planRate({ Rate: '2000/wk', Days: '5', 'Total hours': '60' })).toMatchObject({
      grossCents: 200000,
      rowWarnings: [{ code: 'overtime_ignored' }],
    });
  });
});

describe('weeks', () => {
  test.each([
    { Rate: '2000/wk', Weeks: '2' },
    { 'Weekly rate': '2000', '# of weeks': '2', Days: '10' },
    { Rate: '2000/wk', Duration: '2 weeks' },
    { Rate: '400/day', Days: '2 wks' },
  ])('with %j are ten weekdays that pay $4,000', async (cells) => {
    expect(await planRate(cells)).toMatchObject({
      dayCount: 10,
      endDate: '2026-05-15',
      grossCents: 400000,
    });
  });
});

test.each([
  { title: 'The Residuals', dayCounts: [1, 0] },
  { title: 'Pine Ridge - residual', dayCounts: [0, 1] },
  { title: 'Pine Ridge Residuals', dayCounts: [0, 1] },
])('the title $title is a day or a residual, as answered', async ({ title, dayCounts }) => {
  const plan = await planRow({ Show: title });
  const { id, value } = plan.questions.find(({ name }) => name === 'isIncome');

  const otherPlan = await planRow({ Show: title }, { config: { answers: { [id]: !value } } });

  expect([plan.dayCount, otherPlan.dayCount]).toEqual(dayCounts);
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
    { cells: { 'Amount paid': '0', Status: 'Paid' }, code: 'payment_conflict' },
    { cells: { Weeks: '1.5' }, code: 'invalid_week_count' },
    { cells: { Weeks: '2', Days: '3' }, code: 'duration_conflict' },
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
    { name: 'isWeekly', cells: { Gross: '', Rate: '900', Weeks: '2' }, cents: [180000, 900000] },
    { name: 'isBaseDay', cells: { Gross: '', Rate: '22/hr' }, cents: [17600, 0] },
    {
      name: 'isMealUnpaid',
      cells: { Gross: '', Rate: '20/hr', In: '7am', Out: '5pm', Lunch: '30 min' },
      cents: [19000, 20000],
    },
    // Two hours at 1.5 times $25.
    {
      name: 'hasOvertime',
      cells: { Gross: '', Rate: '200/8', Hours: '10' },
      cents: [27500, 20000],
    },
    {
      name: 'hasOvertime',
      cells: { Gross: '', Rate: '200/8', Call: '7pm', Wrap: '5am' },
      cents: [27500, 20000],
    },
    { name: 'isBalanceOwed', cells: { Status: 'Paid', Balance: '50' }, cents: [20000, 15000] },
    { name: 'isBalanceOwed', cells: { Status: 'Paid', Balance: '200' }, cents: [20000, 0] },
    {
      name: 'isBalanceOwed',
      cells: { 'Date paid': '5/18/26', Balance: '50' },
      cents: [15000, 20000],
    },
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
