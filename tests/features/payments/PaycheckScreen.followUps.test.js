import { screen } from '@testing-library/react-native';

import { buildRow, renderPaycheck } from './support';
import { buildContact, buildFollowUp } from '../../support/factories';
import { fillField, pressButton } from '../../support/interactions';

const ROW = buildRow();
// 19:00 on February 3 in Los Angeles.
const FOLLOW_UP = buildFollowUp({ paycheckId: ROW.shoot.id, at: '2027-02-04T03:00:00.000Z' });

describe('FollowUpSection', () => {
  test('shows a follow-up on its date in the device time zone', async () => {
    await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    expect(screen.getByRole('button', { name: /Called payroll/ })).toHaveTextContent(/Feb 3$/);
  });

  test('keeps the instant when only the note is edited', async () => {
    const { listRecords } = await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    await pressButton(/Called payroll/);
    await fillField('Note', 'Left a message.');
    await pressButton('Save');

    expect(listRecords('followUps')).toMatchObject([{ at: FOLLOW_UP.at, note: 'Left a message.' }]);
  });

  test('deletes a follow-up after confirmation', async () => {
    await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    await pressButton(/Called payroll/);
    await pressButton('Delete follow-up');
    await pressButton('Delete');

    expect(screen.getByText('No follow-ups yet')).toBeOnTheScreen();
  });
});

describe('FollowUpButtons', () => {
  test('opens the dialer on the union number', async () => {
    const { device } = await renderPaycheck(ROW);

    await pressButton('Call union');

    expect(device.getState().openedLinks).toEqual([{ type: 'dialer', phone: '855-724-2387' }]);
  });

  test.each([
    { buttonName: 'Call union', summary: 'Called the union' },
    { buttonName: 'Email payroll', summary: 'Emailed payroll' },
  ])('logs $summary when the offer is accepted', async ({ buttonName, summary }) => {
    await renderPaycheck(ROW);

    await pressButton(buttonName);
    await pressButton('Save');

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('logs nothing when the offer is declined', async () => {
    const { listRecords } = await renderPaycheck(ROW);

    await pressButton('Call union');
    await pressButton('Not now');

    expect(listRecords('followUps')).toEqual([]);
  });

  test('addresses the draft to the payroll contact of the production', async () => {
    const contact = buildContact({
      category: 'payroll',
      email: 'victor@example.com',
      productionIds: [ROW.production.id],
    });
    const { device } = await renderPaycheck(ROW, { records: { contacts: [contact] } });

    await pressButton('Email payroll');

    expect(device.getState().openedLinks).toMatchObject([
      { type: 'mail', to: 'victor@example.com' },
    ]);
  });

  test('copies the number on a device without a dialer', async () => {
    const { client } = await renderPaycheck(ROW, { deviceState: { hasDialer: false } });

    await pressButton('Call union');
    await pressButton('Copy number');

    expect(await client.services.clipboard.readText()).toBe('855-724-2387');
  });

  test('copies the subject and body on a device without a mail app', async () => {
    const { client } = await renderPaycheck(ROW, { deviceState: { hasMailApp: false } });

    await pressButton('Email payroll');
    await pressButton('Copy email');

    expect(await client.services.clipboard.readText()).toMatch(
      /^Subject: Late payment: Harbor Lights, Jan 12, 2027\n\nHello,/,
    );
  });
});
