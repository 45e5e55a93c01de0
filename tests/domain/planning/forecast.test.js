import { calculatePayrollDelays } from '../../../src/domain/payments/payrollDelay';
import { buildForecast } from '../../../src/domain/planning/forecast';
import { buildDay } from '../../support/factories';

const TODAY = '2027-01-19';

function buildTodayForecast(rows) {
  return buildForecast(rows, TODAY, calculatePayrollDelays(rows));
}

function findWeekIndex(rows) {
  return buildTodayForecast(rows).weeks.findIndex((week) => week.totalCents > 0);
}

describe('buildForecast on Tuesday, January 19', () => {
  test('returns eight weeks from Monday, January 18', () => {
    const startDates = buildTodayForecast([]).weeks.map((week) => week.startDate.slice(5));

    expect(startDates).toEqual([
      '01-18',
      '01-25',
      '02-01',
      '02-08',
      '02-15',
      '02-22',
      '03-01',
      '03-08',
    ]);
  });

  test.each([
    { expectedDate: '2027-01-05', weekIndex: 0 },
    { expectedDate: '2027-01-24', weekIndex: 0 },
    { expectedDate: '2027-01-25', weekIndex: 1 },
    { expectedDate: '2027-03-14', weekIndex: 7 },
  ])('puts a check expected $expectedDate in week $weekIndex', ({ expectedDate, weekIndex }) => {
    expect(findWeekIndex([buildDay({ paycheck: { expectedDate } })])).toBe(weekIndex);
  });

  test('states overdue pay apart from the weeks', () => {
    const rows = [buildDay({ paycheck: { expectedDate: '2027-01-04' } })];

    expect(buildTodayForecast(rows)).toMatchObject({ totalCents: 0, overdueCents: 175000 });
  });

  test('counts a booking at its base rate, apart from worked pay', () => {
    const rows = [
      buildDay({ shoot: { date: '2027-01-20', rateCents: 2500, rateUnit: 'hourly' } }),
      buildDay({ shoot: { date: TODAY }, paycheck: { expectedDate: '2027-01-26' } }),
    ];

    expect(buildTodayForecast(rows).weeks[1]).toMatchObject({
      workedCents: 175000,
      bookedCents: 20000,
      totalCents: 195000,
      items: [{ type: 'worked' }, { type: 'booked' }],
    });
  });

  test('expects a booking after the median delay of its payroll company', () => {
    const production = { payrollCompany: 'Marquee' };
    const paidRow = buildDay({
      production,
      shoot: { date: '2026-12-01' },
      paycheck: {},
      payment: { receivedDate: '2026-12-22' },
    });
    const booking = buildDay({ production, shoot: { date: TODAY } });

    expect(findWeekIndex([paidRow, paidRow, paidRow, booking])).toBe(3);
  });

  test.each([
    { name: 'a paid check', row: { paycheck: {}, payment: {} } },
    { name: 'a check after the eighth week', row: { paycheck: { expectedDate: '2027-03-15' } } },
    { name: 'the check of a canceled shoot', row: { shoot: { isCanceled: true }, paycheck: {} } },
    { name: 'a canceled booking', row: { shoot: { date: '2027-01-20', isCanceled: true } } },
    { name: 'an old shoot with no paycheck', row: { shoot: { date: '2026-11-01' } } },
  ])('excludes $name', ({ row }) => {
    expect(buildTodayForecast([buildDay(row)]).totalCents).toBe(0);
  });
});
