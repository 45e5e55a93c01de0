import { buildExpectedDay, buildTitledDay, TODAY } from './support';
import { buildExpectedChecks } from '../../../src/domain/payments/expectedChecks';
import { listLateFees } from '../../../src/domain/payments/lateFees';
import { buildPayrollEmail } from '../../../src/features/payments/statement/payrollEmail';
import {
  buildReceivedCheck,
  buildStandInWeek,
  buildWorkedDay,
} from '../../domain/payments/support';
import { RATES } from '../../support/rates';

function buildBody(check, senderName = 'Riley Park') {
  const lateFees = listLateFees(check, { lateFeeRules: RATES.lateFeeRules, today: TODAY });
  return buildPayrollEmail(check, { lateFees, senderName }).body.replaceAll('\u00a0', ' ');
}

function buildUnpaidCheck(...days) {
  return buildExpectedChecks(days, { delaySamples: new Map(), today: TODAY })[0];
}

describe('buildPayrollEmail', () => {
  test('states the production, dates, times and lines of an overdue day', () => {
    expect(buildBody(buildUnpaidCheck(buildTitledDay()))).toBe(`Hello,

I worked on Harbor Lights on Jan 12, 2027. I was expecting my check by Jan 19, 2027, and it has not arrived. Could you please tell me when it will be sent?

Role: Principal
Call: 7:00 AM
Meal: 1:00 – 1:30 PM
Wrap: 7:30 PM
Hours worked: 12.0

Day rate: $1,000.00
Overtime: $750.00 (4 h × $125.00 × 1.5)
Gross: $1,750.00

Thank you,
Riley Park`);
  });

  test('has a row for each day of a week', () => {
    expect(buildBody(buildUnpaidCheck(...buildStandInWeek()))).toContain(`
Mon, Jan 4: $506.25 (7:00 AM – 7:30 PM, 12.0 hours)
Tue, Jan 5: $371.25 (7:00 AM – 5:30 PM, 10.0 hours)
Wed, Jan 6: $641.25 (5:00 AM – 8:00 PM, 14.0 hours)
Thu, Jan 7: $523.75 (7:00 AM – 7:30 PM, 12.0 hours)
Fri, Jan 8: $438.75 (7:00 AM – 6:30 PM, 11.0 hours)
Total gross: $2,481.25
`);
  });

  test('states the mailing deadline and late fee of a union check', () => {
    expect(buildBody(buildUnpaidCheck(...buildStandInWeek()))).toContain(
      'the mailing deadline for Jan 4–8, 2027 is Jan 14, 2027. I estimate the late fee so far at $54.00 (18 business days × $3, up to $75).',
    );
  });

  test('states the late fee of a check that has arrived', () => {
    const check = buildReceivedCheck(buildStandInWeek(), {
      postmarkDate: '2027-01-22',
      receivedDate: '2027-01-26',
    });

    expect(buildBody(check)).toContain(
      'postmarked Jan 22, 2027, so I estimate the late fee at $15.00',
    );
  });

  test('ignores a postmark after the date received', () => {
    const check = buildReceivedCheck(buildStandInWeek(), {
      postmarkDate: '2027-01-26',
      receivedDate: '2027-01-22',
    });

    expect(buildBody(check)).toContain('the day it arrived, I estimate the late fee at $15.00');
  });

  test('states a shortfall with its only cause', () => {
    const body = buildBody(buildReceivedCheck(buildStandInWeek(), { payStubGrossCents: 234625 }));

    expect(body).toContain('a gross of $2,346.25, which is $135.00 less than the $2,481.25');
    expect(body).toContain('The difference matches one day’s double time.');
  });

  test('names no cause when two fit', () => {
    const day = buildWorkedDay('2027-01-12', {
      callTime: '15:30',
      wrapTime: '00:00',
      wrapsNextDay: true,
      mealBreaks: [],
    });
    const body = buildBody(buildReceivedCheck([day], { payStubGrossCents: 130375 }));

    expect(body).toContain('$50.00 less');
    expect(body).not.toContain('matches');
  });

  test('asks for a pay date when the check is not overdue', () => {
    expect(buildBody(buildUnpaidCheck(buildExpectedDay()))).toContain(
      'I am expecting my check by Mar 1, 2027. Could you please confirm when it will be sent?',
    );
  });

  test.each([
    { shoot: { wrapTime: '01:00', wrapsNextDay: true }, line: 'Wrap: 1:00 AM (next day)' },
    { shoot: { isWrapPlanned: true }, line: 'Wrap: 7:30 PM (estimated)' },
  ])('writes $line', ({ shoot, line }) => {
    expect(buildBody(buildUnpaidCheck(buildTitledDay({ shoot })))).toContain(line);
  });

  test.each([null, '06:00'])('states only the guarantee when the wrap is %s', (wrapTime) => {
    expect(buildBody(buildUnpaidCheck(buildTitledDay({ shoot: { wrapTime } })))).toContain(
      'Role: Principal\n\nDay rate: $1,000.00\nGross: $1,000.00 (guarantee only)',
    );
  });

  test('ends with the closing when the sender has no name', () => {
    expect(buildBody(buildUnpaidCheck(buildTitledDay()), '')).toMatch(/Thank you,$/);
  });

  test('keeps interpolation syntax in a title as text', () => {
    expect(buildBody(buildUnpaidCheck(buildTitledDay({ title: '{{dates}} $& Co' })))).toContain(
      'I worked on {{dates}} $& Co on Jan 12, 2027.',
    );
  });
});
