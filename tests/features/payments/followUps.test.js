import { screen } from '@testing-library/react-native';

import { buildRow, renderPaycheck } from './paymentFixtures';
import { buildContact, buildFollowUp } from '../../support/factories';

const ROW = buildRow();
// 19:00 on February 3 in Los Angeles.
const FOLLOW_UP = buildFollowUp({ paycheckId: ROW.shoot.id, at: '2027-02-04T03:00:00.000Z' });

const getButton = (name) => screen.getByRole('button', { name });
const listFollowUps = (client) => Object.values(client.store.getState().followUps);

describe('FollowUpSection', () => {
  test('shows a follow-up on its date in the device time zone', async () => {
    await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    expect(getButton(/Called payroll/)).toHaveTextContent(/Feb 3$/);
  });

  test('keeps the instant when only the note is edited', async () => {
    const { user, client } = await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    await user.press(getButton(/Called payroll/));
    await user.paste(screen.getByLabelText('Note'), 'Left a message.');
    await user.press(getButton('Save'));

    expect(listFollowUps(client)).toMatchObject([{ at: FOLLOW_UP.at, note: 'Left a message.' }]);
  });

  test('deletes a follow-up after confirmation', async () => {
    const { user } = await renderPaycheck(ROW, { records: { followUps: [FOLLOW_UP] } });

    await user.press(getButton(/Called payroll/));
    await user.press(getButton('Delete follow-up'));
    await user.press(getButton('Delete'));

    expect(screen.getByText('No follow-ups yet')).toBeOnTheScreen();
  });
});

describe('FollowUpButtons', () => {
  test('opens the dialer on the union number', async () => {
    const { user, device } = await renderPaycheck(ROW);

    await user.press(getButton('Call union'));

    expect(device.getState().openedLinks).toEqual([{ type: 'dialer', phone: '855-724-2387' }]);
  });

  test.each([
    { buttonName: 'Call union', summary: 'Called the union' },
    { buttonName: 'Email payroll', summary: 'Emailed payroll' },
  ])('logs $summary when the offer is accepted', async ({ buttonName, summary }) => {
    const { user } = await renderPaycheck(ROW);

    await user.press(getButton(buttonName));
    await user.press(getButton('Save'));

    expect(screen.getByText(summary)).toBeOnTheScreen();
  });

  test('logs nothing when the offer is declined', async () => {
    const { user, client } = await renderPaycheck(ROW);

    await user.press(getButton('Call union'));
    await user.press(getButton('Not now'));

    expect(listFollowUps(client)).toEqual([]);
  });

  test('addresses the draft to the payroll contact of the production', async () => {
    const contact = buildContact({
      category: 'payroll',
      email: 'victor@example.com',
      productionIds: [ROW.production.id],
    });
    const { user, device } = await renderPaycheck(ROW, { records: { contacts: [contact] } });

    await user.press(getButton('Email payroll'));

    expect(device.getState().openedLinks).toMatchObject([
      { type: 'mail', to: 'victor@example.com' },
    ]);
  });

  test('copies the number on a device without a dialer', async () => {
    const { user, client } = await renderPaycheck(ROW, { deviceState: { hasDialer: false } });

    await user.press(getButton('Call union'));
    await user.press(getButton('Copy number'));

    expect(await client.services.clipboard.readText()).toBe('855-724-2387');
  });

  test('copies the subject and body on a device without a mail app', async () => {
    const { user, client } = await renderPaycheck(ROW, { deviceState: { hasMailApp: false } });

    await user.press(getButton('Email payroll'));
    await user.press(getButton('Copy email'));

    expect(await client.services.clipboard.readText()).toMatch(
      /^Subject: Late payment: Harbor Lights, Jan 12, 2027\n\nHello,/,
    );
  });
});
