import { act, screen } from '@testing-library/react-native';

import { buildTitledDay, renderDayCheck, renderWithDays } from './support';
import { buildPaymentFor, buildStandInWeek } from '../../domain/payments/support';
import { buildContact, buildFollowUp } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';

const DAY = buildTitledDay();
// 19:00 on February 3 in Los Angeles.
const FOLLOW_UP = buildFollowUp({ shootId: DAY.shoot.id, at: '2027-02-04T03:00:00.000Z' });

describe('FollowUpSection', () => {
  test('shows a follow-up on its date in the device time zone', async () => {
    await renderDayCheck(DAY, { records: { followUps: [FOLLOW_UP] } });

    expect(screen.getByRole('button', { name: /Called payroll/ })).toHaveTextContent(/Feb 3$/);
  });

  test('lists the follow-up of any day of the check', async () => {
    const days = buildStandInWeek();
    const followUps = [buildFollowUp({ shootId: days[3].shoot.id })];

    await renderWithDays(`/paycheck/${days[0].shoot.id}`, days, { records: { followUps } });

    expect(screen.getByText('Called payroll')).toBeOnTheScreen();
  });

  test('lists the follow-ups of a short week on the check for its remainder', async () => {
    const days = buildStandInWeek();
    const followUps = [buildFollowUp({ shootId: days[0].shoot.id })];
    const payments = [
      buildPaymentFor(days, { receivedDate: '2027-01-20', payStubGrossCents: 234625 }),
      buildPaymentFor([days[4]], { receivedDate: '2027-02-02', payStubGrossCents: 10000 }),
    ];

    await renderWithDays(`/payment/${payments[1].id}`, days, { records: { followUps, payments } });

    expect(screen.getByText('Called payroll')).toBeOnTheScreen();
  });

  test('keeps the instant when only the note is edited', async () => {
    const { listRecords } = await renderDayCheck(DAY, { records: { followUps: [FOLLOW_UP] } });

    await pressButton(/Called payroll/);
    await fillField('Note', 'Left a message.');
    await pressButton('Save');

    expect(listRecords('followUps')).toMatchObject([{ at: FOLLOW_UP.at, note: 'Left a message.' }]);
  });

  test('restores a follow-up that was deleted while its sheet was open', async () => {
    const { client, listRecords } = await renderDayCheck(DAY, {
      records: { followUps: [FOLLOW_UP] },
    });
    await pressButton(/Called payroll/);
    await fillField('Note', 'Left a message.');
    await act(() => client.actions.deleteRecord('followUps', FOLLOW_UP.id));

    await pressButton('Save');

    expect(listRecords('followUps')).toMatchObject([
      { id: FOLLOW_UP.id, at: FOLLOW_UP.at, note: 'Left a message.' },
    ]);
  });

  test('deletes a follow-up after confirmation', async () => {
    await renderDayCheck(DAY, { records: { followUps: [FOLLOW_UP] } });

    await pressButton(/Called payroll/);
    await pressButton('Delete follow-up');
    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: /Called payroll/ })).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log one' })).toBeOnTheScreen();
  });
});

describe('FollowUpButtons', () => {
  test('opens the dialer on the union number', async () => {
    const { device } = await renderDayCheck(DAY);

    await pressButton('Call union');

    expect(device.getState().openedLinks).toEqual([{ type: 'dialer', phone: '855-724-2387' }]);
  });

  test.each([
    { buttonName: 'Call union', summary: 'Called the union' },
    { buttonName: 'Email payroll', summary: 'Emailed payroll' },
  ])('logs $summary when the offer is accepted', async ({ buttonName, summary }) => {
    await renderDayCheck(DAY);

    await pressButton(buttonName);
    await pressButton('Save');

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('hides Call union under a non-union contract', async () => {
    await renderDayCheck(buildTitledDay({ shoot: { contractType: 'non_union' } }));

    expect(screen.getByRole('button', { name: 'Email payroll' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Call union' })).not.toBeOnTheScreen();
  });

  test('logs nothing when the offer is declined', async () => {
    const { listRecords } = await renderDayCheck(DAY);

    await pressButton('Call union');
    await pressButton('Not now');

    expect(listRecords('followUps')).toEqual([]);
  });

  test('addresses the draft to the payroll contact of the production', async () => {
    const contact = buildContact({
      category: 'payroll',
      email: 'victor@example.com',
      productionIds: [DAY.production.id],
    });
    const { device } = await renderDayCheck(DAY, { records: { contacts: [contact] } });

    await pressButton('Email payroll');

    expect(device.getState().openedLinks).toMatchObject([
      { type: 'mail', to: 'victor@example.com' },
    ]);
  });

  test('copies the number on a device without a dialer', async () => {
    const { client } = await renderDayCheck(DAY, { deviceState: { hasDialer: false } });

    await pressButton('Call union');
    await pressButton('Copy number');

    expect(await client.services.clipboard.readText()).toBe('855-724-2387');
  });

  test('copies the subject and body on a device without a mail app', async () => {
    const { client } = await renderDayCheck(DAY, { deviceState: { hasMailApp: false } });

    await pressButton('Email payroll');
    await pressButton('Copy email');

    expect(await client.services.clipboard.readText()).toMatch(
      /^Subject: Late payment: Harbor Lights, Jan 12, 2027\n\nHello,/,
    );
  });
});
