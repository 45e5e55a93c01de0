import { buildExpectedRow, buildRow, buildShortRow, TODAY } from './support';
import { buildPayrollEmail } from '../../../src/features/payments/followUps/payrollEmail';

function buildBody(row, senderName = 'Riley Park') {
  return buildPayrollEmail(row, { today: TODAY, senderName }).body.replaceAll('\u00a0', ' ');
}

describe('buildPayrollEmail', () => {
  test('states the production, date, lateness, times and lines of an overdue check', () => {
    expect(buildBody(buildRow())).toBe(`Hello,

I worked on Harbor Lights on Jan 12, 2027. I was expecting my check by Feb 2, 2027, so it is now 8 days late. Could you please tell me when it will be sent?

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

  test('states the shortfall and its matching lines', () => {
    const body = buildBody(buildShortRow());

    expect(body).toContain('a gross of $1,750.00, which is $60.00 less than the $1,810.00');
    expect(body).toContain('The difference matches my 2 meal penalties.');
  });

  test('asks for a pay date when the check is not overdue', () => {
    expect(buildBody(buildExpectedRow())).toContain('2027. Could you please confirm when my check');
  });

  test('marks a wrap after midnight', () => {
    const row = buildRow({ shoot: { wrapTime: '01:00', wrapsNextDay: true } });

    expect(buildBody(row)).toContain('Wrap: 1:00 AM (next day)');
  });

  test('ends with the closing when the sender has no name', () => {
    expect(buildBody(buildRow(), '')).toMatch(/Thank you,$/);
  });

  test('keeps interpolation syntax in a title as text', () => {
    expect(buildBody(buildRow({ title: '{{date}} $& Co' }))).toContain(
      'I worked on {{date}} $& Co on Jan 12, 2027.',
    );
  });
});
