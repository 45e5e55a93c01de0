import { act, screen } from '@testing-library/react-native';

import { buildShortDay, buildTitledDay, renderDayCheck, renderWithDays, TODAY } from './support';
import { buildPaymentFor, buildStandInWeek, buildWorkedDay } from '../../domain/payments/support';
import {
  fillField,
  pickDateTime,
  pressButton,
  selectRadio,
  toggleCheckbox,
} from '../../support/interactions';

function renderNewCheck(days = [buildTitledDay()], options) {
  return renderWithDays(`/payment/new?shootId=${days[0].shoot.id}`, days, options);
}

async function renderSavedCheck(day = buildTitledDay({ payment: {} })) {
  const result = await renderDayCheck(day);
  await pressButton('Edit');
  return result;
}

describe('a new check', () => {
  test('selects the week and offers only the production’s other worked days', async () => {
    const otherDays = [
      buildWorkedDay('2027-02-01'),
      buildWorkedDay('2027-02-20'),
      buildTitledDay(),
    ];

    await renderNewCheck([...buildStandInWeek(), ...otherDays]);

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(/Mon, Feb 1/);
  });

  test('updates the verdict when a day is cleared', async () => {
    await renderNewCheck(buildStandInWeek());
    await fillField('Gross on the stub', '2,042.50');

    await toggleCheckbox(/Fri, Jan 8/);

    expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  });

  test('is compared with the remainder of a short check of the same date', async () => {
    await renderDayCheck(buildTitledDay());
    await pressButton('Record this check');
    await fillField('Gross on the stub', '1000');
    await pressButton('Save check');

    await pressButton('Record the rest');
    await fillField('Gross on the stub', '750');

    expect(screen.getByText('Paid in full')).toBeOnTheScreen();
  });

  test.each([
    { date: '2027-02-11', message: 'Choose today or an earlier day.' },
    { date: '2027-01-11', message: 'Choose Jan 12, the first day worked, or later.' },
  ])('rejects the date $date', async ({ date, message }) => {
    await renderNewCheck();

    await pickDateTime('Date received', date);
    await pressButton('Save check');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  test('takes the gross of its days in one tap', async () => {
    const { listRecords } = await renderNewCheck();

    await pressButton('My stub says $1,750.00');
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([{ payStubGrossCents: 175000 }]);
  });

  test.each([
    { label: 'Gross on the stub', amount: '1,700' },
    { label: 'Amount received', amount: '1,290.10' },
  ])('selects the $1,750 check when $label is $amount', async ({ label, amount }) => {
    await renderWithDays('/payment/new', [...buildStandInWeek(), buildTitledDay()]);

    await fillField(label, amount);

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Jan 12/);
  });

  test('keeps the days that the actor chose when an amount fits another check', async () => {
    await renderWithDays('/payment/new', [...buildStandInWeek(), buildTitledDay()]);
    await toggleCheckbox(/Fri, Jan 8/);

    await fillField('Gross on the stub', '1750');

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(4);
  });

  test('needs a day', async () => {
    await renderNewCheck();

    await toggleCheckbox(/Jan 12/);
    await pressButton('Save check');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });

  test('needs an amount for a residual', async () => {
    await renderNewCheck();

    await selectRadio('Residual');
    await pressButton('Save check');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter either amount.');
  });

  test('clears the missing amount error when the amount received is typed', async () => {
    await renderNewCheck();
    await selectRadio('Residual');
    await pressButton('Save check');

    await fillField('Amount received', '32.38');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test.each([
    { amount: '131250', question: 'Is $131,250.00 right?' },
    { amount: '1800', question: 'More than your pay?' },
  ])('asks before saving $amount as received', async ({ amount, question }) => {
    const { listRecords } = await renderNewCheck();

    await fillField('Amount received', amount);
    await pressButton('Save check');

    expect(screen.getByRole('heading', { name: question })).toBeOnTheScreen();
    expect(listRecords('payments')).toEqual([]);
  });

  test('remembers that a likely duplicate was confirmed', async () => {
    const day = buildShortDay({ payment: { payStubGrossCents: 90500, receivedCents: null } });
    const { listRecords } = await renderNewCheck([day]);
    await fillField('Gross on the stub', '905');
    await pressButton('Save check');

    await pressButton('Save anyway');

    expect(listRecords('payments')).toContainEqual(
      expect.objectContaining({ receivedDate: TODAY, distinctPaymentIds: [day.payments[0].id] }),
    );
  });

  test('saves a suggested payer with the tax form', async () => {
    const { listRecords } = await renderNewCheck([buildTitledDay(), buildWorkedDay('2027-01-04')]);
    await pressButton(/Stub photo and more/);

    await fillField('Payer', 'marq');
    await pressButton('Marquee Payroll');
    await selectRadio('1099');
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([
      { payerName: 'Marquee Payroll', taxForm: '1099' },
    ]);
  });

  test('asks for the tax form of other income without opening the details', async () => {
    const { listRecords } = await renderNewCheck();
    await selectRadio('Other income');

    await fillField('Amount received', '850');
    await selectRadio('1099');
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([{ kind: 'other', taxForm: '1099' }]);
  });

  test('starts with the tax form of the production’s last check', async () => {
    const days = [buildWorkedDay('2027-02-01'), buildWorkedDay('2027-01-04')];
    const payments = [buildPaymentFor([days[1]], { taxForm: 'w2' })];

    await renderNewCheck(days, { records: { payments } });

    expect(screen.getByRole('button', { name: /Stub photo and more/ })).toHaveTextContent(/W-2/);
  });

  test('offers the agent’s commission once it is saved', async () => {
    const { client } = await renderNewCheck();
    await act(() => client.actions.updateProfile({ agentCommissionPct: 10 }));

    await pressButton('Save check');

    expect(screen.getByText(/\$175\.00/)).toBeOnTheScreen();
  });
});

describe('a saved check', () => {
  test.each([
    { amount: '900', dateText: 'Wed, Feb 10, 2027' },
    { amount: '1,312.5', dateText: 'Not set' },
  ])(
    'has the date $dateText when 1,312.50 becomes $amount after clearing it',
    async ({ amount, dateText }) => {
      await renderSavedCheck();
      await pressButton('Clear Date received');

      await fillField('Amount received', amount);

      expect(screen.getByRole('button', { name: `Date received, ${dateText}` })).toBeOnTheScreen();
    },
  );

  test('returns its day to overdue when the date is cleared', async () => {
    await renderSavedCheck();

    await pressButton('Clear Date received');
    await pressButton('Save check');

    expect(screen.getByText('8 days overdue')).toBeOnTheScreen();
  });

  test('is dated again, not copied, when its day’s check is recorded', async () => {
    const { listRecords } = await renderDayCheck(
      buildTitledDay({ payment: { receivedDate: null } }),
    );

    await pressButton('Record this check');
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([{ receivedDate: TODAY, receivedCents: 131250 }]);
  });

  test('keeps a day that was added in the store while another was cleared', async () => {
    const week = buildStandInWeek();
    const shootIds = week.slice(0, 3).map(({ shoot }) => shoot.id);
    const payment = buildPaymentFor(week.slice(0, 2));
    const { client, listRecords } = await renderWithDays(`/payment/${payment.id}/edit`, week, {
      records: { payments: [payment] },
    });
    await act(() => client.actions.savePayment({ id: payment.id, shootIds }));

    await toggleCheckbox(/Mon, Jan 4/);
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([{ shootIds: shootIds.slice(1) }]);
  });

  test('restores a check that was deleted while the form was open, with the typed input', async () => {
    const day = buildTitledDay({ payment: {} });
    const { id } = day.payments[0];
    const { client, listRecords } = await renderSavedCheck(day);
    await fillField('Gross on the stub', '1750');
    await act(() => client.actions.deletePayment(id));

    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([
      { id, receivedCents: 131250, payStubGrossCents: 175000 },
    ]);
  });

  test('keeps a field that changed in the store while the form was open', async () => {
    const day = buildTitledDay({ payment: {} });
    const { client, listRecords } = await renderSavedCheck(day);
    await act(() => client.actions.savePayment({ id: day.payments[0].id, receivedCents: 120000 }));

    await fillField('Gross on the stub', '1750');
    await pressButton('Save check');

    expect(listRecords('payments')).toMatchObject([
      { receivedCents: 120000, payStubGrossCents: 175000 },
    ]);
  });
});
