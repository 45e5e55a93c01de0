import { act, screen } from '@testing-library/react-native';

import { buildShortDay, buildTitledDay, renderDayCheck, renderWithDays } from './support';
import { sumGrossCents } from '../../../src/domain/pay/dayPay';
import { buildPaymentFor, buildStandInWeek } from '../../domain/payments/support';
import { buildExpense } from '../../support/factories';
import { fillField, pickDateTime, pressButton } from '../../support/interactions';

const WEEK = buildStandInWeek();

function renderWeek(payments = []) {
  return renderWithDays(`/paycheck/${WEEK[0].shoot.id}`, WEEK, { records: { payments } });
}

describe('an expected check', () => {
  test('does not exist for a future day with a saved paycheck', async () => {
    await renderDayCheck(buildTitledDay({ shoot: { date: '2027-02-28', isWrapPlanned: true } }));

    expect(screen.getByText('Nothing is owed for this day')).toBeOnTheScreen();
  });

  test('labels the pay of a past day without a wrap as an estimate', async () => {
    await renderDayCheck(buildTitledDay({ shoot: { wrapTime: null } }));

    expect(screen.getByText('You’re owed an estimated')).toBeOnTheScreen();
  });

  test('lists the pay lines of a day in its breakdown', async () => {
    await renderDayCheck(buildTitledDay());

    await pressButton(/12.0 hours/);

    expect(screen.getByText('4 h × $125.00 × 1.5')).toBeOnTheScreen();
  });

  test('shares a PDF in which the title stays text', async () => {
    const { device } = await renderDayCheck(buildTitledDay({ title: '<b>Law & Order' }));

    await pressButton('Share as PDF');

    const [{ content }] = device.getSharedFiles();
    expect(Buffer.from(content).toString()).toContain('&lt;b&gt;Law &amp; Order');
  });
});

describe('DueDateSheet', () => {
  test('sets the expected date on each day', async () => {
    const { listRecords } = await renderWeek();

    await pressButton('Edit');
    await pickDateTime('Expected date', '2027-02-12');
    await pressButton('Save');

    expect(listRecords('paychecks')).toMatchObject(
      WEEK.map(() => ({ expectedDate: '2027-02-12' })),
    );
  });

  test('returns an overdue check to expected when the due days increase', async () => {
    await renderDayCheck(buildTitledDay());

    await pressButton('Edit');
    await fillField('Days until overdue', ' 30 ');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Overdue from/ })).toHaveTextContent(/Fri, Feb 19/);
    expect(screen.queryByText('8 days overdue')).not.toBeOnTheScreen();
  });

  test.each(['1.5', '366'])('rejects the due days "%s" with a field error', async (text) => {
    await renderDayCheck(buildTitledDay());

    await pressButton('Edit');
    await fillField('Days until overdue', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 365.');
  });
});

describe('a received check', () => {
  test('turns short when its day is corrected', async () => {
    const day = buildTitledDay({
      shoot: { wrapTime: '18:30' },
      payment: { payStubGrossCents: 156250 },
    });
    const { client } = await renderDayCheck(day);

    await act(() => client.actions.updateShoot(day.shoot.id, { wrapTime: '19:30' }));

    expect(screen.getByText('$187.50')).toBeOnTheScreen();
  });

  test('is not called short from the net amount alone', async () => {
    await renderDayCheck(buildTitledDay({ payment: { receivedCents: 100 } }));

    expect(screen.getByText(/^Add the gross from your stub/)).toBeOnTheScreen();
  });

  test('can have its shortfall dismissed', async () => {
    await renderDayCheck(buildShortDay());

    await pressButton(/Dismiss shortfall/);

    expect(screen.getByText('You dismissed a $60.00 shortfall.')).toBeOnTheScreen();
  });

  test('is no longer short once "Only a part" is taken back', async () => {
    await renderDayCheck(buildTitledDay({ payment: { receivedCents: 30000, isPartial: true } }));

    await pressButton(/^Take back/);

    expect(screen.queryByText(/This check looks short/)).not.toBeOnTheScreen();
    expect(screen.getByText('Was it only a part?')).toBeOnTheScreen();
  });

  test('does not claim to cover per diem that it left out', async () => {
    const paycheck = { reimbursements: [{ id: 'per-diem', label: '', amountCents: 7500 }] };
    const payment = { payStubGrossCents: 175000, reimbursedCents: 0 };

    await renderDayCheck(buildTitledDay({ paycheck, payment }));

    expect(screen.getByText(/covers your wages, but not/)).toBeOnTheScreen();
  });

  test('can be flagged as short again', async () => {
    await renderDayCheck(buildShortDay({ paycheck: { dismissedShortfallCents: 6000 } }));

    await pressButton(/Flag as short again/);

    expect(screen.getByText('This check looks short by')).toBeOnTheScreen();
  });

  test('names the day of the late fee that still runs', async () => {
    const payStubGrossCents = sumGrossCents(WEEK.slice(0, -1));

    await renderWeek([buildPaymentFor(WEEK, { receivedDate: '2027-02-02', payStubGrossCents })]);

    expect(screen.root).toHaveTextContent(/Late fee so far \(estimate\)For \w{3}, Jan \d+/);
  });

  test('counts its late fee to an entered postmark', async () => {
    await renderWeek([buildPaymentFor(WEEK, { receivedDate: '2027-02-02' })]);

    await pressButton(/^Postmark/);
    await pickDateTime('Postmark', '2027-01-22');
    await pressButton('Save');

    expect(screen.root).toHaveTextContent(
      /5 business days × \$3, up to \$75\$15\.00PostmarkJan 22/,
    );
  });

  test('leaves its day overdue when it is deleted', async () => {
    await renderDayCheck(buildTitledDay({ payment: {} }));

    await pressButton('Delete check');
    await pressButton('Delete');

    expect(screen.getByText('8 days overdue')).toBeOnTheScreen();
  });

  test('names its commission before it is deleted', async () => {
    const day = buildTitledDay({ payment: {} });
    const expenses = [buildExpense({ category: 'commissions', paymentId: day.payments[0].id })];
    await renderDayCheck(day, { records: { expenses } });

    await pressButton('Delete check');

    expect(screen.getByText(/also deletes its commission/)).toBeOnTheScreen();
  });

  test('opens when its duplicate is deleted from the comparison', async () => {
    const payments = ['2027-01-15', '2027-02-01'].map((receivedDate) =>
      buildPaymentFor(WEEK, { receivedDate, payStubGrossCents: 248125 }),
    );
    const { listRecords } = await renderWithDays(`/payment/${payments[1].id}`, WEEK, {
      records: { payments },
    });

    await pressButton('Compare');
    await pressButton('Delete this one, the second check');
    await pressButton('Delete');

    expect(listRecords('payments')).toMatchObject([{ receivedDate: '2027-01-15' }]);
    expect(screen.getByText('Paid Jan 15')).toBeOnTheScreen();
  });
});
