import {
  buildLedger,
  buildPaymentFor,
  buildReceivedCheck,
  buildStandInWeek,
  buildWorkedDay,
} from './support';
import { listLateFees } from '../../../src/domain/payments/lateFees';
import { RATES } from '../../support/rates';

function listFees(check, today = '2027-02-02') {
  return listLateFees(check, { lateFeeRules: RATES.lateFeeRules, today });
}

function buildUnionDay(roleType, date = '2027-01-04') {
  return buildWorkedDay(date, { contractType: 'sag_aftra', roleType });
}

describe('listLateFees', () => {
  test.each([
    { roleType: 'background', deadlineDate: '2027-01-14', feeCents: 1500 },
    { roleType: 'principal', deadlineDate: '2027-01-11', feeCents: 8000 },
  ])('runs to the postmark of a $roleType check', ({ roleType, ...expected }) => {
    const dates = { postmarkDate: '2027-01-22', receivedDate: '2027-01-27' };

    expect(listFees(buildReceivedCheck([buildUnionDay(roleType)], dates))).toMatchObject([
      expected,
    ]);
  });

  test.each([
    { today: '2027-01-26', expected: { deadlineDate: '2027-01-26', feeCents: 0 } },
    { today: '2027-01-29', expected: { businessDayCount: 3, feeCents: 1155 } },
    { today: '2027-06-01', expected: { feeCents: 9630 } },
  ])('is $expected.feeCents on $today for a commercial of January 4', ({ today, expected }) => {
    const day = buildWorkedDay('2027-01-04', { contractType: 'sag_aftra_commercial' });

    expect(listFees({ type: 'expected', weekDays: [day] }, today)).toMatchObject([expected]);
  });

  test('runs to today for an unpaid week', () => {
    expect(listFees({ type: 'expected', weekDays: buildStandInWeek() })).toMatchObject([
      { businessDayCount: 12, feeCents: 3600 },
    ]);
  });

  test.each([
    { roleType: 'background', feeCents: 7500 },
    { roleType: 'stunt', feeCents: 20000 },
  ])('stops at $feeCents cents for $roleType', ({ roleType, feeCents }) => {
    expect(
      listFees({ type: 'expected', weekDays: [buildUnionDay(roleType)] }, '2027-06-01'),
    ).toMatchObject([{ feeCents }]);
  });

  test.each(['standard', 'non_union'])('returns none under the %s contract', (contractType) => {
    expect(
      listFees({ type: 'expected', weekDays: [buildWorkedDay('2027-01-04', { contractType })] }),
    ).toEqual([]);
  });

  test('lists only the late week of a check for two weeks', () => {
    const days = [buildUnionDay('background'), buildUnionDay('background', '2027-01-11')];

    expect(listFees(buildReceivedCheck(days, { receivedDate: '2027-01-21' }))).toMatchObject([
      { deadlineDate: '2027-01-14', feeCents: 1200 },
    ]);
  });

  describe('for a day that a punctual stub leaves out', () => {
    const days = buildStandInWeek();
    const payment = buildPaymentFor(days, {
      receivedDate: '2027-01-14',
      payStubGrossCents: 204250,
    });

    test('runs to today', () => {
      expect(listFees(buildLedger(days, [payment]).getCheck(payment))).toMatchObject([
        { days: [{ shoot: { date: '2027-01-08' } }], feeCents: 3600, isRunning: true },
      ]);
    });

    test('ends with the check that pays it', () => {
      const payments = [payment, buildPaymentFor([days[4]], { receivedDate: '2027-01-22' })];
      const checks = payments.map(buildLedger(days, payments).getCheck);

      expect(checks.map((check) => listFees(check))).toMatchObject([
        [],
        [{ feeCents: 1500, isRunning: false }],
      ]);
    });
  });

  test('returns none for a remainder', () => {
    const days = [buildUnionDay('background')];
    const remainder = buildPaymentFor(days, { receivedDate: '2027-02-01' });
    const ledger = buildLedger(days, [buildPaymentFor(days), remainder]);

    expect(listFees(ledger.getCheck(remainder))).toEqual([]);
  });
});
